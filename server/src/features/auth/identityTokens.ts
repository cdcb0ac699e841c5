import { hash } from 'node:crypto';

import { createRemoteJWKSet, customFetch, errors, type JWTPayload, jwtVerify } from 'jose';

import { Problem } from '../../http/problem.ts';
import { fetchUpstream } from '../../http/upstream.ts';

const CLOCK_TOLERANCE_SECONDS = 60;

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

interface TokenRules {
  keysUrl: string;
  issuer: string | string[];
  audience: string | string[];
}

type IdentityClaims = JWTPayload & { sub: string };

export function createInvalidTokenProblem(detail: string): Problem {
  return new Problem(400, 'invalid_identity_token', detail);
}

/** Returns a function that resolves to an OpenID token's claims, or to null if it is invalid. */
export function createTokenVerifier({
  keysUrl,
  issuer,
  audience,
}: TokenRules): (token: string) => Promise<IdentityClaims | null> {
  const keys = createRemoteJWKSet(new URL(keysUrl), { [customFetch]: fetchUpstream });
  return async (token) => {
    try {
      const { payload } = await jwtVerify<IdentityClaims>(token, keys, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}

/**
 * Requires valid claims that carry the SHA-256 of `nonce`. Only the phone that began the sign-in
 * knows `nonce` itself, so a leaked token is of no use.
 */
export function requireNonce(claims: IdentityClaims | null, nonce: string): IdentityClaims {
  if (!claims) throw createInvalidTokenProblem('identityToken is invalid or expired.');
  if (claims.nonce !== hash('sha256', nonce, 'hex')) {
    throw createInvalidTokenProblem('identityToken does not carry the SHA-256 of nonce.');
  }
  return claims;
}

/** Apple may send `email_verified` as a string. */
export function getVerifiedEmail({ email, email_verified: isVerified }: JWTPayload): string | null {
  return typeof email === 'string' && String(isVerified) === 'true' ? email.toLowerCase() : null;
}
