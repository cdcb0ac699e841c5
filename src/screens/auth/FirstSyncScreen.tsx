import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FullScreenState } from '@/components/FullScreenState';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Spinner } from '@/components/Spinner';
import { useMember } from '@/core/auth/MemberProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Shown after sign-in, until the account's profile has arrived or is known not to exist. */
export function FirstSyncScreen(): ReactNode {
  const { sync } = useMember();
  const isOnline = useSyncStatus('isOnline');
  const isSyncing = useSyncStatus('isSyncing');
  const isBackingOff = useSyncStatus('isBackingOff');

  if (isOnline && !isBackingOff) {
    return (
      <FullScreenState
        icon="cloud-download"
        title="Getting things ready"
        message="This only takes a moment."
      >
        <Spinner label="Loading" size="large" />
      </FullScreenState>
    );
  }
  return (
    <FullScreenState
      icon="cloud-offline"
      title="Needs connection"
      message="Ritu needs to connect once to set up this phone. After that it works offline."
    >
      <Button label="Try again" isLoading={isSyncing} onPress={() => sync.requestSync()} />
      <SignOutButton />
    </FullScreenState>
  );
}
