import type { IdentityProviders } from '@/core/services/identityProviders';

/** The server's dev entry takes a test address in place of an identity token. */
export function createFakeIdentityProviders(): IdentityProviders {
  return {
    apple: async () => ({ identityToken: 'apple@ritu.test', authorizationCode: 'code' }),
    google: async () => ({ identityToken: 'google@ritu.test' }),
  };
}
