import { z } from 'zod';

import {
  createTextSchema,
  IdSchema,
  InstantSchema,
  TimeOfDaySchema,
  WeekdaySchema,
} from '../../../http/fields.ts';
import { WeightKgSchema } from './profile.ts';

export const WaterLogSchema = z
  .object({ at: InstantSchema, ml: z.int().min(1).max(5000) })
  .meta({ id: 'WaterLog' });

export const WeightEntrySchema = z.object({ kg: WeightKgSchema }).meta({ id: 'WeightEntry' });

export const HabitSchema = z
  .object({ name: createTextSchema(1, 60), target: z.literal('daily'), createdAt: InstantSchema })
  .meta({ id: 'Habit' });

export const HabitCheckSchema = z.object({ habitId: IdSchema }).meta({ id: 'HabitCheck' });

export const ReminderKindSchema = z
  .enum(['water', 'workout', 'meal', 'period', 'habit'])
  .meta({ id: 'ReminderKind' });

export const ReminderSchema = z
  .object({
    kind: ReminderKindSchema,
    time: TimeOfDaySchema,
    days: z.array(WeekdaySchema).max(7),
    enabled: z.boolean(),
    habitId: IdSchema.optional(),
  })
  .meta({ id: 'Reminder' });
