import { noop } from 'es-toolkit';

import type { Services } from '@/core/services/services';

import { createFakeDeviceLock } from '../dev/fakeDeviceLock';
import { createFakeIdentityProviders } from '../dev/fakeIdentityProviders';
import { createFakeNotifier } from '../dev/fakeNotifier';
import { createFakeSpeech } from '../dev/fakeSpeech';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeCamera } from './fakes/fakeCamera';
import { createFakeFilePicker } from './fakes/fakeFilePicker';
import { createFakeNetwork } from './fakes/fakeNetwork';
import type { FakeServer } from './fakes/FakeServer';
import { createMemoryStore } from './fakes/memoryStore';
import { nodeCryptography } from './fakes/nodeCryptography';

/** Local time, so that the date is the same in every time zone. */
const DEFAULT_NOW = '2027-05-04T09:00:00';

function createFakeClock() {
  let time = new Date(DEFAULT_NOW);
  return {
    now: () => time,
    set(dateTime: string | number) {
      time = new Date(dateTime);
    },
  };
}

function createFakeFileSharer() {
  const sharedFiles = new Map<string, string>();
  return {
    sharedFiles,
    async shareJson(fileName: string, chunks: AsyncIterable<string> | Iterable<string>) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      sharedFiles.set(fileName, text);
    },
    async sharePdf(fileName: string, html: string) {
      sharedFiles.set(fileName, html);
    },
    deleteSharedFiles: () => sharedFiles.clear(),
  };
}

function createFakeClipCache() {
  const cachedUrls = new Set<string>();
  return {
    cachedUrls,
    async loadClip(url: string) {
      cachedUrls.add(url);
      return url;
    },
    deleteCachedMedia: async () => cachedUrls.clear(),
  };
}

/** The services of one phone that is connected to `server`. */
export function createTestServices(server: FakeServer) {
  const network = createFakeNetwork();
  return {
    apiUrl: 'https://api.example.com',
    httpAdapter: server.createAdapter(() => network.isOnline),
    clock: createFakeClock(),
    reloadIfTimeZoneChanged: noop,
    keyValueStore: createMemoryStore(),
    secureStore: createMemoryStore(),
    cryptography: nodeCryptography,
    network,
    clipCache: createFakeClipCache(),
    camera: createFakeCamera(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    notifier: createFakeNotifier(),
    billing: createFakeBilling(),
    speech: createFakeSpeech(),
    identityProviders: createFakeIdentityProviders(),
    deviceLock: createFakeDeviceLock(),
    TimePicker: ({ children }) => children,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
