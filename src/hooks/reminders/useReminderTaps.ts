import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/core/services/ServicesProvider';

const TABS_BY_KIND = { workout: 'Workouts', meal: 'Food', period: 'Cycle' } as const;

/** Opens the screen that matches a tapped reminder. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier.subscribeToTaps((kind) => {
        if (kind === 'water') navigation.navigate('Water');
        else if (kind === 'habit') navigation.navigate('Habits');
        else navigation.navigate('Tabs', { screen: TABS_BY_KIND[kind] }, { pop: true });
      }),
    [notifier, navigation],
  );
}
