import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type * as DeviceServices from '@/core/services/createDeviceServices';
import type { Services } from '@/core/services/services';

import { createFakeBilling } from '../test/fakes/fakeBilling';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { createFakeSpeech } from './fakeSpeech';
import type * as PreviewServices from './preview/createPreviewServices';

const SERVER_PORT = 3000;

/** The server runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL is set. */
function getApiUrl(): string {
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${SERVER_PORT}`;
}

export function createDevelopmentServices(): Services {
  const apiUrl = getApiUrl();
  // Neither Expo Go nor the browser has a store, the app's own sign-in ids or speech recognition.
  const fakes = {
    speech: createFakeSpeech(['How was my week?']),
    billing: createFakeBilling(),
    identityProviders: createFakeIdentityProviders(),
  };
  if (Platform.OS === 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- its barcode decoder needs a browser
    const previewServices: typeof PreviewServices = require('./preview/createPreviewServices');
    return { ...previewServices.createPreviewServices(apiUrl), ...fakes };
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only a phone may load these native modules
  const deviceServices: typeof DeviceServices = require('@/core/services/createDeviceServices');
  return { ...deviceServices.createDeviceServices(apiUrl), ...fakes };
}
