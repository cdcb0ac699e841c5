import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/core/services/createDeviceServices';
import type { Services } from '@/core/services/services';

import { createPreviewServices } from './preview/createPreviewServices';

const SERVER_PORT = 3000;

/** The server runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL is set. */
function getApiUrl(): string {
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${SERVER_PORT}`;
}

export function createDevelopmentServices(): Services {
  const apiUrl = getApiUrl();
  return Platform.OS === 'web' ? createPreviewServices(apiUrl) : createDeviceServices(apiUrl);
}
