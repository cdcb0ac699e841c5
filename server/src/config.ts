import { z } from 'zod';

const ConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Keys the hashes of sign-in codes and rate-limit keys, and encrypts Apple refresh tokens. */
  SERVER_SECRET: z.string().min(32),
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  MAX_RECORDS_PER_MEMBER: z.coerce.number().int().min(1).default(1_000_000),
});

export type Config = z.output<typeof ConfigSchema>;

/** Validates environment variables. The error names each invalid variable, but never its value. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const result = ConfigSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Validates only `DATABASE_URL`, for commands that need no other variable. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return z.object({ DATABASE_URL: ConfigSchema.shape.DATABASE_URL }).parse(environment)
    .DATABASE_URL;
}
