import { z } from 'zod';

import { IdSchema, LocalDateSchema, TimeOfDaySchema, WeekdaySchema } from '../../http/fields.ts';
import { FoodPortionSchema, MealSchema } from '../records/types/food.ts';
import { PlaceSchema, ProfileSchema, WeightKgSchema } from '../records/types/profile.ts';
import { HabitSchema, ReminderKindSchema, WaterLogSchema } from '../records/types/progress.ts';
import { ProgrammeSchema } from '../records/types/workouts.ts';

const PlanChangeSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('lighten_day'), date: LocalDateSchema }),
    z.object({ kind: z.literal('skip_day'), date: LocalDateSchema }),
    z.object({ kind: z.literal('move_day'), date: LocalDateSchema, toDate: LocalDateSchema }),
    /** Applies to every pending day. With a null `replacementId` the app picks a like exercise. */
    z.object({
      kind: z.literal('swap_exercise'),
      exerciseId: IdSchema,
      replacementId: IdSchema.nullable(),
    }),
    /** Applies to every pending day. */
    z.object({ kind: z.literal('adjust_difficulty'), direction: z.enum(['easier', 'harder']) }),
    /** An absent field keeps the value of the current plan or profile. */
    z.object({
      kind: z.literal('new_plan'),
      programme: ProgrammeSchema.optional(),
      place: PlaceSchema.optional(),
      daysPerWeek: z.int().min(2).max(6).optional(),
    }),
  ])
  .meta({ id: 'PlanChange' });

export const ActionProposalSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('set_water_goal'), ml: ProfileSchema.shape.waterTargetMl }),
    z.object({ type: z.literal('set_kcal_target'), kcal: ProfileSchema.shape.kcalTarget }),
    z.object({ type: z.literal('log_water'), ml: WaterLogSchema.shape.ml, date: LocalDateSchema }),
    z.object({ type: z.literal('log_weight'), kg: WeightKgSchema, date: LocalDateSchema }),
    z.object({
      type: z.literal('log_food'),
      items: z.array(FoodPortionSchema).min(1).max(12),
      meal: MealSchema,
      date: LocalDateSchema,
    }),
    z.object({ type: z.literal('add_habit'), name: HabitSchema.shape.name }),
    z.object({
      type: z.literal('set_reminder'),
      kind: ReminderKindSchema,
      time: TimeOfDaySchema,
      days: z.array(WeekdaySchema).min(1).max(7),
      /** The habit to remind of. The app creates it if the member has none of this name. */
      habitName: HabitSchema.shape.name.optional(),
    }),
    z.object({ type: z.literal('change_plan'), change: PlanChangeSchema }),
  ])
  .meta({ id: 'ActionProposal' });

export type ActionProposal = z.infer<typeof ActionProposalSchema>;
export type PlanChange = z.infer<typeof PlanChangeSchema>;
export type Programme = z.infer<typeof ProgrammeSchema>;
