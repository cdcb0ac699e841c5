import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.ts';
import { loadConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { applySeeds } from '../src/db/seed.ts';
import { SEEDS } from '../src/db/seeds.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startServer } from '../src/server.ts';
import { consoleMailer } from './consoleMailer.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { DEVELOPMENT_ENVIRONMENT } from './environment.ts';
import { createFakeStore, fakeIdentityProvider } from './fakeVerifiers.ts';
import { createTestLogins } from './testLogins.ts';

const config = loadConfig(DEVELOPMENT_ENVIRONMENT);

await createDatabaseIfMissing(config.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot use PostgreSQL at ${new URL(config.DATABASE_URL).host} (${error.message || error.code}). ` +
      'Start it, or set DATABASE_URL=postgres://user:password@host:5432/ritu.',
  );
  process.exit(1);
});
await migrateDatabase(config.DATABASE_URL);

const dependencies = createDependencies(config, {
  mailer: process.env.SMTP_URL ? undefined : consoleMailer,
  identityProviders: { apple: fakeIdentityProvider, google: fakeIdentityProvider },
  stores: { app_store: createFakeStore('app_store'), google_play: createFakeStore('google_play') },
});
await applySeeds(dependencies.database, SEEDS);

const app = express()
  .disable('x-powered-by')
  // The browser preview has another origin than the API.
  .use(cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: 600 }))
  .use(createApp({ ...dependencies, signInCodes: createTestLogins(dependencies) }));
await startServer(app, dependencies);
console.log(
  `Ritu server at http://localhost:${config.PORT}. Test logins: *@ritu.test, code 000000.`,
);
