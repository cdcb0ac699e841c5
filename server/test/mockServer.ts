import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { afterAll } from 'vitest';

/** Starts an Express app on loopback, to which a test adds an external service's routes. */
export async function createMockServer() {
  const app = express().use(express.urlencoded());
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  afterAll(() => void httpServer.close());
  return { app, url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}` };
}
