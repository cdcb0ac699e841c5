import type { ReactNode } from 'react';

import { formatTime } from '@/domain/dateFormats';
import { formatCount } from '@/domain/numbers';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { type Feature, FeatureRow } from '../FeatureRow';

/** Fills the screen, or with `isCompact` is a card below the problems that need her attention. */
export function SyncSummary({ isCompact }: { isCompact: boolean }): ReactNode {
  const isOnline = useSyncStatus('isOnline');
  const isBackingOff = useSyncStatus('isBackingOff');
  const queuedCount = useSyncStatus('queuedCount');
  const failedCount = useSyncStatus('failedEntries').length;
  const lastSyncedAt = useSyncStatus('lastSyncedAt');

  function getSummary(): Feature {
    const text =
      queuedCount > 0
        ? `${formatCount(queuedCount, 'change is', 'changes are')} saved on this phone and will upload automatically.`
        : 'Nothing is waiting to upload.';
    if (!isOnline) return { icon: 'cloud-offline', tone: 'neutral', title: 'Offline', text };
    if (isBackingOff) return { icon: 'cloud-offline', title: 'Can’t reach Ritu', text };
    if (queuedCount > 0 || !lastSyncedAt)
      return { icon: 'sync', tone: 'water', title: 'Syncing', text };
    return {
      icon: 'cloud-done',
      tone: 'success',
      title: failedCount > 0 ? 'Everything else is synced' : 'Everything is synced',
      text: `Last checked at ${formatTime(lastSyncedAt)}.`,
    };
  }

  const { text, ...summary } = getSummary();
  if (!isCompact) return <EmptyState {...summary} message={text} />;
  return (
    <Card>
      <FeatureRow {...summary} text={text} />
    </Card>
  );
}
