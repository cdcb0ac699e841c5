import { request } from '@playwright/test';

import { APP_PORT } from './environment';

/** Requests the bundle once, so that its first build does not count against a test's timeout. */
export default async function buildBundle() {
  const client = await request.newContext({
    baseURL: `http://localhost:${APP_PORT}`,
    timeout: 600_000,
  });
  const html = await (await client.get('/')).text();
  const response = await client.get(
    /<script src="([^"]+)"/.exec(html)![1].replaceAll('&amp;', '&'),
  );
  if (!response.ok()) throw new Error(`Bundling failed: ${(await response.text()).slice(0, 2000)}`);
  await client.dispose();
}
