import { z } from 'zod';

export const EmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const SignInCodeSchema = z.string().regex(/^\d{6}$/);

export const SessionSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'Session' });

export type Session = z.output<typeof SessionSchema>;
