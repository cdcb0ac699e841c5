import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the API address to `app.json`. A release cannot be built without an HTTPS one. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.RITU_API_URL ?? '';
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      'Set RITU_API_URL to the HTTPS address of the Ritu server, such as https://api.example.com',
    );
  }
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl.replace(/\/+$/, '') } };
}
