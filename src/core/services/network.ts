import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';

import { ApiClient } from '../api/ApiClient';

export interface Network {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceNetwork(apiUrl: string): Network {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const api = new ApiClient({ apiUrl });
  return {
    subscribe(listener) {
      let isOnline = true;
      function reportState(isNowOnline: boolean): void {
        isOnline = isNowOnline;
        listener(isOnline);
      }
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
        reportState(isConnected !== false),
      );
      // NetInfo can miss a reconnection in the background, and `refresh` returns its cached state.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active' && !isOnline)
          api.request('get', '/health').then(() => reportState(true), noop);
      });
      return () => {
        unsubscribeFromNetInfo();
        subscription.remove();
      };
    },
  };
}
