import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { DataLossCard } from '@/components/sync/DataLossCard';
import { FailedEntryCard } from '@/components/sync/FailedEntryCard';
import { SyncButton } from '@/components/sync/SyncButton';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** The next failed entries appear as these are resolved. */
const MAX_VISIBLE_ENTRY_COUNT = 30;

export function SyncStatusScreen(): ReactNode {
  const failedEntries = useSyncStatus('failedEntries');
  const hasDataLossNotice = useSyncStatus('hasDataLossNotice');
  const hasFailedEntries = failedEntries.length > 0;

  return (
    <StackScreen title="Sync" gap="lg" footer={<SyncButton />}>
      {hasDataLossNotice && <DataLossCard />}
      {hasFailedEntries && (
        <Section
          title="Couldn’t be synced"
          footnote="These stay on this phone until you discard them."
        >
          {failedEntries.slice(0, MAX_VISIBLE_ENTRY_COUNT).map((entry) => (
            <FailedEntryCard key={`${entry.record.type}/${entry.record.id}`} entry={entry} />
          ))}
        </Section>
      )}
      <SyncSummary isCompact={hasDataLossNotice || hasFailedEntries} />
    </StackScreen>
  );
}
