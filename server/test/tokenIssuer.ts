import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';

/** An OpenID issuer with a generated key. */
export async function createTokenIssuer() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return {
    keySet: { keys: [{ ...(await exportJWK(publicKey)), kid: 'test' }] },
    signToken: (claims: JWTPayload) =>
      new SignJWT({ exp: Math.floor(Date.now() / 1000) + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'test' })
        .sign(privateKey),
  };
}
