import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceNetwork(): Network {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
