import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FullScreenState } from '@/components/FullScreenState';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <FullScreenState
      icon="phone-portrait"
      title="Ritu can’t use this phone’s storage"
      message="Nothing has been deleted. Check that your phone is unlocked and has some free space."
    >
      <Button label="Try again" onPress={onRetry} />
    </FullScreenState>
  );
}
