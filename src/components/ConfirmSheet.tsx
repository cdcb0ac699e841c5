import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an irreversible action. Reversible ones offer Undo instead. */
export function ConfirmSheet(props: Props): ReactNode {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isLoading,
    onConfirm,
    onCancel,
  } = props;
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
