import type { Config } from '../../config.ts';
import { createAppleIdentityProvider } from './appleIdentity.ts';
import { createGoogleIdentityProvider } from './googleIdentity.ts';
import type { IdentityProviders } from './identities.ts';

/** Creates the providers whose environment variables are set. */
export function createIdentityProviders(config: Config): IdentityProviders {
  const {
    APPLE_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    GOOGLE_CLIENT_IDS: clientIds,
  } = config;
  return {
    apple:
      bundleId && teamId && keyId && privateKey
        ? createAppleIdentityProvider({ bundleId, teamId, keyId, privateKey })
        : undefined,
    google: clientIds && createGoogleIdentityProvider(clientIds),
  };
}
