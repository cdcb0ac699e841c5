import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from './Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isLoading'> {
  onPress: () => Promise<unknown> | void;
}

/** Ignores presses until `onPress` settles, so that a double tap saves once. */
export function SaveButton({ onPress, ...props }: Props): ReactNode {
  const [isSaving, setIsSaving] = useState(false);

  function startSaving(): void {
    setIsSaving(true);
    void Promise.resolve(onPress()).finally(() => setIsSaving(false));
  }

  return <Button {...props} isLoading={isSaving} onPress={startSaving} />;
}
