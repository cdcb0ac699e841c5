import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Button } from '../Button';

/** Starts a sync that includes every failed entry. */
export function SyncButton(): ReactNode {
  const { sync } = useMember();
  const isOnline = useSyncStatus('isOnline');
  const isSyncing = useSyncStatus('isSyncing');
  const failedEntries = useSyncStatus('failedEntries');
  const retry = useMutation({ mutationFn: () => sync.retryFailedEntries(failedEntries) });
  return (
    <Button
      label={failedEntries.length > 1 ? 'Retry all' : 'Sync now'}
      disabled={!isOnline}
      isLoading={isSyncing}
      onPress={() => retry.mutate()}
    />
  );
}
