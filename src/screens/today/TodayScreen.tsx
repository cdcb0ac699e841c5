import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { RecoveryCard } from '@/components/recovery/RecoveryCard';
import { TabScreen } from '@/components/TabScreen';
import { CoachTipCard } from '@/components/today/CoachTipCard';
import { HabitsCard } from '@/components/today/HabitsCard';
import { NutritionCard } from '@/components/today/NutritionCard';
import { StatusChips } from '@/components/today/StatusChips';
import { WaterCard } from '@/components/today/WaterCard';
import { WorkoutCard } from '@/components/workouts/WorkoutCard';
import { formatLongDate } from '@/domain/dateFormats';
import { useClockValue, useToday } from '@/hooks/useToday';

function getGreeting(now: Date): string {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 17 ? 'Good afternoon' : 'Good evening';
}

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const greeting = useClockValue(getGreeting);
  const actions = (
    <>
      <IconButton
        icon="stats-chart-outline"
        label="Progress"
        onPress={() => navigation.navigate('Progress')}
      />
      <IconButton
        icon="person-circle-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <TabScreen overline={formatLongDate(today)} title={greeting} actions={actions}>
      <StatusChips />
      <NutritionCard />
      <WorkoutCard />
      <WaterCard />
      <RecoveryCard />
      <HabitsCard />
      <CoachTipCard />
    </TabScreen>
  );
}
