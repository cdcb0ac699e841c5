import { type ReactNode, useState } from 'react';

import { validateBarcode } from '@/domain/food/barcodes';

import { Button } from '../Button';
import { NumberField } from '../NumberField';
import { Sheet } from '../Sheet';

interface Props {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitCode(): void {
    const code = validateBarcode(text);
    setError(code.error);
    if (code.value) onSubmit(code.value);
  }

  return (
    <Sheet
      title="Type the barcode"
      footer={<Button label="Look up" onPress={submitCode} />}
      isDirty={text !== ''}
      onClose={onClose}
    >
      <NumberField
        autoFocus
        isInteger
        label="Barcode number"
        hint="It’s printed under the bars."
        maxLength={20}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
