import type { Skill } from '../turn.ts';
import type { Intent } from '../understanding/labels.ts';
import { describePlan, describeWeight, describeWorkouts } from './activityLogs.ts';
import {
  acknowledgeDecline,
  acknowledgeThanks,
  declineOutOfScope,
  describeCapabilities,
  explainConfirmation,
  greetMember,
} from './conversation.ts';
import { adviseOnCycle, describeCycle } from './cycle.ts';
import {
  explainExercise,
  proposeExerciseSwap,
  suggestAlternatives,
  suggestExercises,
} from './exercises.ts';
import { describeFoods } from './foodFacts.ts';
import { describeHabits, proposeHabit } from './habits.ts';
import { describeIntake, describeMeals, describeTargets, describeWater } from './intakeLogs.ts';
import { proposeFoodLog, proposeWaterLog, proposeWeightLog } from './logging.ts';
import { suggestMeals } from './mealIdeas.ts';
import { answerOpenQuestion } from './openQuestions.ts';
import {
  proposeEasierPlan,
  proposeHarderPlan,
  proposeLighterDay,
  proposeMovedDay,
  proposeNewPlan,
  proposeSkippedDay,
} from './planChanges.ts';
import { celebrateProgress, motivateMember, reviewDay, reviewWeek } from './progress.ts';
import { adviseOnSoreness, describeRecovery, explainTiredness } from './recovery.ts';
import { describeReminders, proposeReminder } from './reminders.ts';
import { proposeKcalTarget, proposeWaterGoal } from './targetChanges.ts';

export const SKILLS: Record<Intent, Skill> = {
  set_water_goal: proposeWaterGoal,
  set_kcal_target: proposeKcalTarget,
  log_water: proposeWaterLog,
  log_weight: proposeWeightLog,
  log_food: proposeFoodLog,
  add_habit: proposeHabit,
  set_reminder: proposeReminder,
  lighten_day: proposeLighterDay,
  skip_day: proposeSkippedDay,
  move_day: proposeMovedDay,
  swap_exercise: proposeExerciseSwap,
  make_plan_easier: proposeEasierPlan,
  make_plan_harder: proposeHarderPlan,
  new_plan: proposeNewPlan,

  nutrition_log: describeIntake,
  food_log: describeMeals,
  water_log: describeWater,
  weight_log: describeWeight,
  workout_log: describeWorkouts,
  habit_log: describeHabits,
  plan_schedule: describePlan,
  cycle_status: describeCycle,
  recovery_status: describeRecovery,
  reminder_status: describeReminders,
  targets: describeTargets,
  daily_summary: reviewDay,
  weekly_review: reviewWeek,

  food_fact: describeFoods,
  meal_idea: suggestMeals,
  exercise_form: explainExercise,
  exercise_alternative: suggestAlternatives,
  exercise_idea: suggestExercises,
  cycle_advice: adviseOnCycle,
  tiredness: explainTiredness,
  soreness: adviseOnSoreness,
  motivation: motivateMember,
  celebration: celebrateProgress,
  knowledge: answerOpenQuestion,

  greeting: greetMember,
  thanks: acknowledgeThanks,
  confirm: explainConfirmation,
  decline: acknowledgeDecline,
  capabilities: describeCapabilities,
  out_of_scope: declineOutOfScope,
};
