import { createHmac, hash } from 'node:crypto';

/** For a random token, which has too much entropy to be found from its hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For a guessable value, such as a six-digit code or an address. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
