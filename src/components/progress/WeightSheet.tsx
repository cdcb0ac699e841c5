import { type ReactNode, useState } from 'react';

import { formatRelativeDate } from '@/domain/dateFormats';
import { validateWeight } from '@/domain/profile/measurements';
import type { StoredRecord } from '@/domain/records';
import { toDisplayValue } from '@/domain/units';
import { useSaveWeight } from '@/hooks/progress/useSaveWeight';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { DayStepper } from '../DayStepper';
import { FormSheet } from '../FormSheet';
import { NumberField } from '../NumberField';

interface Props {
  /** The entry to edit. Without one, the sheet logs a weight for a day that she chooses. */
  entry?: StoredRecord<'weightEntry'>;
  onClose: () => void;
}

export function WeightSheet({ entry, onClose }: Props): ReactNode {
  const { weightKg } = useProfile();
  const { weight } = useUnits();
  const today = useToday();
  const saveWeight = useSaveWeight();
  const [date, setDate] = useState(entry?.date ?? today);
  const [initialKg] = useState(entry?.data.kg ?? weightKg);
  const initialText = String(toDisplayValue(initialKg, weight));
  const [text, setText] = useState(initialText);

  return (
    <FormSheet
      title={entry ? 'Edit weight' : 'Log weight'}
      subtitle={entry && formatRelativeDate(date, today)}
      // Converting the rounded text back would move a weight that she did not change.
      validation={text === initialText ? { value: initialKg } : validateWeight(text, weight)}
      isDirty={text !== initialText}
      secondaryAction={
        entry && {
          label: 'Delete entry',
          isDestructive: true,
          onPress: () => saveWeight(date, null),
        }
      }
      onSave={(kg) => saveWeight(date, kg)}
      onClose={onClose}
    >
      {(error, submitForm) => (
        <>
          {!entry && <DayStepper date={date} onChange={setDate} />}
          <NumberField
            autoFocus
            selectTextOnFocus
            label="Weight"
            suffix={weight.symbol}
            value={text}
            error={error}
            onChangeText={setText}
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
