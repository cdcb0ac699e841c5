import { z } from 'zod';

import { createTextSchema } from '../../../http/fields.ts';

const FlowSchema = z.enum(['none', 'spotting', 'light', 'medium', 'heavy']).meta({ id: 'Flow' });

const NoticeKindSchema = z.enum([
  'missed_log',
  'long_bleeding',
  'no_period',
  'irregular_cycles',
  'unexpected_bleeding',
]);

const RatingSchema = z.int().min(1).max(5);

export const CycleDaySchema = z
  .object({
    /** Null when the member logged the day without answering for flow. */
    flow: z.union([FlowSchema, z.null()]),
    symptoms: z.array(createTextSchema(1, 40)).max(60),
    mood: RatingSchema.nullable(),
    energy: RatingSchema.nullable(),
    note: createTextSchema(0, 2000),
    /** Set on a period's first day to leave the cycle that it starts out of predictions. */
    excludesCycle: z.boolean().optional(),
    /** The notices about this day, or the cycle that it starts, that the member has dismissed. */
    dismissedNotices: z.array(NoticeKindSchema).max(5).optional(),
  })
  .meta({ id: 'CycleDay' });

export const RecoveryCheckInSchema = z
  .object({ sleepHours: z.number().min(0).max(24), soreness: RatingSchema })
  .meta({ id: 'RecoveryCheckIn' });
