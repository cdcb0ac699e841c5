import { expect, test } from 'vitest';

import { loadConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://ritu@127.0.0.1/ritu',
  SERVER_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_FROM: 'hello@ritu.example',
};

test.each(Object.keys(ENVIRONMENT))('requires %s', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test('an empty variable takes its default', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

test('refuses a short SERVER_SECRET', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, SERVER_SECRET: 'short' })).toThrow('SERVER_SECRET');
});

test("names what is missing from a provider's variables", () => {
  expect(() => loadConfig({ ...ENVIRONMENT, APPLE_TEAM_ID: 'TEAM' })).toThrow('APPLE_PRIVATE_KEY');
});

test('refuses a private key that is not PEM', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, APPLE_PRIVATE_KEY: 'key' })).toThrow('PEM');
});

test('trusts no proxy and no sandbox purchase by default', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({
    TRUSTED_PROXY_COUNT: 0,
    ALLOW_SANDBOX_PURCHASES: false,
  });
});
