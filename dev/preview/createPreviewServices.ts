import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';

import { createDeviceCryptography } from '@/core/services/cryptography';
import type { Services } from '@/core/services/services';

import { createFakeDeviceLock } from '../fakeDeviceLock';
import { createFakeNotifier } from '../fakeNotifier';
import { createBrowserCamera } from './browserCamera';
import { browserClipCache } from './browserClipCache';
import { browserFilePicker } from './browserFilePicker';
import { browserFileSharer } from './browserFileSharer';
import { browserNetwork } from './browserNetwork';
import { BrowserTimePicker } from './BrowserTimePicker';

/** The browser's replacements for what only a phone has. */
export function createPreviewServices(
  apiUrl: string,
): Omit<Services, 'billing' | 'speech' | 'identityProviders'> {
  return {
    apiUrl,
    clock: { now: () => new Date() },
    reloadIfTimeZoneChanged: noop,
    keyValueStore: AsyncStorage,
    secureStore: AsyncStorage,
    cryptography: createDeviceCryptography(),
    network: browserNetwork,
    clipCache: browserClipCache,
    camera: createBrowserCamera(),
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    notifier: createFakeNotifier(),
    deviceLock: createFakeDeviceLock(),
    TimePicker: BrowserTimePicker,
  };
}
