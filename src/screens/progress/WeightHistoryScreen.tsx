import { FlashList } from '@shopify/flash-list';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { WeightSheet } from '@/components/progress/WeightSheet';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { SPACING } from '@/constants/theme';
import { formatRelativeDate } from '@/domain/dateFormats';
import { formatQuantity } from '@/domain/units';
import { useUnits } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

export function WeightHistoryScreen(): ReactNode {
  const entries = useRecords('weightEntry');
  const { weight } = useUnits();
  const today = useToday();
  const [sheet, setSheet] = useState<Pick<ComponentProps<typeof WeightSheet>, 'entry'>>();

  return (
    <StackScreen
      title="Weight entries"
      isScrollable={!entries?.length}
      footer={<Button label="Log weight" onPress={() => setSheet({})} />}
    >
      {!entries && <Skeleton height={56} count={6} />}
      {entries?.length === 0 && (
        <EmptyState
          icon="scale"
          title="No weights yet"
          message="Once a week is enough to see a trend."
        />
      )}
      {entries && entries.length > 0 && (
        <FlashList
          data={[...entries].reverse()}
          keyExtractor={(entry) => entry.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
          ItemSeparatorComponent={() => <Divider />}
          renderItem={({ item: entry }) => (
            <ListRow
              title={formatQuantity(entry.data.kg, weight)}
              value={formatRelativeDate(entry.date, today)}
              onPress={() => setSheet({ entry })}
            />
          )}
        />
      )}
      {sheet && <WeightSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </StackScreen>
  );
}
