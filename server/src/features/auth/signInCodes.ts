import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import {
  createRateLimit,
  deleteRateLimitCounters,
  getClientNetwork,
} from '../../http/rateLimit.ts';
import type { Mail, Mailer } from '../../mailer.ts';
import { hashWithSecret } from './hashing.ts';
import { signInCodes } from './tables.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const HOUR_SECONDS = 3600;

const SENDS_PER_EMAIL = { name: 'sendsPerEmail', maxCount: 5, windowSeconds: HOUR_SECONDS };
const ATTEMPTS_PER_EMAIL = { name: 'attemptsPerEmail', maxCount: 15, windowSeconds: HOUR_SECONDS };
// Mobile carriers put many members behind one IP address, so these limits are higher.
const SENDS_PER_IP = { name: 'sendsPerIp', maxCount: 60, windowSeconds: HOUR_SECONDS };
const ATTEMPTS_PER_IP = { name: 'attemptsPerIp', maxCount: 180, windowSeconds: HOUR_SECONDS };

export interface SignInCodes {
  /** Mails a new code to `email`; any earlier code becomes invalid. */
  send: (email: string, ipAddress: string) => Promise<void>;
  /** Consumes the code, or throws a problem. */
  verify: (email: string, code: string, ipAddress: string) => Promise<void>;
}

type SignInCodeDependencies = Pick<
  Dependencies,
  'config' | 'database' | 'getNow' | 'logger' | 'pool'
> & { mailer: Mailer };

export function createInvalidCodeProblem(): Problem {
  return new Problem(400, 'invalid_code', 'code does not match the code that was sent.');
}

function createExpiredCodeProblem(): Problem {
  return new Problem(400, 'code_expired', 'code is expired, used or out of attempts.');
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Ritu code`,
    text:
      `Enter ${code} in Ritu to sign in. The code works for ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
      "If you didn't ask for it, you can ignore this e-mail.\n",
  };
}

/** Counts one attempt and returns the code's hash, or undefined if no code is usable. */
async function countAttempt(
  database: Database,
  emailHash: string,
  now: Date,
): Promise<string | undefined> {
  const [row] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  return row?.codeHash;
}

export function createSignInCodes(dependencies: SignInCodeDependencies): SignInCodes {
  const { config, database, getNow, logger, mailer, pool } = dependencies;
  const hashValue = (value: string): string => hashWithSecret(config.SERVER_SECRET, value);
  const limitSendsPerEmail = createRateLimit(pool, SENDS_PER_EMAIL);
  const limitSendsPerIp = createRateLimit(pool, SENDS_PER_IP);
  const limitAttemptsPerEmail = createRateLimit(pool, ATTEMPTS_PER_EMAIL);
  const limitAttemptsPerIp = createRateLimit(pool, ATTEMPTS_PER_IP);

  return {
    async send(email, ipAddress) {
      const emailHash = hashValue(email);
      await limitSendsPerIp(hashValue(getClientNetwork(ipAddress)));
      await limitSendsPerEmail(emailHash);

      const code = String(randomInt(1_000_000)).padStart(6, '0');
      const row = {
        emailHash,
        codeHash: hashValue(`${email}:${code}`),
        attemptCount: 0,
        expiresAt: addMinutes(getNow(), CODE_LIFETIME_MINUTES),
      };
      await database
        .insert(signInCodes)
        .values(row)
        .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
      await mailer.send(createCodeMail(email, code)).catch((error: unknown) => {
        logger.error({ error }, 'sending a sign-in code failed');
        throw new Problem(503, 'mail_unavailable', 'The mail server did not accept the message.');
      });
    },

    async verify(email, code, ipAddress) {
      const emailHash = hashValue(email);
      await limitAttemptsPerIp(hashValue(getClientNetwork(ipAddress)));
      await limitAttemptsPerEmail(emailHash);

      const codeHash = await countAttempt(database, emailHash, getNow());
      if (!codeHash) throw createExpiredCodeProblem();
      if (codeHash !== hashValue(`${email}:${code}`)) throw createInvalidCodeProblem();
      // Of concurrent requests with the correct code, only one deletes the row.
      const { rowCount } = await database
        .delete(signInCodes)
        .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
      if (rowCount === 0) throw createExpiredCodeProblem();
    },
  };
}

/** Deletes the pending code and the rate-limit counters of `email`. */
export async function deleteSignInState(
  database: Database,
  secret: string,
  email: string,
): Promise<void> {
  const emailHash = hashWithSecret(secret, email);
  await database.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  await deleteRateLimitCounters(database, [SENDS_PER_EMAIL, ATTEMPTS_PER_EMAIL], emailHash);
}
