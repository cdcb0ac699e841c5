import { z } from 'zod';

import { InstantSchema, LocalDateSchema } from '../../../http/fields.ts';
import { EquipmentSchema, LevelSchema } from '../../exercises/schemas.ts';

export const GoalSchema = z
  .enum(['lose_weight', 'tone', 'strength', 'habits', 'wellness'])
  .meta({ id: 'Goal' });

export const PlaceSchema = z.enum(['home', 'gym', 'both']).meta({ id: 'Place' });

export const DietSchema = z.enum(['veg', 'non_veg', 'vegan', 'eggetarian']).meta({ id: 'Diet' });

export const LifeStageSchema = z
  .enum([
    'natural',
    'hormonal_contraception',
    'pregnant',
    'postpartum',
    'perimenopause',
    'no_periods',
  ])
  .meta({ id: 'LifeStage' });

export const WeightKgSchema = z.number().min(25).max(350);

export const ProfileSchema = z
  .object({
    goal: GoalSchema,
    birthYear: z.int().min(1900).max(2199),
    heightCm: z.number().min(100).max(250),
    weightKg: WeightKgSchema,
    targetWeightKg: WeightKgSchema,
    activity: z.enum(['sedentary', 'light', 'moderate', 'active']),
    fitnessLevel: LevelSchema,
    place: PlaceSchema,
    diet: DietSchema,
    kcalTarget: z.int().min(1200).max(8000),
    proteinG: z.int().min(0).max(600),
    carbG: z.int().min(0).max(2000),
    fatG: z.int().min(0).max(600),
    waterTargetMl: z.int().min(500).max(6000),
    cycleLengthDays: z.int().min(21).max(45),
    periodLengthDays: z.int().min(1).max(14),
    disclaimerAcceptedAt: InstantSchema,
    /** The targets that the member set; recomputation leaves them unchanged. */
    customTargets: z
      .array(z.enum(['kcal', 'macros', 'water']))
      .max(3)
      .default([]),
    // A `$ref` cannot carry a default in the OpenAPI document, so the options are inlined.
    lifeStage: z.enum(LifeStageSchema.options).default('natural'),
    /** The date on which `lifeStage` began, if it was changed after onboarding. */
    lifeStageSince: LocalDateSchema.nullable().default(null),
    /** The equipment available at home. */
    equipment: z.array(EquipmentSchema).max(40).default([]),
    units: z.enum(['metric', 'imperial']).default('metric'),
    swapsExercisesDuringPeriod: z.boolean().default(false),
    showsPeriodOnLockScreen: z.boolean().default(false),
  })
  .meta({ id: 'Profile' });
