import { useSyncExternalStore } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import type { SyncStatus } from '@/core/sync/SyncScheduler';

/** One field of the sync status; the component renders again only when that field changes. */
export function useSyncStatus<Field extends keyof SyncStatus>(field: Field): SyncStatus[Field] {
  const { sync } = useMember();
  return useSyncExternalStore(sync.changes.subscribe, () => sync.getStatus()[field]);
}
