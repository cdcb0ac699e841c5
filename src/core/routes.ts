import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '@/domain/dates';
import type { MealTarget } from '@/domain/food/types';
import type { OnboardingStep } from '@/domain/onboarding/draft';

export type TabParamList = {
  Today: undefined;
  Workouts: undefined;
  /** Without `date`, the diary shows today and follows it over midnight. */
  Food: { date?: LocalDate } | undefined;
  Cycle: undefined;
  Coach: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Onboarding: { step: OnboardingStep };
  SignIn: { isNewMember: boolean };
  VerifyCode: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SyncStatus: undefined;

  ExerciseDetail: { exerciseId: string };
  ExerciseProgress: { exerciseId: string; name: string };
  LoggedExercises: undefined;
  NewPlan: undefined;
  PlanDayEditor: { dayId: string };
  RoutineEditor: { routineId: string } | undefined;
  WorkoutPlayer: undefined;
  WorkoutSession: { sessionId: string; date: LocalDate; isNew?: boolean };
  SessionEditor: { sessionId: string; date: LocalDate };

  FoodSearch: MealTarget;
  PhotoLog: MealTarget;
  BarcodeScanner: MealTarget;
  MyFoods: undefined;
  /** With `target`, saving a new food continues to its portion. */
  CustomFood: { foodId?: string; name?: string; barcode?: string; target?: MealTarget };
  Recipe: { foodId?: string };
  SavedMeal: { mealId?: string };

  CycleSettings: undefined;
  CycleHistory: undefined;
  CycleReport: undefined;
  /** `start` names the period to correct; without it, a period is added. */
  PeriodEditor: { start?: LocalDate; suggestedStart?: LocalDate } | undefined;
  Recovery: undefined;

  Progress: undefined;
  WeightHistory: undefined;
  Water: undefined;
  /** With `isAdding`, the screen opens with the new-habit form showing. */
  Habits: { isAdding?: boolean } | undefined;
  Reminders: undefined;

  Settings: undefined;
  Profile: undefined;
  Targets: undefined;
  Privacy: undefined;
  HelpLines: undefined;
  Legal: { page: 'disclaimer' | 'privacy' | 'terms' | 'credits' };
  Import: undefined;
  Paywall: { reason: 'coach' | 'photo' | 'adaptation' } | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented typing
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParamList {}
  }
}
