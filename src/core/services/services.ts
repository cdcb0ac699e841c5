import type { AxiosAdapter } from 'axios';

import type { ClipCache } from './clipCache';
import type { Cryptography } from './cryptography';
import type { FileSharer } from './fileSharer';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { SecureStore } from './secureStore';

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiUrl: string;
  /** Replaces axios's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  clock: { now(): Date };
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  cryptography: Cryptography;
  network: Network;
  fileSharer: FileSharer;
  clipCache: ClipCache;
}
