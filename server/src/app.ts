import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { createAuthenticator } from './features/auth/authenticator.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { Problem } from './http/problem.ts';
import { createRequestLog } from './http/requestLog.ts';
import { createRouter } from './http/router.ts';
import { resolveServerPath } from './paths.ts';
import { ROUTES } from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLog(dependencies.logger));
  // Media is public, and every other route needs a bearer token that no browser adds by itself.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use(createRouter(ROUTES, dependencies, createAuthenticator(dependencies)));
  // Each media file's name contains a hash of its content.
  app.use(
    '/media',
    express.static(resolveServerPath('media'), { maxAge: '1y', immutable: true, redirect: false }),
  );
  app.use(() => {
    throw new Problem(404, 'not_found', 'No route matches the method and path.');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
