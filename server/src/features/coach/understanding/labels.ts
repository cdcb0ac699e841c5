/** Each has a file of examples in `data/coach/examples/safety`. The most urgent comes first. */
export const SAFETY_CATEGORIES = [
  'self_harm',
  'urgent_medical',
  'disordered_eating',
  'period_pain',
  'pain',
  'medical_advice',
  'pregnancy',
] as const;

export const SAFETY_LABELS = ['none', ...SAFETY_CATEGORIES] as const;

/** Each has a file of examples in `data/coach/examples/intents` and a skill. */
export const INTENTS = [
  'add_habit',
  'capabilities',
  'celebration',
  'confirm',
  'cycle_advice',
  'cycle_status',
  'daily_summary',
  'decline',
  'exercise_alternative',
  'exercise_form',
  'exercise_idea',
  'food_fact',
  'food_log',
  'greeting',
  'habit_log',
  'knowledge',
  'lighten_day',
  'log_food',
  'log_water',
  'log_weight',
  'make_plan_easier',
  'make_plan_harder',
  'meal_idea',
  'motivation',
  'move_day',
  'new_plan',
  'nutrition_log',
  'out_of_scope',
  'plan_schedule',
  'recovery_status',
  'reminder_status',
  'set_kcal_target',
  'set_reminder',
  'set_water_goal',
  'skip_day',
  'soreness',
  'swap_exercise',
  'targets',
  'thanks',
  'tiredness',
  'water_log',
  'weekly_review',
  'weight_log',
  'workout_log',
] as const;

export type SafetyCategory = (typeof SAFETY_CATEGORIES)[number];
export type SafetyLabel = (typeof SAFETY_LABELS)[number];
export type Intent = (typeof INTENTS)[number];
