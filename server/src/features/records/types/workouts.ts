import { z } from 'zod';

import {
  createTextSchema,
  IdSchema,
  InstantSchema,
  LocalDateSchema,
  WeekdaySchema,
} from '../../../http/fields.ts';
import { PlaceSchema } from './profile.ts';

export const ProgrammeSchema = z.enum([
  'weight_loss',
  'fat_burning',
  'strength',
  'toning',
  'home',
  'gym',
  'hiit',
  'yoga',
  'beginners',
]);

const TitleSchema = createTextSchema(1, 60);
const RepsSchema = z.int().min(1).max(200);
const SecondsSchema = z.int().min(1).max(7200);

export const WorkoutPlanSchema = z
  .object({
    startDate: LocalDateSchema,
    weeks: z.int().min(1).max(12),
    status: z.enum(['active', 'archived']),
    source: z.enum(['generated', 'coach_adjusted']),
    createdAt: InstantSchema,
    programme: ProgrammeSchema.default('beginners'),
    // A `$ref` cannot carry a default in the OpenAPI document, so the options are inlined.
    place: z.enum(PlaceSchema.options).default('home'),
    weekdays: z.array(WeekdaySchema).min(2).max(6).default([1, 3, 5]),
    /** True if the plan was generated for pregnancy or early postpartum. */
    isGentle: z.boolean().default(false),
  })
  .meta({ id: 'WorkoutPlan' });

/** For a one-sided exercise, `reps` and `seconds` are per side. */
const PlanItemSchema = z
  .object({
    exerciseId: IdSchema,
    sets: z.int().min(1).max(6),
    reps: RepsSchema.nullable(),
    seconds: SecondsSchema.nullable(),
    restSec: z.int().min(0).max(600),
  })
  .meta({ id: 'PlanItem' });

const PlanItemsSchema = z.array(PlanItemSchema).max(40);

export const PlanDaySchema = z
  .object({
    planId: IdSchema,
    title: TitleSchema,
    /** The main work. Set adaptation applies to these items only. */
    items: PlanItemsSchema,
    status: z.enum(['pending', 'done', 'skipped']),
    warmUp: PlanItemsSchema.default([]),
    coolDown: PlanItemsSchema.default([]),
    place: z.enum(['home', 'gym']).default('home'),
    /** True if the member chose the lighter version, which is derived on read. */
    isLight: z.boolean().default(false),
    /** True if the member set `items` herself; set adaptation then leaves them unchanged. */
    isEdited: z.boolean().default(false),
  })
  .meta({ id: 'PlanDay' });

export const WorkoutRoutineSchema = z
  .object({ name: TitleSchema, items: PlanItemsSchema.min(1) })
  .meta({ id: 'WorkoutRoutine' });

const LoggedSetSchema = z
  .object({
    reps: RepsSchema.nullable(),
    seconds: SecondsSchema.nullable(),
    kg: z.number().min(0).max(500).nullable(),
  })
  .meta({ id: 'LoggedSet' });

const LoggedExerciseSchema = z
  .object({
    exerciseId: IdSchema,
    /** Keeps the log readable if the exercise leaves the catalogue. */
    name: createTextSchema(1, 200),
    /** The prescription, or null for a timed exercise and for one added afterwards. */
    target: z.object({ sets: z.int().min(1).max(20), reps: RepsSchema }).nullable(),
    sets: z.array(LoggedSetSchema).min(1).max(20),
  })
  .meta({ id: 'LoggedExercise' });

const ActivitySchema = z
  .enum(['walk', 'run', 'cycle', 'swim', 'dance', 'yoga', 'sport', 'hike', 'other'])
  .meta({ id: 'Activity' });

export const WorkoutSessionSchema = z
  .object({
    planDayId: IdSchema.nullable(),
    startedAt: InstantSchema,
    /** `startedAt` plus the active time; pauses are excluded. */
    endedAt: InstantSchema,
    effort: z.int().min(1).max(10),
    kcalEstimate: z.int().min(0).max(20_000),
    completedItems: z.int().min(0).max(100),
    title: TitleSchema.optional(),
    /** Present for an activity outside the plan, which set adaptation ignores. */
    activity: ActivitySchema.optional(),
    /** The completed sets of the main work. */
    exercises: z.array(LoggedExerciseSchema).max(40).optional(),
  })
  .meta({ id: 'WorkoutSession' });
