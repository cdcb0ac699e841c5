import AsyncStorage from '@react-native-async-storage/async-storage';

import { unavailableBilling } from './billing';
import { createDeviceCamera } from './camera';
import { createDeviceClipCache } from './clipCache';
import { createDeviceCryptography } from './cryptography';
import { createDeviceLock } from './deviceLock';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFileSharer } from './fileSharer';
import { createDeviceIdentityProviders } from './identityProviders';
import { createDeviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import { createDeviceSecureStore } from './secureStore';
import type { Services } from './services';
import { DeviceTimePicker } from './TimePicker';
import { createTimeZoneReloader } from './timeZone';

/** The entry adds `speech`, because merely importing its native module fails in Expo Go. */
export function createDeviceServices(apiUrl: string): Omit<Services, 'speech'> {
  return {
    apiUrl,
    clock: { now: () => new Date() },
    reloadIfTimeZoneChanged: createTimeZoneReloader(),
    keyValueStore: AsyncStorage,
    secureStore: createDeviceSecureStore(),
    cryptography: createDeviceCryptography(),
    network: createDeviceNetwork(apiUrl),
    clipCache: createDeviceClipCache(),
    camera: createDeviceCamera(),
    filePicker: createDeviceFilePicker(),
    fileSharer: createDeviceFileSharer(),
    notifier: createDeviceNotifier(),
    billing: unavailableBilling,
    identityProviders: createDeviceIdentityProviders(),
    deviceLock: createDeviceLock(),
    TimePicker: DeviceTimePicker,
  };
}
