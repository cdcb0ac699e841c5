import { FlashList } from '@shopify/flash-list';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { WeightRow } from '@/components/progress/WeightRow';
import { WeightSheet } from '@/components/progress/WeightSheet';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { SPACING } from '@/constants/theme';
import { useRecords } from '@/hooks/useRecords';

export function WeightHistoryScreen(): ReactNode {
  const entries = useRecords('weightEntry');
  const newestFirst = [...(entries ?? [])].reverse();
  const [sheet, setSheet] = useState<Pick<ComponentProps<typeof WeightSheet>, 'entry'>>();

  return (
    <StackScreen
      title="Weight entries"
      isScrollable={!entries?.length}
      footer={<Button icon="add" label="Log weight" onPress={() => setSheet({})} />}
    >
      {!entries && <Skeleton height={56} count={6} />}
      {entries?.length === 0 && (
        <EmptyState
          icon="scale"
          title="No entries yet"
          message="Logging your weight once a week is enough to see a trend."
        />
      )}
      {newestFirst.length > 0 && (
        <FlashList
          data={newestFirst}
          keyExtractor={(entry) => entry.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
          ItemSeparatorComponent={() => <Divider />}
          renderItem={({ item: entry, index }) => (
            <WeightRow
              entry={entry}
              previousKg={newestFirst[index + 1]?.data.kg}
              onPress={() => setSheet({ entry })}
            />
          )}
        />
      )}
      {sheet && <WeightSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </StackScreen>
  );
}
