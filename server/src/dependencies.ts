import type pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config.ts';
import { createDatabase, createPool, type Database } from './db/connection.ts';
import type { IdentityProviders } from './features/auth/identities.ts';
import { createIdentityProviders } from './features/auth/identityProviders.ts';
import { createSignInCodes, type SignInCodes } from './features/auth/signInCodes.ts';
import type { Stores } from './features/billing/purchases.ts';
import { createStores } from './features/billing/stores.ts';
import { type Coach, createCoach } from './features/coach/coach.ts';
import { createRecordWriter, type RecordWriter } from './features/records/writer.ts';
import {
  createPhotoRecognizer,
  type RecognizePhoto,
} from './features/photos/recognition/recognizer.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer, type Mailer } from './mailer.ts';

/** Everything stateful or external that a route handler uses. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  database: Database;
  getNow: () => Date;
  signInCodes: SignInCodes;
  identityProviders: IdentityProviders;
  stores: Stores;
  coach: Coach;
  recognizePhoto: RecognizePhoto;
  recordWriter: RecordWriter;
}

export type DependencyOverrides = Partial<Dependencies> & { mailer?: Mailer };

/** Builds the real dependencies. The dev entry and tests pass their stand-ins as `overrides`. */
export function createDependencies(
  config: Config,
  overrides: DependencyOverrides = {},
): Dependencies {
  const {
    logger = createLogger(config.LOG_LEVEL),
    getNow = (): Date => new Date(),
    mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  } = overrides;
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const database = createDatabase(pool);
  return {
    config,
    logger,
    pool,
    database,
    getNow,
    signInCodes: createSignInCodes({ config, pool, database, getNow, logger, mailer }),
    identityProviders: createIdentityProviders(config),
    stores: createStores(config, getNow),
    recordWriter: createRecordWriter({ config, database, pool }),
    recognizePhoto: createPhotoRecognizer(logger),
    coach: createCoach({ config, database, pool, logger, getNow }),
    ...overrides,
  };
}
