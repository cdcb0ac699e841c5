import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FeatureRow } from '@/components/FeatureRow';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { FailedEntryCard } from '@/components/sync/FailedEntryCard';
import { SyncSummaryCard } from '@/components/sync/SyncSummaryCard';
import { useMember } from '@/core/auth/MemberProvider';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** The next failed entries appear as these are resolved. */
const MAX_VISIBLE_ENTRY_COUNT = 30;

export function SyncStatusScreen(): ReactNode {
  const { sync } = useMember();
  const isOnline = useSyncStatus('isOnline');
  const isSyncing = useSyncStatus('isSyncing');
  const failedEntries = useSyncStatus('failedEntries');
  const hasDataLossNotice = useSyncStatus('hasDataLossNotice');
  const footer = (
    <Button
      label="Sync now"
      disabled={!isOnline}
      isLoading={isSyncing}
      onPress={() => sync.requestSync()}
    />
  );

  return (
    <StackScreen title="Sync" gap="lg" footer={footer}>
      <SyncSummaryCard />
      {hasDataLossNotice && (
        <Card>
          <FeatureRow
            icon="warning"
            tone="error"
            title="Some data couldn’t be read"
            text="Ritu downloads it again from your account. Anything that hadn’t synced yet may be missing, so check your latest entries."
          />
          <Button
            isCompact
            variant="secondary"
            label="Got it"
            onPress={() => sync.dismissDataLossNotice()}
          />
        </Card>
      )}
      {failedEntries.length > 0 && (
        <Section
          title="Couldn’t be synced"
          footnote="These stay on this phone until you discard them."
        >
          {failedEntries.slice(0, MAX_VISIBLE_ENTRY_COUNT).map((entry) => (
            <FailedEntryCard key={`${entry.record.type}/${entry.record.id}`} entry={entry} />
          ))}
        </Section>
      )}
    </StackScreen>
  );
}
