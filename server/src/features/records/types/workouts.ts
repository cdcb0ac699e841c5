import { z } from 'zod';

import {
  createTextSchema,
  IdSchema,
  InstantSchema,
  LocalDateSchema,
} from '../../../http/fields.ts';

export const WorkoutPlanSchema = z
  .object({
    startDate: LocalDateSchema,
    weeks: z.int().min(1).max(12),
    status: z.enum(['active', 'archived']),
    source: z.enum(['generated', 'coach_adjusted']),
    createdAt: InstantSchema,
  })
  .meta({ id: 'WorkoutPlan' });

export const PlanItemSchema = z
  .object({
    exerciseId: IdSchema,
    sets: z.int().min(1).max(6),
    reps: z.int().min(1).max(200).nullable(),
    seconds: z.int().min(1).max(7200).nullable(),
    restSec: z.int().min(0).max(600),
  })
  .meta({ id: 'PlanItem' });

export const PlanDaySchema = z
  .object({
    planId: IdSchema,
    title: createTextSchema(1, 60),
    items: z.array(PlanItemSchema).max(40),
    status: z.enum(['pending', 'done', 'skipped']),
  })
  .meta({ id: 'PlanDay' });

export const WorkoutSessionSchema = z
  .object({
    planDayId: IdSchema.nullable(),
    startedAt: InstantSchema,
    endedAt: InstantSchema,
    effort: z.int().min(1).max(10),
    kcalEstimate: z.int().min(0).max(20_000),
    completedItems: z.int().min(0).max(100),
  })
  .meta({ id: 'WorkoutSession' });
