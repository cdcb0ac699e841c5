import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/core/services/ServicesProvider';

const TABS_BY_KIND = {
  workout: { screen: 'Workouts' },
  // The diary may have been left on a past date.
  meal: { screen: 'Food', params: { date: undefined } },
  period: { screen: 'Cycle' },
} as const;

/** Opens the screen that matches a tapped reminder. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier.subscribeToTaps((kind) => {
        if (kind === 'water') navigation.navigate('Water');
        else if (kind === 'habit') navigation.navigate('Habits');
        else navigation.navigate('Tabs', TABS_BY_KIND[kind], { pop: true });
      }),
    [notifier, navigation],
  );
}
