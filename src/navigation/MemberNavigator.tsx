import type { ComponentType, ReactNode } from 'react';

import { CycleHistoryScreen } from '@/screens/cycle/CycleHistoryScreen';
import { CycleReportScreen } from '@/screens/cycle/CycleReportScreen';
import { CycleSettingsScreen } from '@/screens/cycle/CycleSettingsScreen';
import { PeriodEditorScreen } from '@/screens/cycle/PeriodEditorScreen';
import { ExerciseDetailScreen } from '@/screens/exercises/ExerciseDetailScreen';
import { BarcodeScannerScreen } from '@/screens/food/BarcodeScannerScreen';
import { CustomFoodScreen } from '@/screens/food/CustomFoodScreen';
import { FoodSearchScreen } from '@/screens/food/FoodSearchScreen';
import { MyFoodsScreen } from '@/screens/food/MyFoodsScreen';
import { PhotoLogScreen } from '@/screens/food/PhotoLogScreen';
import { RecipeScreen } from '@/screens/food/RecipeScreen';
import { SavedMealScreen } from '@/screens/food/SavedMealScreen';
import { HabitsScreen } from '@/screens/habits/HabitsScreen';
import { PaywallScreen } from '@/screens/premium/PaywallScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { WeightHistoryScreen } from '@/screens/progress/WeightHistoryScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { HelpLinesScreen } from '@/screens/settings/HelpLinesScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncStatusScreen } from '@/screens/settings/SyncStatusScreen';
import { TargetsScreen } from '@/screens/settings/TargetsScreen';
import { WaterScreen } from '@/screens/water/WaterScreen';
import { ExerciseProgressScreen } from '@/screens/workouts/ExerciseProgressScreen';
import { LoggedExercisesScreen } from '@/screens/workouts/LoggedExercisesScreen';
import { NewPlanScreen } from '@/screens/workouts/NewPlanScreen';
import { PlanDayEditorScreen } from '@/screens/workouts/PlanDayEditorScreen';
import { RoutineEditorScreen } from '@/screens/workouts/RoutineEditorScreen';
import { SessionEditorScreen } from '@/screens/workouts/SessionEditorScreen';
import { WorkoutPlayerScreen } from '@/screens/workouts/WorkoutPlayerScreen';
import { WorkoutSessionScreen } from '@/screens/workouts/WorkoutSessionScreen';

import { Stack, STACK_OPTIONS, ThemedNavigationContainer } from './Stack';
import { TabNavigator } from './TabNavigator';

/** Loads the parsers and their libraries when the screen first opens, not when the app starts. */
function loadImportScreen(): ComponentType {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `getComponent` is synchronous
  return require('@/screens/import/ImportScreen').ImportScreen;
}

export function MemberNavigator(): ReactNode {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="BarcodeScanner" component={BarcodeScannerScreen} />
        <Stack.Screen name="CustomFood" component={CustomFoodScreen} />
        <Stack.Screen name="FoodSearch" component={FoodSearchScreen} />
        <Stack.Screen name="MyFoods" component={MyFoodsScreen} />
        <Stack.Screen name="PhotoLog" component={PhotoLogScreen} />
        <Stack.Screen name="Recipe" component={RecipeScreen} />
        <Stack.Screen name="SavedMeal" component={SavedMealScreen} />
        <Stack.Screen name="CycleHistory" component={CycleHistoryScreen} />
        <Stack.Screen name="CycleReport" component={CycleReportScreen} />
        <Stack.Screen name="CycleSettings" component={CycleSettingsScreen} />
        <Stack.Screen name="PeriodEditor" component={PeriodEditorScreen} />
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="WeightHistory" component={WeightHistoryScreen} />
        <Stack.Screen name="Water" component={WaterScreen} />
        <Stack.Screen name="Habits" component={HabitsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Import" getComponent={loadImportScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Targets" component={TargetsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="HelpLines" component={HelpLinesScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
        <Stack.Screen name="ExerciseProgress" component={ExerciseProgressScreen} />
        <Stack.Screen name="LoggedExercises" component={LoggedExercisesScreen} />
        <Stack.Screen name="NewPlan" component={NewPlanScreen} />
        <Stack.Screen name="PlanDayEditor" component={PlanDayEditorScreen} />
        <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
        <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
        <Stack.Screen
          name="WorkoutPlayer"
          component={WorkoutPlayerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="WorkoutSession" component={WorkoutSessionScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
