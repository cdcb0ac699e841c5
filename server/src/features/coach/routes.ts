import { defineRoute } from '../../http/route.ts';
import { CoachRequestSchema, CoachResponseSchema } from './schemas.ts';
import { sendMessage } from './service.ts';

export const coachRoutes = [
  defineRoute({
    operationId: 'sendCoachMessage',
    summary: 'Send a message to the coach',
    method: 'post',
    path: '/coach/messages',
    access: 'member',
    body: CoachRequestSchema,
    response: CoachResponseSchema,
    problems: [402],
    handle: ({ body, userId }, dependencies) => sendMessage(dependencies, userId, body),
  }),
];
