import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { ProgressRow } from '@/components/workouts/progress/ProgressRow';
import { SPACING } from '@/constants/theme';
import { rankExercises } from '@/domain/workouts/loadProgress';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

export function LoggedExercisesScreen(): ReactNode {
  const history = useExerciseHistory();
  return (
    <StackScreen title="Progress by exercise" isScrollable={!history}>
      {history ? (
        <FlashList
          data={rankExercises(history)}
          renderItem={({ item }) => <ProgressRow performances={item} />}
          ItemSeparatorComponent={() => <Divider />}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
        />
      ) : (
        <Skeleton height={56} count={6} />
      )}
    </StackScreen>
  );
}
