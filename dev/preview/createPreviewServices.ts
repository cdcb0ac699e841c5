import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceCryptography } from '@/core/services/cryptography';
import type { Services } from '@/core/services/services';

import { browserClipCache } from './browserClipCache';
import { browserFileSharer } from './browserFileSharer';
import { browserNetwork } from './browserNetwork';

/** The browser's replacements for what only a phone has. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: { now: () => new Date() },
    keyValueStore: AsyncStorage,
    secureStore: AsyncStorage,
    cryptography: createDeviceCryptography(),
    network: browserNetwork,
    clipCache: browserClipCache,
    fileSharer: browserFileSharer,
  };
}
