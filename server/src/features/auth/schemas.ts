import { z } from 'zod';

export const EmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const SignInCodeSchema = z.string().regex(/^\d{6}$/, 'must be six digits');

export const OAuthRequestSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().min(1).max(8192),
  nonce: z
    .string()
    .min(1)
    .max(256)
    .meta({ description: 'The provider was given its SHA-256, in hex.' }),
  authorizationCode: z.string().max(1024).optional().meta({ description: 'Required for Apple.' }),
});

export const SessionSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'Session' });

export type OAuthRequest = z.output<typeof OAuthRequestSchema>;
export type Session = z.output<typeof SessionSchema>;
