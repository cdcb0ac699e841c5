import type { ReactNode } from 'react';

import { isConnectionError } from '@/core/api/ApiError';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  code: string;
  error: Error;
  onRetry: () => void;
  onCreateFood: () => void;
  onClose: () => void;
}

export function LookupFailureSheet(props: Props): ReactNode {
  const { code, error, onRetry, onCreateFood, onClose } = props;
  const isOffline = isConnectionError(error);
  const footer = (
    <>
      <Button label="Try again" onPress={onRetry} />
      <Button variant="secondary" label="Enter it from the label" onPress={onCreateFood} />
    </>
  );
  return (
    <Sheet
      title={isOffline ? 'Needs connection' : 'That lookup didn’t work'}
      subtitle={`Barcode ${code}`}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {isOffline
          ? 'You’re offline, so Ritu can only find products you’ve scanned recently.'
          : 'Wait a moment and try again.'}
      </Text>
    </Sheet>
  );
}
