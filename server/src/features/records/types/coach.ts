import { z } from 'zod';

import { createTextSchema, InstantSchema } from '../../../http/fields.ts';
import { ActionProposalSchema } from '../../coach/proposalSchema.ts';

export const ReplyKindSchema = z
  .enum(['answer', 'safety', 'clarification', 'out_of_scope'])
  .meta({ id: 'CoachReplyKind' });

export const ChatMessageSchema = z
  .object({
    role: z.enum(['user', 'coach']),
    text: createTextSchema(1, 8000),
    createdAt: InstantSchema,
    actionProposal: z.union([ActionProposalSchema, z.null()]),
    actionStatus: z.enum(['none', 'applied', 'dismissed']),
    /** The kind of a coach's reply; absent on the member's messages. */
    kind: ReplyKindSchema.optional(),
  })
  .meta({ id: 'ChatMessage' });
