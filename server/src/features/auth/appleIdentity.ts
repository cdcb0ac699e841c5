import type { KeyObject } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { fetchUpstream } from '../../http/upstream.ts';
import type { IdentityProvider } from './identities.ts';
import {
  createInvalidTokenProblem,
  createTokenVerifier,
  getVerifiedEmail,
  requireNonce,
} from './identityTokens.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';

const TokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });

interface AppleCredentials {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

function createClientSecret({
  bundleId,
  teamId,
  keyId,
  privateKey,
}: AppleCredentials): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(bundleId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

export function createAppleIdentityProvider(
  credentials: AppleCredentials,
  baseUrl = APPLE_ISSUER,
): IdentityProvider {
  const verifyToken = createTokenVerifier({
    keysUrl: `${baseUrl}/auth/keys`,
    issuer: APPLE_ISSUER,
    audience: credentials.bundleId,
  });

  async function createForm(fields: Record<string, string>): Promise<RequestInit> {
    const client = {
      client_id: credentials.bundleId,
      client_secret: await createClientSecret(credentials),
    };
    return { method: 'POST', body: new URLSearchParams({ ...client, ...fields }) };
  }

  /** Returns the refresh token of `subject`. */
  async function exchangeCode(code: string, subject: string): Promise<string> {
    const form = await createForm({ grant_type: 'authorization_code', code });
    const response = await fetchUpstream(`${baseUrl}/auth/token`, form, [400]);
    if (!response.ok) throw createInvalidTokenProblem('Apple refused authorizationCode.');
    const tokens = TokenResponseSchema.parse(await response.json());
    if (decodeJwt(tokens.id_token).sub !== subject) {
      throw createInvalidTokenProblem('authorizationCode and identityToken name different users.');
    }
    return tokens.refresh_token;
  }

  return {
    async verify({ identityToken, nonce, authorizationCode }) {
      const claims = requireNonce(await verifyToken(identityToken), nonce);
      if (!authorizationCode) throw createInvalidTokenProblem('authorizationCode is required.');
      const refreshToken = await exchangeCode(authorizationCode, claims.sub);
      return { subject: claims.sub, email: getVerifiedEmail(claims), refreshToken };
    },

    async revoke(refreshToken) {
      const form = await createForm({ token: refreshToken, token_type_hint: 'refresh_token' });
      await fetchUpstream(`${baseUrl}/auth/revoke`, form);
    },
  };
}
