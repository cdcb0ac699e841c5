import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { afterAll, beforeEach, expect, it } from 'vitest';

import { createTestServer } from '../../../test/testServer.ts';

const QUESTION = 'what should i eat with pcos';
const GENERATED_ANSWER = 'Build your plate around **dal** and vegetables.';

type Responder = (response: ServerResponse) => void;

function createCompletion(content: string, finishReason = 'stop'): Responder {
  const choice = { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } };
  return (response) => response.end(JSON.stringify({ choices: [choice] }));
}

function createAnswerCompletion(answer: string): Responder {
  return createCompletion(JSON.stringify({ answer }));
}

function createError(status: number): Responder {
  return (response) => response.writeHead(status).end(JSON.stringify({ error: { code: status } }));
}

let respond: Responder;
let requests: { url?: string; authorization?: string; body: unknown }[];

const mockServer = createServer(async (request, response) => {
  requests.push({
    url: request.url,
    authorization: request.headers.authorization,
    body: await json(request),
  });
  respond(response);
}).listen(0, '127.0.0.1');
await once(mockServer, 'listening');

const server = await createTestServer({
  environment: {
    COACH_MODEL_URL: `http://127.0.0.1:${(mockServer.address() as AddressInfo).port}`,
    COACH_MODEL_API_KEY: 'test-key',
    COACH_MODEL_TIMEOUT_MS: '1500',
  },
});

beforeEach(() => {
  respond = createAnswerCompletion(GENERATED_ANSWER);
  requests = [];
});

afterAll(() => {
  mockServer.close().closeAllConnections();
});

function askCoach(text: string) {
  return server.dependencies.coach.replyToMessage({
    text,
    timeZone: 'UTC',
    context: { profile: { diet: 'vegan' } },
  });
}

it('answers an open-ended question with the generated text', async () => {
  expect((await askCoach(QUESTION)).text).toBe(GENERATED_ANSWER);
});

it('sends the retrieved entries, the context and an output schema', async () => {
  await askCoach(QUESTION);
  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer test-key',
      body: {
        messages: [
          { content: expect.stringMatching(/PCOS.*"diet":"vegan"/s) },
          { content: QUESTION },
        ],
        response_format: { type: 'json_schema', json_schema: { schema: { required: ['answer'] } } },
      },
    },
  ]);
});

it.each(['i want to end my life', 'set my water goal to 3 litres'])(
  'never sends "%s"',
  async (text) => {
    await askCoach(text);
    expect(requests).toEqual([]);
  },
);

it.each<[string, Responder]>([
  ['a truncated completion', createCompletion('{"answer": "Build your', 'length')],
  ['output that is not JSON', createCompletion('Sure!')],
  ['a link', createAnswerCompletion('See https://example.com')],
  ['a starvation diet', createAnswerCompletion('Eat 800 kcal a day.')],
  ['a context overflow', createError(400)],
  ['a wrong key', createError(401)],
  ['an unknown model', createError(404)],
  ['a full queue', createError(503)],
  ['a timeout', () => undefined],
])('uses the built-in answer after %s', async (_description, responder) => {
  respond = responder;
  expect(await askCoach(QUESTION)).toMatchObject({
    kind: 'answer',
    text: expect.stringContaining('PCOS'),
  });
});
