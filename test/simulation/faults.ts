import { type AxiosAdapter, AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { KeyValueStore } from '@/core/services/keyValueStore';

import type { Random } from './random';

export class InjectedFault extends Error {}

/** One run of the app on a phone, from its start until it is killed. */
export interface AppProcess {
  isKilled: boolean;
  hasFault(probability: number): boolean;
}

/** Each write may fail, or the process may be killed just before it. */
export function createFaultyStore(store: KeyValueStore, appProcess: AppProcess): KeyValueStore {
  function injectFault() {
    appProcess.isKilled ||= appProcess.hasFault(0.04);
    if (appProcess.isKilled) throw new InjectedFault('The process is killed');
    if (appProcess.hasFault(0.03)) throw new InjectedFault('The storage write failed');
  }
  return {
    ...store,
    async setItem(key, value) {
      injectFault();
      await store.setItem(key, value);
    },
  };
}

function createErrorResponse(config: InternalAxiosRequestConfig, status: number) {
  const response = { status, statusText: '', headers: {}, config, data: { code: 'injected' } };
  return new AxiosError('Injected response', undefined, config, undefined, response);
}

interface AdapterOptions {
  appProcess: AppProcess;
  random: Random;
  onSend(config: InternalAxiosRequestConfig): void;
  /** Runs after the server has answered and before the app sees the answer. */
  onInFlight(): Promise<void>;
  /** Receives a copy of a request, to be delivered again later. */
  onDuplicate(deliver: () => Promise<unknown>): void;
}

/** Real HTTP, with dropped, refused and duplicated requests and lost responses. */
export function createFaultyAdapter({
  appProcess,
  random,
  onSend,
  onInFlight,
  onDuplicate,
}: AdapterOptions): AxiosAdapter {
  const sendRequest = getAdapter('http');
  return async (config) => {
    const networkError = new AxiosError('Injected network error', AxiosError.ERR_NETWORK, config);
    if (appProcess.isKilled || appProcess.hasFault(0.04)) throw networkError;
    if (appProcess.hasFault(0.06)) {
      throw createErrorResponse(config, random.pickItem([401, 408, 429, 500, 503]));
    }
    onSend(config);
    if (appProcess.hasFault(0.06)) {
      onDuplicate(() => sendRequest({ ...config, validateStatus: null }));
    }
    const response = await sendRequest(config);
    if (appProcess.hasFault(0.25)) await onInFlight();
    if (appProcess.hasFault(0.08)) throw networkError;
    return response;
  };
}
