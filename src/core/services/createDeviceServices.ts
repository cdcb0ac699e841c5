import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceClipCache } from './clipCache';
import { createDeviceCryptography } from './cryptography';
import { createDeviceFileSharer } from './fileSharer';
import { createDeviceNetwork } from './network';
import { createDeviceSecureStore } from './secureStore';
import type { Services } from './services';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: { now: () => new Date() },
    keyValueStore: AsyncStorage,
    secureStore: createDeviceSecureStore(),
    cryptography: createDeviceCryptography(),
    network: createDeviceNetwork(),
    clipCache: createDeviceClipCache(),
    fileSharer: createDeviceFileSharer(),
  };
}
