import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { getTokenHash } from './authenticator.ts';
import { signInWithIdentity } from './identities.ts';
import { EmailSchema, OAuthRequestSchema, SessionSchema, SignInCodeSchema } from './schemas.ts';
import { createSession, deleteSession } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'sendSignInCode',
    summary: 'Mail a six-digit sign-in code',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: z.object({ email: EmailSchema }),
    response: null,
    problems: [429, 503],
    handle: ({ body, request }, { signInCodes }) => signInCodes.send(body.email, request.ip ?? ''),
  }),

  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session, creating the account if it is new',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: z.object({ email: EmailSchema, code: SignInCodeSchema }),
    response: SessionSchema,
    problems: [429],
    async handle({ body, request }, { database, getNow, signInCodes }) {
      await signInCodes.verify(body.email, body.code, request.ip ?? '');
      return createSession(database, await findOrCreateUser(database, body.email), getNow());
    },
  }),

  defineRoute({
    operationId: 'getIdentityProviders',
    summary: 'Say which identity providers are configured',
    method: 'get',
    path: '/auth/providers',
    access: 'public',
    response: z.object({ apple: z.boolean(), google: z.boolean() }),
    handle: async (_input, { identityProviders }) => ({
      apple: Boolean(identityProviders.apple),
      google: Boolean(identityProviders.google),
    }),
  }),

  defineRoute({
    operationId: 'signInWithIdentity',
    summary: 'Exchange an Apple or Google identity token for a session',
    method: 'post',
    path: '/auth/oauth',
    access: 'public',
    body: OAuthRequestSchema,
    response: SessionSchema,
    problems: [503],
    async handle({ body }, dependencies) {
      const userId = await signInWithIdentity(dependencies, body);
      return createSession(dependencies.database, userId, dependencies.getNow());
    },
  }),

  defineRoute({
    operationId: 'signOut',
    summary: 'End the current session',
    method: 'post',
    path: '/auth/sign-out',
    access: 'member',
    response: null,
    handle: ({ request }, { database }) => deleteSession(database, getTokenHash(request)),
  }),
];
