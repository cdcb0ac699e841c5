import { z } from 'zod';

import { createTextSchema, InstantSchema } from '../../../http/fields.ts';

export const ChatMessageSchema = z
  .object({
    role: z.enum(['user', 'coach']),
    text: createTextSchema(1, 8000),
    createdAt: InstantSchema,
    actionProposal: z.null(),
    actionStatus: z.enum(['none', 'applied', 'dismissed']),
  })
  .meta({ id: 'ChatMessage' });
