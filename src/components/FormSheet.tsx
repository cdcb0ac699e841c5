import { type ReactNode, useState } from 'react';

import type { Validation } from '@/domain/numbers';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props<T> {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  /** The result of validating the fields as they are now. */
  validation: Validation<T>;
  /** The fields differ from their initial values, so dismissing the sheet asks first. */
  isDirty: boolean;
  /** A button under Save, such as Delete or Reset. */
  secondaryAction?: { label: string; isDestructive?: boolean; onPress: () => Promise<boolean> };
  /** Resolves to whether the value was saved; the sheet stays open otherwise. */
  onSave: (value: T) => Promise<boolean>;
  onClose: () => void;
  /** Renders the fields. `error` is undefined until she has pressed Save. */
  children: (error: string | undefined, submitForm: () => void) => ReactNode;
}

/** A sheet that edits one validated value. */
export function FormSheet<T>(props: Props<T>): ReactNode {
  const {
    title,
    subtitle,
    saveLabel = 'Save',
    validation,
    isDirty,
    secondaryAction,
    onSave,
    onClose,
    children,
  } = props;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function closeAfterSave(save: Promise<boolean>): Promise<void> {
    setIsSaving(true);
    if (await save) onClose();
    else setIsSaving(false);
  }

  function submitForm(): void {
    if (isSaving) return;
    setHasSubmitted(true);
    if (validation.error === undefined) void closeAfterSave(onSave(validation.value));
  }

  const footer = (
    <>
      <Button label={saveLabel} isLoading={isSaving} onPress={submitForm} />
      {secondaryAction && (
        <Button
          variant={secondaryAction.isDestructive ? 'destructive' : 'secondary'}
          label={secondaryAction.label}
          disabled={isSaving}
          onPress={() => closeAfterSave(secondaryAction.onPress())}
        />
      )}
    </>
  );
  return (
    <Sheet title={title} subtitle={subtitle} footer={footer} isDirty={isDirty} onClose={onClose}>
      {children(hasSubmitted ? validation.error : undefined, submitForm)}
    </Sheet>
  );
}
