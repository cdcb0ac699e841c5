import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import express from 'express';
import supertest from 'supertest';
import { beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import { createLogger } from '../logger.ts';
import { createErrorHandler } from './errorHandler.ts';
import { Problem } from './problem.ts';
import { createRequestLog } from './requestLog.ts';
import { defineRoute } from './route.ts';
import { createRouter } from './router.ts';

const MAX_BODY_BYTES = 2_000_000;

const common = { operationId: 'test', summary: 'Test', method: 'post', access: 'public' } as const;
const routes = [
  defineRoute({
    ...common,
    path: '/echo/{id}',
    body: z.unknown(),
    maxBodyBytes: MAX_BODY_BYTES,
    response: z.unknown(),
    handle: async ({ body }) => body,
  }),
  defineRoute({
    ...common,
    path: '/named',
    body: z.object({ name: z.string() }),
    response: null,
    handle: async () => {},
  }),
  defineRoute({
    ...common,
    path: '/unavailable',
    response: null,
    handle: () => Promise.reject(new Problem(503, 'mail_unavailable', 'The mail server is down.')),
  }),
  defineRoute({
    ...common,
    path: '/upload',
    upload: { field: 'photo', maxBytes: 10 },
    body: z.object({ id: z.string() }),
    response: z.unknown(),
    handle: async ({ body, file }) => ({ id: body.id, text: file.toString() }),
  }),
  defineRoute({
    ...common,
    method: 'get',
    path: '/catalogue',
    response: z.unknown(),
    getEtag: async () => 'v1',
    handle: async () => [],
  }),
  defineRoute({
    ...common,
    path: '/failure',
    response: null,
    handle: () => Promise.reject(new Error('heavy flow\n    at night')),
  }),
  defineRoute({
    ...common,
    path: '/partial',
    response: { contentType: 'text/plain', schema: z.string() },
    async handle({ response }) {
      response.write('first page');
      throw new Error('second page failed');
    },
  }),
  defineRoute({
    ...common,
    path: '/endless',
    response: { contentType: 'text/plain', schema: z.string() },
    handle: ({ response }) => pipeline(new PassThrough(), response),
  }),
];

let logOutput: string;
beforeEach(() => {
  logOutput = '';
});

const logger = createLogger('info', { write: (line) => (logOutput += line) });
const api = supertest(
  express()
    .use(createRequestLog(logger))
    .use(createRouter(routes, {} as Dependencies, async () => 'userId'))
    .use(createErrorHandler(logger)),
);

describe('request bodies', () => {
  test.each([
    ['malformed JSON', '{"a":', 400, 'invalid_request'],
    ['a body over maxBodyBytes', `["${'a'.repeat(MAX_BODY_BYTES)}"]`, 413, 'body_too_large'],
    ['over 500,000 arrays', JSON.stringify(Array(500_000).fill([])), 413, 'body_too_large'],
    ['33 levels of nesting', '['.repeat(33) + ']'.repeat(33), 400, 'body_too_deep'],
    ['100,000 levels of nesting', '['.repeat(1e5) + ']'.repeat(1e5), 400, 'body_too_deep'],
  ])('refuses %s with problem details', async (_name, text, status, code) => {
    const response = await api.post('/echo/1').type('json').send(text);

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ status, code });
  });

  test('a body is limited to 256 KiB by default', async () => {
    await api
      .post('/named')
      .send({ name: 'a'.repeat(256 * 1024) })
      .expect(413);
  });

  test('brackets and quotes inside a string are not nesting', async () => {
    const body = ['\\', `"${'['.repeat(40)}`];

    await api.post('/echo/1').send(body).expect(200, body);
  });

  test.each(['text/plain', 'application/json; charset=utf-16'])(
    'names the required Content-Type when it is %s',
    async (contentType) => {
      const { body } = await api.post('/echo/1').type(contentType).send('{}').expect(400);

      expect(body.detail).toContain('Content-Type: application/json');
    },
  );

  test('says that a missing field is required', async () => {
    const { body } = await api.post('/named').send({});

    expect(body.errors).toEqual([{ field: 'name', message: 'is required' }]);
  });

  test('refuses a path with invalid percent-encoding', async () => {
    await api.post('/echo/%E0').send({}).expect(400);
  });
});

describe('uploads', () => {
  test('the handler gets the file and the fields', async () => {
    await api
      .post('/upload')
      .field('id', 'a')
      .attach('photo', Buffer.from('jpeg'), 'a.jpg')
      .expect(200, { id: 'a', text: 'jpeg' });
  });

  test('refuses a file over maxBytes', async () => {
    await api
      .post('/upload')
      .field('id', 'a')
      .attach('photo', Buffer.alloc(11), 'a.jpg')
      .expect(413);
  });

  test('names a missing file', async () => {
    const { body } = await api.post('/upload').field('id', 'a').expect(400);

    expect(body.errors[0].field).toBe('photo');
  });

  test('refuses a truncated form', async () => {
    await api.post('/upload').type('multipart/form-data; boundary=x').send('--x\r\n').expect(400);
  });
});

test.each([
  ['W/"v1"', 304],
  ['W/"v0"', 200],
])('If-None-Match: %s gets %i', async (etag, status) => {
  await api.get('/catalogue').set('If-None-Match', etag).expect(status).expect('ETag', 'W/"v1"');
});

test('a failure in the middle of a stream aborts the response', async () => {
  await expect(api.post('/partial')).rejects.toThrow(/aborted|hang up/);
});

test('a client that cancels a download is not logged as a failure', async () => {
  await expect(api.post('/endless').timeout(500)).rejects.toThrow('Timeout');

  await expect.poll(() => logOutput).toContain('request aborted');
  expect(logOutput).not.toContain('request failed');
});

test("the log gives a 5xx problem's detail", async () => {
  await api.post('/unavailable').expect(503);

  expect(logOutput).toContain('The mail server is down.');
});

describe('privacy', () => {
  test('the request log holds no id, query, token or body', async () => {
    await api
      .post('/echo/private?query=private')
      .auth('private', { type: 'bearer' })
      .send(['private']);

    expect(logOutput).toContain('"route":"/echo/:id"');
    expect(logOutput).not.toContain('private');
  });

  test("an unexpected error's message reaches neither the log nor the client", async () => {
    const { text } = await api.post('/failure').expect(500);

    expect(logOutput).toContain('router.test.ts');
    expect(logOutput + text).not.toMatch(/heavy flow|night/);
  });
});
