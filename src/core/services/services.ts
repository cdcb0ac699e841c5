import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { Camera } from './camera';
import type { ClipCache } from './clipCache';
import type { Cryptography } from './cryptography';
import type { DeviceLock } from './deviceLock';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { IdentityProviders } from './identityProviders';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { SecureStore } from './secureStore';
import type { Speech } from './speech';
import type { TimePickerProps } from './TimePicker';

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiUrl: string;
  /** Replaces axios's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  clock: { now(): Date };
  /** Restarts the JavaScript if `Date` still uses a time zone that the phone has left. */
  reloadIfTimeZoneChanged: () => void;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  cryptography: Cryptography;
  network: Network;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  notifier: Notifier;
  billing: Billing;
  speech: Speech;
  identityProviders: IdentityProviders;
  deviceLock: DeviceLock;
  TimePicker: ComponentType<TimePickerProps>;
  camera: Camera;
  clipCache: ClipCache;
}
