import { z } from 'zod';

import { InstantSchema } from '../../http/fields.ts';
import { WireRecordSchema } from '../records/schemas.ts';

const RemainingCountSchema = z.int().nullable().meta({ description: 'Null means unlimited.' });

export const AccountSchema = z
  .object({
    userId: z.uuid(),
    email: z.string().nullable(),
    premiumUntil: InstantSchema.nullable().meta({ description: 'Null unless Premium is active.' }),
    coachMessagesRemaining: RemainingCountSchema,
    photoScansRemaining: RemainingCountSchema,
  })
  .meta({ id: 'Account' });

export const ExportSchema = z
  .looseObject({
    format: z.literal('ritu-export'),
    version: z.literal(1),
    exportedAt: InstantSchema,
    account: AccountSchema,
    records: z.array(WireRecordSchema),
  })
  .meta({ id: 'Export' });

export type Account = z.output<typeof AccountSchema>;
