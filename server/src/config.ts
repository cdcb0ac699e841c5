import { createPrivateKey } from 'node:crypto';

import { omitBy } from 'es-toolkit';
import { z } from 'zod';

import { validateInput } from './validation.ts';

/** A PEM private key, whose line breaks may be written as `\n`. */
const PrivateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be a PEM private key');
    return z.NEVER;
  }
});

function createUrlSchema(protocols: string[]): z.ZodString {
  return z.string().check(
    z.url({
      protocol: new RegExp(`^(${protocols.join('|')})$`),
      message: `must be a URL with the scheme ${protocols.join(' or ')}`,
    }),
  );
}

const ConfigSchema = z.object({
  DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Keys the hashes of sign-in codes and rate-limit keys, and encrypts Apple refresh tokens. */
  SERVER_SECRET: z.string().min(32),
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: createUrlSchema(['smtp', 'smtps']),
  MAIL_FROM: z.string().min(3),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  MAX_RECORDS_PER_MEMBER: z.coerce.number().int().min(1).default(1_000_000),
  APPLE_BUNDLE_ID: z.string().min(1).optional(),
  APPLE_TEAM_ID: z.string().min(1).optional(),
  APPLE_KEY_ID: z.string().min(1).optional(),
  APPLE_PRIVATE_KEY: PrivateKeySchema.optional(),
  GOOGLE_CLIENT_IDS: z
    .string()
    .min(1)
    .transform((list) => list.split(/[\s,]+/))
    .optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1).optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: PrivateKeySchema.optional(),
  GOOGLE_PLAY_NOTIFICATION_AUDIENCE: z.string().min(1).optional(),
  ALLOW_SANDBOX_PURCHASES: z.stringbool().default(false),
  /** The operator's own llama.cpp or Ollama server, which receives members' health data. */
  COACH_MODEL_URL: createUrlSchema(['http', 'https']).optional(),
  COACH_MODEL_NAME: z.string().min(1).default('default'),
  COACH_MODEL_API_KEY: z.string().min(1).optional(),
  COACH_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(8000),
});

export type Config = z.output<typeof ConfigSchema>;

/** The variables of a group are set together or not at all. */
const VARIABLE_GROUPS: (keyof Config)[][] = [
  ['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  [
    'GOOGLE_PLAY_PACKAGE_NAME',
    'GOOGLE_PLAY_CLIENT_EMAIL',
    'GOOGLE_PLAY_PRIVATE_KEY',
    'GOOGLE_PLAY_NOTIFICATION_AUDIENCE',
  ],
];

function checkVariableGroups(config: Config, context: z.RefinementCtx): void {
  for (const group of VARIABLE_GROUPS) {
    const presentName = group.find((name) => config[name] !== undefined);
    if (!presentName) continue;
    for (const name of group.filter((name) => config[name] === undefined)) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `is required with ${presentName}`,
      });
    }
  }
}

/** An empty variable counts as unset. The error names each invalid variable, but never its value. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = validateInput(
    schema,
    omitBy(environment, (value) => value === ''),
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(ConfigSchema.superRefine(checkVariableGroups), environment);
}

/** Validates only `DATABASE_URL`, for commands that need no other variable. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(ConfigSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
