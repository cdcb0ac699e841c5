import type { ReactNode } from 'react';

import { CycleHistoryScreen } from '@/screens/cycle/CycleHistoryScreen';
import { CycleReportScreen } from '@/screens/cycle/CycleReportScreen';
import { CycleSettingsScreen } from '@/screens/cycle/CycleSettingsScreen';
import { PeriodEditorScreen } from '@/screens/cycle/PeriodEditorScreen';
import { FoodSearchScreen } from '@/screens/food/FoodSearchScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { SyncStatusScreen } from '@/screens/settings/SyncStatusScreen';

import { Stack, STACK_OPTIONS, ThemedNavigationContainer } from './Stack';
import { TabNavigator } from './TabNavigator';

export function MemberNavigator(): ReactNode {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="FoodSearch" component={FoodSearchScreen} />
        <Stack.Screen name="CycleHistory" component={CycleHistoryScreen} />
        <Stack.Screen name="CycleReport" component={CycleReportScreen} />
        <Stack.Screen name="CycleSettings" component={CycleSettingsScreen} />
        <Stack.Screen name="PeriodEditor" component={PeriodEditorScreen} />
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
