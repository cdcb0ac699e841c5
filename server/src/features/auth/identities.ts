import { createHmac } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';
import { CompactEncrypt, compactDecrypt } from 'jose';

import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import type { OAuthRequest } from './schemas.ts';
import { identities } from './tables.ts';
import { findOrCreateUser } from './users.ts';

interface VerifiedIdentity {
  subject: string;
  /** Null unless the provider is authoritative for the address. */
  email: string | null;
  refreshToken?: string;
}

export interface IdentityProvider {
  /** Throws a problem unless the provider issued the request's token to this app. */
  verify: (request: OAuthRequest) => Promise<VerifiedIdentity>;
  revoke?: (refreshToken: string) => Promise<void>;
}

export type IdentityProviders = Partial<Record<OAuthRequest['provider'], IdentityProvider>>;

function deriveEncryptionKey(secret: string): Buffer {
  return createHmac('sha256', secret).update('refresh token encryption').digest();
}

function encryptToken(token: string, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(secret));
}

async function decryptToken(encryptedToken: string, secret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, deriveEncryptionKey(secret));
  return Buffer.from(plaintext).toString();
}

/** Verifies the request and returns its member's id, joining or creating an account if needed. */
export async function signInWithIdentity(
  { config, database, identityProviders }: Dependencies,
  request: OAuthRequest,
): Promise<string> {
  const { provider } = request;
  const identityProvider = identityProviders[provider];
  if (!identityProvider) {
    throw new Problem(400, 'provider_not_configured', `provider ${provider} is not configured.`);
  }
  const { subject, email, refreshToken: plainToken } = await identityProvider.verify(request);
  const refreshToken = plainToken ? await encryptToken(plainToken, config.SERVER_SECRET) : null;

  return database.transaction(async (transaction) => {
    // Two concurrent first sign-ins must not create two accounts.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${subject}))`);
    const [knownIdentity] = await transaction
      .update(identities)
      .set({ refreshToken })
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)))
      .returning({ userId: identities.userId });
    if (knownIdentity) return knownIdentity.userId;

    const userId = await findOrCreateUser(transaction, email);
    await transaction.insert(identities).values({ userId, provider, subject, refreshToken });
    return userId;
  });
}

/** Revokes the member's refresh tokens. A failure is logged, so that it never blocks a deletion. */
export async function revokeIdentities(
  { config, database, identityProviders, logger }: Dependencies,
  userId: string,
): Promise<void> {
  const rows = await database.select().from(identities).where(eq(identities.userId, userId));
  for (const { provider, refreshToken } of rows) {
    if (!refreshToken) continue;
    try {
      const plainToken = await decryptToken(refreshToken, config.SERVER_SECRET);
      await identityProviders[provider]?.revoke?.(plainToken);
    } catch (error) {
      logger.error({ error, provider }, 'revoking a refresh token failed');
    }
  }
}
