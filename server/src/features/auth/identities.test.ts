import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';

import { type JWTPayload, jwtVerify } from 'jose';
import { beforeEach, describe, expect, test } from 'vitest';

import { dumpTables } from '../../../test/dumpTables.ts';
import { createMockServer } from '../../../test/mockServer.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { createTokenIssuer } from '../../../test/tokenIssuer.ts';
import { createAppleIdentityProvider } from './appleIdentity.ts';
import { createGoogleIdentityProvider } from './googleIdentity.ts';

const NONCE = 'a-random-nonce';
const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.ritu' },
  google: { iss: 'accounts.google.com', aud: 'android-client' },
};

const issuer = await createTokenIssuer();
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let revokedTokens: string[];
let isAppleDown: boolean;
let subject: string;
beforeEach(() => {
  revokedTokens = [];
  isAppleDown = false;
  subject = randomUUID();
});

const mock = await createMockServer();
mock.app.get('/auth/keys', (_request, response) => response.json(issuer.keySet));
mock.app.use(async (request, response, next) => {
  if (isAppleDown) return response.sendStatus(503);
  const expectedClaims = { issuer: 'TEAM', subject: 'app.ritu', audience: CLAIMS.apple.iss };
  await jwtVerify(request.body.client_secret, appleKeys.publicKey, expectedClaims);
  next();
});
mock.app.post('/auth/token', async (request, response) => {
  const sub = /^code-of-(.+)/.exec(request.body.code)?.[1];
  if (!sub) return response.status(400).json({ error: 'invalid_grant' });
  response.json({ id_token: await issuer.signToken({ sub }), refresh_token: `refresh-${sub}` });
});
mock.app.post('/auth/revoke', (request, response) => {
  revokedTokens.push(request.body.token);
  response.end();
});

const credentials = { bundleId: 'app.ritu', teamId: 'TEAM', keyId: 'KEY', ...appleKeys };
const server = await createTestServer({
  environment: { LOG_LEVEL: 'silent' },
  overrides: {
    identityProviders: {
      apple: createAppleIdentityProvider(credentials, mock.url),
      google: createGoogleIdentityProvider(
        ['ios-client', 'android-client'],
        `${mock.url}/auth/keys`,
      ),
    },
  },
});

async function signIn(provider: 'apple' | 'google', claims: JWTPayload = {}, fields = {}) {
  const nonce = hash('sha256', NONCE, 'hex');
  const identityToken = await issuer.signToken({
    ...CLAIMS[provider],
    sub: subject,
    nonce,
    ...claims,
  });
  return server.api.post('/auth/oauth').send({
    provider,
    identityToken,
    nonce: NONCE,
    authorizationCode: `code-of-${subject}`,
    ...fields,
  });
}

test('GET /auth/providers reports the configured providers', async () => {
  await server.api.get('/auth/providers').expect(200, { apple: true, google: true });
});

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  test('the subject identifies the member after her address changes', async () => {
    const first = await signIn(provider, { email: `${subject}@gmail.com`, email_verified: true });

    const second = await signIn(provider, { email: 'changed@gmail.com', email_verified: true });

    expect(second.status).toBe(200);
    expect(second.body.userId).toBe(first.body.userId);
  });

  test.each([
    ['audience', { aud: 'another.app' }],
    ['issuer', { iss: 'https://issuer.example' }],
    ['expiry', { exp: 1 }],
    ['nonce', { nonce: NONCE }],
  ])('refuses a token with the wrong %s', async (_name, claims) => {
    expect((await signIn(provider, claims)).body.code).toBe('invalid_identity_token');
  });
});

test('refuses a token signed with another key', async () => {
  const claims = { ...CLAIMS.google, sub: subject, nonce: hash('sha256', NONCE, 'hex') };
  const identityToken = await (await createTokenIssuer()).signToken(claims);

  expect((await signIn('google', {}, { identityToken })).body.code).toBe('invalid_identity_token');
});

test('concurrent first sign-ins create one account', async () => {
  const responses = await Promise.all([signIn('google'), signIn('google'), signIn('google')]);

  expect(responses.map(({ body }) => body.userId)).toEqual(Array(3).fill(responses[0].body.userId));
});

test.each([
  ['google', 'gmail.com', { email_verified: true }, true],
  ['google', 'example.com', { email_verified: true, hd: 'example.com' }, true],
  ['google', 'example.com', { email_verified: true }, false],
  ['google', 'gmail.com', { email_verified: false }, false],
  ['apple', 'icloud.com', { email_verified: 'true' }, true],
  ['apple', 'icloud.com', { email_verified: 'false' }, false],
] as const)(
  '%s at %s with %j joins the existing account: %s',
  async (provider, domain, claims, isJoined) => {
    const member = await server.createMember({ email: `${subject}@${domain}` });

    const { status, body } = await signIn(provider, { email: member.email, ...claims });

    expect(status).toBe(200);
    expect(body.userId === member.userId).toBe(isJoined);
  },
);

describe("Apple's authorization code", () => {
  test.each([undefined, 'expired', 'code-of-another-user'])(
    'refuses %s',
    async (authorizationCode) => {
      const { body } = await signIn('apple', {}, { authorizationCode });

      expect(body.code).toBe('invalid_identity_token');
    },
  );

  test('an outage during the exchange is a 503', async () => {
    isAppleDown = true;

    expect((await signIn('apple')).body).toMatchObject({
      status: 503,
      code: 'upstream_unavailable',
    });
  });

  test('the refresh token is stored encrypted', async () => {
    await signIn('apple');

    expect(JSON.stringify(await dumpTables(server.database))).not.toContain(`refresh-${subject}`);
  });

  test('deleting the account revokes the refresh token', async () => {
    const { body: session } = await signIn('apple');

    await server.createClient(session.token).delete('/account').expect(204);

    expect(revokedTokens).toEqual([`refresh-${subject}`]);
  });

  test('an outage does not block the deletion', async () => {
    const { body: session } = await signIn('apple');
    isAppleDown = true;

    await server.createClient(session.token).delete('/account').expect(204);
  });
});
