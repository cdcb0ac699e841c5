import { ChatMessageSchema } from './coach.ts';
import { CycleDaySchema, RecoveryCheckInSchema } from './cycle.ts';
import { CustomFoodSchema, FoodLogSchema, SavedMealSchema, ServingSizeSchema } from './food.ts';
import { ProfileSchema } from './profile.ts';
import {
  HabitCheckSchema,
  HabitSchema,
  ReminderSchema,
  WaterLogSchema,
  WeightEntrySchema,
} from './progress.ts';
import {
  PlanDaySchema,
  WorkoutPlanSchema,
  WorkoutRoutineSchema,
  WorkoutSessionSchema,
} from './workouts.ts';

/** The `data` schema of each record type whose `date` is null. */
export const UNDATED_RECORD_SCHEMAS = {
  profile: ProfileSchema,
  food: CustomFoodSchema,
  savedMeal: SavedMealSchema,
  servingSize: ServingSizeSchema,
  habit: HabitSchema,
  reminder: ReminderSchema,
  workoutPlan: WorkoutPlanSchema,
  workoutRoutine: WorkoutRoutineSchema,
};

/** The `data` schema of each record type that has a local calendar `date`. */
export const DATED_RECORD_SCHEMAS = {
  waterLog: WaterLogSchema,
  foodLog: FoodLogSchema,
  cycleDay: CycleDaySchema,
  weightEntry: WeightEntrySchema,
  recoveryCheckIn: RecoveryCheckInSchema,
  habitCheck: HabitCheckSchema,
  planDay: PlanDaySchema,
  workoutSession: WorkoutSessionSchema,
  chatMessage: ChatMessageSchema,
};
