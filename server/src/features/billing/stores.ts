import type { Config } from '../../config.ts';
import { createAppStore } from './appStore.ts';
import { createGooglePlay } from './googlePlay.ts';
import type { Stores } from './purchases.ts';

/** Creates the stores whose environment variables are set. */
export function createStores(config: Config, getNow: () => Date): Stores {
  const {
    ALLOW_SANDBOX_PURCHASES: allowsSandbox,
    APPLE_BUNDLE_ID: bundleId,
    GOOGLE_PLAY_PACKAGE_NAME: packageName,
    GOOGLE_PLAY_CLIENT_EMAIL: clientEmail,
    GOOGLE_PLAY_PRIVATE_KEY: privateKey,
    GOOGLE_PLAY_NOTIFICATION_AUDIENCE: notificationAudience,
  } = config;
  return {
    app_store: bundleId ? createAppStore({ bundleId, allowsSandbox }) : undefined,
    google_play:
      packageName && clientEmail && privateKey && notificationAudience
        ? createGooglePlay(
            { packageName, clientEmail, privateKey, notificationAudience, allowsSandbox },
            getNow,
          )
        : undefined,
  };
}
