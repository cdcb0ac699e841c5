import type { Network } from '@/core/services/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    reportState();
    return () => controller.abort();
  },
};
