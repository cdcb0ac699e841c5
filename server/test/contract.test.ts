import { readFileSync } from 'node:fs';

import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import fc from 'fast-check';
import type { Response } from 'supertest';
import { describe, expect, test } from 'vitest';

import { resolveServerPath } from '../src/paths.ts';
import { createSchemaArbitrary, type JsonSchema } from './schemaArbitraries.ts';
import { createTestServer, type TestMember } from './testServer.ts';

type Content = Record<string, { schema: JsonSchema }>;

interface Operation {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  security: unknown[];
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<number, unknown>;
}

/** `CONTRACT_RUN_COUNT=2000 CONTRACT_SEED=7 npm test -- contract` searches further. */
const RUN_OPTIONS = {
  numRuns: Number(process.env.CONTRACT_RUN_COUNT ?? 25),
  seed: Number(process.env.CONTRACT_SEED ?? 1),
};

const { paths, components } = JSON.parse(readFileSync(resolveServerPath('openapi.json'), 'utf8'));
const operations: Operation[] = Object.keys(paths).flatMap((path) =>
  Object.keys(paths[path]).map((method) => ({ method, path, ...paths[path][method] })),
);
const ajv = addFormats(new Ajv2020({ strict: false })).addSchema({ paths, components }, 'openapi');

const server = await createTestServer({ overrides: { mailer: { send: async () => {} } } });

function createArbitrary(schema: JsonSchema) {
  return createSchemaArbitrary(schema, components.schemas);
}

function formatText(value: unknown) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

function createInputArbitrary({ parameters = [], requestBody }: Operation) {
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  return fc.record({
    values: fc.tuple(...parameters.map(({ schema }) => createArbitrary(schema).map(formatText))),
    body: bodySchema ? createArbitrary(bodySchema) : fc.constant(undefined),
  });
}

function sendRequest(member: TestMember, operation: Operation, values: string[], body: unknown) {
  let path = operation.path;
  const query = new URLSearchParams();
  operation.parameters?.forEach((parameter, index) => {
    if (parameter.in === 'query') {
      query.set(parameter.name, values[index]);
    } else {
      // An empty or dot segment would address another route.
      const segment = encodeURIComponent(values[index].replace(/^\.*$/, '_'));
      path = path.replace(`{${parameter.name}}`, segment);
    }
  });
  const request = member.api[operation.method](`${path}?${query}`);

  const formSchema = operation.requestBody?.content['multipart/form-data']?.schema;
  if (!formSchema) return request.type('json').send(JSON.stringify(body));
  for (const [name, { format }] of Object.entries(formSchema.properties!)) {
    const text = formatText(Object(body)[name] ?? '');
    if (format === 'binary') request.attach(name, Buffer.from(text), 'upload.jpg');
    else request.field(name, text);
  }
  return request;
}

function expectDocumentedResponse(
  { path, method, responses }: Operation,
  { status, type, body }: Response,
) {
  expect(status).toBeLessThan(500);
  expect(Object.keys(responses)).toContain(String(status));
  if (status === 204) return;
  const pointer = ['paths', path, method, 'responses', String(status), 'content', type, 'schema']
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
    .join('/');
  expect(ajv.validate(`openapi#/${pointer}`, body) ? [] : ajv.errors).toEqual([]);
}

test('only health, sign-in and store notifications are public', () => {
  const publicPaths = operations
    .filter(({ security }) => security.length === 0)
    .map(({ path }) => path);

  expect(
    publicPaths.filter((path) => !/^\/(health|auth\/|billing\/notifications\/)/.test(path)),
  ).toEqual([]);
});

describe.each(operations.filter(({ security }) => security.length > 0))(
  '$method $path',
  ({ method, path }) => {
    test.each([undefined, 'Bearer unknown'])(
      'answers 401 to Authorization: %s',
      async (authorization) => {
        const request = server.api[method](path.replaceAll(/\{\w+\}/g, 'value'));

        const { body } = await request.set(authorization ? { authorization } : {}).expect(401);

        expect(body.code).toBe('unauthorized');
      },
    );
  },
);

test.each(operations)(
  '$method $path gives arbitrary input a documented response',
  async (operation) => {
    const member = await server.createMember({ isPremium: true });
    const hasInput = operation.parameters?.length || operation.requestBody;

    await fc.assert(
      fc.asyncProperty(createInputArbitrary(operation), async ({ values, body }) => {
        expectDocumentedResponse(operation, await sendRequest(member, operation, values, body));
      }),
      { ...RUN_OPTIONS, ...(hasInput ? {} : { numRuns: 1 }) },
    );
  },
);

test.each(Object.entries<JsonSchema>(components.schemas.RecordDataByType.properties))(
  'arbitrary %s data is rejected, or stored exactly as acknowledged',
  async (type, schema) => {
    const member = await server.createMember();
    const date = components.schemas.DatedRecordType.enum.includes(type) ? '2026-06-12' : null;

    for (const [index, data] of fc.sample(createArbitrary(schema), RUN_OPTIONS).entries()) {
      const id =
        { profile: 'profile', habitCheck: `${Object(data).habitId}:${date}` }[type] ?? date ?? 'id';
      const record = { type, id, date, updatedAt: new Date(index).toISOString(), data };
      const { body } = await member.api
        .post('/records/batch')
        .send({ records: [record] })
        .expect(200);
      if (body.results[0].status === 'rejected') continue;
      await member.api.get(`/records/${type}/${id}`).expect(200, body.results[0].record);
    }
  },
);
