import { z } from 'zod';

import { createTextSchema, IdSchema, LocalDateSchema } from '../../http/fields.ts';
import { CustomFoodSchema, MealSchema } from '../records/types/food.ts';
import { ProfileSchema } from '../records/types/profile.ts';
import { ReminderSchema } from '../records/types/progress.ts';
import { ActionProposalSchema } from './proposalSchema.ts';

const AmountSchema = z.number().min(0).max(1_000_000);
const NameSchema = createTextSchema(1, 200);
const SentenceSchema = createTextSchema(1, 300);

const ContextProfileSchema = z
  .object(ProfileSchema.shape)
  .pick({
    goal: true,
    heightCm: true,
    weightKg: true,
    targetWeightKg: true,
    fitnessLevel: true,
    place: true,
    diet: true,
    kcalTarget: true,
    proteinG: true,
    carbG: true,
    fatG: true,
    waterTargetMl: true,
    lifeStage: true,
    equipment: true,
    units: true,
  })
  .extend({ age: z.int().min(0).max(300) })
  .partial();

/** An absent value was not logged; it is not zero. */
const DaySummarySchema = z
  .object({
    kcal: AmountSchema,
    proteinG: AmountSchema,
    carbG: AmountSchema,
    fatG: AmountSchema,
    fibreG: AmountSchema,
    ironMg: AmountSchema,
    calciumMg: AmountSchema,
    waterMl: AmountSchema,
    foods: z.array(z.object({ meal: MealSchema, name: NameSchema, kcal: AmountSchema })).max(40),
    workouts: z
      .array(
        z.object({
          title: NameSchema,
          minutes: AmountSchema,
          effort: z.int().min(1).max(10),
          kcal: AmountSchema,
        }),
      )
      .max(10),
    /** `sets` is text in the member's units, such as `3 sets of 10 × 12 kg`. */
    exercises: z.array(z.object({ name: NameSchema, sets: createTextSchema(1, 500) })).max(40),
    sleepHours: z.number().min(0).max(24),
    mood: z.int().min(1).max(5),
    energy: z.int().min(1).max(5),
    symptoms: z.array(NameSchema).max(60),
  })
  .partial()
  .extend({ date: LocalDateSchema })
  .meta({ id: 'CoachDaySummary' });

/** The last 7 days. Each average covers only the days on which that value was logged. */
const WeekSummarySchema = z
  .object({
    averageKcal: AmountSchema,
    averageProteinG: AmountSchema,
    averageWaterMl: AmountSchema,
    averageSleepHours: z.number().min(0).max(24),
    workoutCount: z.int().min(0),
    workoutMinutes: AmountSchema,
    loggedDayCount: z.int().min(0).max(7),
  })
  .partial();

const WeightSummarySchema = z.object({
  latestKg: AmountSchema,
  date: LocalDateSchema,
  /** The change of the smoothed trend over `dayCount` days; negative for a loss. */
  change: z.object({ kg: z.number().min(-400).max(400), dayCount: z.int().min(1) }).optional(),
});

const DateRangeSchema = z.object({ start: LocalDateSchema, end: LocalDateSchema });

const CycleSummarySchema = z
  .object({
    day: z.int().min(1),
    phase: z.enum(['menstrual', 'follicular', 'ovulatory', 'luteal']),
    lastPeriodStart: LocalDateSchema,
    cycleLengthDays: z.int().min(1),
    /** Absent for irregular cycles, which have only `nextPeriodRange`. */
    nextPeriodStart: LocalDateSchema,
    nextPeriodRange: DateRangeSchema,
    daysLate: z.int().min(0),
    ovulationDate: LocalDateSchema,
    fertileWindow: DateRangeSchema,
    /** The member's own patterns, as complete sentences. */
    patterns: z.array(SentenceSchema).max(6),
  })
  .partial();

const PlanDaySummarySchema = z.object({
  date: LocalDateSchema,
  title: NameSchema,
  status: z.enum(['pending', 'done', 'skipped']),
  minutes: AmountSchema.optional(),
  exercises: z.array(z.object({ exerciseId: IdSchema, name: NameSchema })).max(40),
});

const CustomFoodSummarySchema = z
  .object(CustomFoodSchema.shape)
  .pick({ name: true, per100g: true, servingUnits: true })
  .extend({ id: IdSchema });

/** Results computed on the phone. Every part is optional, and the server stores none of it. */
export const CoachContextSchema = z
  .object({
    profile: ContextProfileSchema,
    /** Today and the 7 days before it, in any order. */
    days: z.array(DaySummarySchema).max(8),
    week: WeekSummarySchema,
    weight: WeightSummarySchema,
    cycle: CycleSummarySchema,
    recovery: z.object({
      level: z.enum(['low', 'moderate', 'high']),
      /** Complete sentences. */
      reasons: z.array(SentenceSchema).max(6),
    }),
    /** The active plan's days from the start of this week to 7 days ahead, and a missed day before. */
    plan: z.object({ days: z.array(PlanDaySummarySchema).max(14) }),
    habits: z
      .array(z.object({ name: NameSchema, streakDays: z.int().min(0), isDoneToday: z.boolean() }))
      .max(30),
    /** The reminders that are switched on. */
    reminders: z
      .array(
        z
          .object(ReminderSchema.shape)
          .pick({ kind: true, time: true, days: true })
          .extend({ habitName: NameSchema.optional() }),
      )
      .max(60),
    /** The member's own foods and recipes, most recently changed first. */
    customFoods: z.array(CustomFoodSummarySchema).max(100),
    /** The messages before this one, oldest first. */
    messages: z
      .array(
        z.object({
          role: z.enum(['user', 'coach']),
          text: createTextSchema(1, 8000),
          actionProposal: z.union([ActionProposalSchema, z.null()]).optional(),
        }),
      )
      .max(8),
    /** Present only when the member includes her notes. */
    notes: z.array(z.object({ date: LocalDateSchema, text: createTextSchema(1, 2000) })).max(8),
  })
  .partial()
  .meta({ id: 'CoachContext' });

export type CoachContext = z.infer<typeof CoachContextSchema>;
export type DaySummary = z.infer<typeof DaySummarySchema>;
export type PlanDaySummary = z.infer<typeof PlanDaySummarySchema>;
