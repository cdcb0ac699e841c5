import { z } from 'zod';

import { IdSchema, TimeZoneSchema } from '../../http/fields.ts';
import { FoodSchema } from '../foods/schemas.ts';

const MAX_ITEM_COUNT = 20;

export const ScanRequestSchema = z.object({ id: IdSchema, timeZone: TimeZoneSchema });

export const PhotoConfirmationSchema = z
  .object({
    items: z
      .array(z.object({ foodId: IdSchema, grams: z.number().min(1).max(3000) }))
      .max(MAX_ITEM_COUNT),
  })
  .meta({ id: 'PhotoConfirmation' });

const PhotoCandidateSchema = z
  .object({
    /** The model's label, or `remembered_meal`. */
    label: z.string(),
    foodId: IdSchema,
    name: z.string(),
    /** An estimate from `portionSource`; the photo is not measured. */
    grams: z.number(),
    confidence: z.number().min(0).max(1),
    food: FoodSchema,
    /** An `item` is proposed as being on the plate; an `alternative` is not. */
    role: z.enum(['item', 'alternative']),
    portionSource: z.enum(['remembered', 'usual', 'typical']),
    /** Other recipes of the same dish that fit the member's diet. */
    variants: z.array(FoodSchema),
  })
  .meta({ id: 'PhotoCandidate' });

export const PhotoScanSchema = z
  .object({
    /** Five or more, best first, or none if the photo shows no food. */
    candidates: z.array(PhotoCandidateSchema),
    /** The items are a meal that the member confirmed for a similar photo. */
    isRemembered: z.boolean(),
    isUnsure: z.boolean(),
    /** The scans left today; null for a Premium member. */
    remainingScans: z.int().nullable(),
  })
  .meta({ id: 'PhotoScan' });

export type ScanRequest = z.infer<typeof ScanRequestSchema>;
export type ConfirmedItem = z.infer<typeof PhotoConfirmationSchema>['items'][number];
export type PhotoCandidate = z.infer<typeof PhotoCandidateSchema>;
export type PhotoScan = z.infer<typeof PhotoScanSchema>;
