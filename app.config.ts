import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the deployment's settings to `app.json`. A release needs an HTTPS API address. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.RITU_API_URL ?? '';
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      'Set RITU_API_URL to the HTTPS address of the Ritu server, such as https://api.example.com',
    );
  }
  const googleClientIds = {
    ios: process.env.RITU_GOOGLE_IOS_CLIENT_ID,
    android: process.env.RITU_GOOGLE_ANDROID_CLIENT_ID,
  };
  return {
    ...config,
    extra: { ...config.extra, googleClientIds, apiUrl: apiUrl.replace(/\/+$/, '') },
  };
}
