import type { ReactNode } from 'react';

import { FoodSearchScreen } from '@/screens/food/FoodSearchScreen';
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
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
