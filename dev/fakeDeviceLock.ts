import type { DeviceLock } from '@/core/services/deviceLock';

export interface FakeDeviceLock extends DeviceLock {
  isAuthenticationAccepted: boolean;
  isAppSwitcherHidden: boolean;
}

export function createFakeDeviceLock(): FakeDeviceLock {
  const deviceLock: FakeDeviceLock = {
    isAuthenticationAccepted: true,
    isAppSwitcherHidden: false,
    isAvailable: async () => true,
    authenticate: async () => deviceLock.isAuthenticationAccepted,
    async setAppSwitcherHidden(isHidden) {
      deviceLock.isAppSwitcherHidden = isHidden;
    },
  };
  return deviceLock;
}
