import { z } from 'zod';

import { createTextSchema, IdSchema, TimeZoneSchema } from '../../http/fields.ts';
import { ReplyKindSchema } from '../records/types/coach.ts';
import { CoachContextSchema } from './contextSchema.ts';
import { ActionProposalSchema } from './proposalSchema.ts';

export const MAX_MESSAGE_LENGTH = 2000;

export const CoachRequestSchema = z
  .object({
    id: IdSchema,
    text: createTextSchema(1, MAX_MESSAGE_LENGTH),
    timeZone: TimeZoneSchema,
    context: CoachContextSchema.optional(),
  })
  .meta({ id: 'CoachRequest' });

const CoachReplySchema = z
  .object({
    kind: ReplyKindSchema,
    text: z.string().meta({ description: 'Plain text. `**bold**` is the only markup.' }),
    actionProposal: z.union([ActionProposalSchema, z.null()]),
  })
  .meta({ id: 'CoachReply' });

export const CoachResponseSchema = z
  .object({
    reply: CoachReplySchema,
    remainingCount: z.int().nullable().meta({ description: 'Null means unlimited.' }),
  })
  .meta({ id: 'CoachResponse' });

export type CoachRequest = z.output<typeof CoachRequestSchema>;
export type CoachReply = z.output<typeof CoachReplySchema>;
export type CoachResponse = z.output<typeof CoachResponseSchema>;
