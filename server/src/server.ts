import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { deleteExpiredRows } from './db/expiry.ts';
import type { Dependencies } from './dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const EXPIRY_INTERVAL_MS = 60 * 60 * 1000;

/** Longer than the 60 s after which common load balancers close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Serves `app` until SIGINT or SIGTERM, then finishes the requests in progress. */
export async function startServer(app: RequestListener, dependencies: Dependencies): Promise<void> {
  const { coach, config, database, getNow, logger, pool } = dependencies;
  // Loading the model blocks the event loop for seconds, so it precedes the first request.
  await coach.warmUp();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.PORT), 'listening');

  function runExpiry(): void {
    deleteExpiredRows(database, getNow()).catch((error: unknown) => {
      logger.error({ error }, 'deleting expired rows failed');
    });
  }
  runExpiry();
  const expiryTimer = setInterval(runExpiry, EXPIRY_INTERVAL_MS);

  function stopServer(): void {
    if (!server.listening) return;
    logger.info('server stopping');
    clearInterval(expiryTimer);
    server.keepAliveTimeout = 1;
    server.close(() => void pool.end());
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
  logger.info({ port: (server.address() as AddressInfo).port }, 'server listening');
}
