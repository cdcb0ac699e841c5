import type { IdentityProvider } from './identities.ts';
import {
  createTokenVerifier,
  getVerifiedEmail,
  GOOGLE_ISSUERS,
  GOOGLE_KEYS_URL,
  requireNonce,
} from './identityTokens.ts';

export function createGoogleIdentityProvider(
  clientIds: string[],
  keysUrl = GOOGLE_KEYS_URL,
): IdentityProvider {
  const verifyToken = createTokenVerifier({ keysUrl, issuer: GOOGLE_ISSUERS, audience: clientIds });
  return {
    async verify({ identityToken, nonce }) {
      const claims = requireNonce(await verifyToken(identityToken), nonce);
      const email = getVerifiedEmail(claims);
      // Google hosts Gmail and Workspace (`hd`) mailboxes. Any other may have changed owner.
      const isAuthoritative = email?.endsWith('@gmail.com') || Boolean(claims.hd);
      return { subject: claims.sub, email: isAuthoritative ? email : null };
    },
  };
}
