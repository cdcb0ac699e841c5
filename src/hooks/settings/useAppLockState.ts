import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { APP_LOCK_KEY, type AppLock } from '@/core/appLock';
import type { DeviceLock } from '@/core/services/deviceLock';
import { useServices } from '@/core/services/ServicesProvider';
import { useSnackbar } from '@/core/SnackbarProvider';

/** A return within this time needs no prompt, so the camera or the share sheet does not cause one. */
const GRACE_PERIOD_MS = 30_000;

/** With the phone's own lock removed no prompt could succeed, so none is required. */
async function canUnlock(deviceLock: DeviceLock): Promise<boolean> {
  return !(await deviceLock.isAvailable()) || deviceLock.authenticate();
}

/** The app lock of this phone, or undefined while its setting loads. */
export function useAppLockState(): AppLock | undefined {
  const { deviceLock, secureStore, clock } = useServices();
  const showSnackbar = useSnackbar();
  const { data: setting, refetch } = useQuery({
    queryKey: ['appLock'],
    queryFn: async () => (await secureStore.getItem(APP_LOCK_KEY)) !== null,
    staleTime: Infinity,
    throwOnError: true,
  });
  const [isUnlocked, setIsUnlocked] = useState(false);
  const backgroundTime = useRef<number | null>(null);
  const isEnabled = setting === true;

  function unlock(): Promise<void> {
    return canUnlock(deviceLock).then((isAllowed) => {
      if (isAllowed) setIsUnlocked(true);
    });
  }

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (await deviceLock.isAvailable()) {
      if (!(await deviceLock.authenticate())) return;
    } else if (shouldEnable) {
      return showSnackbar({ text: 'Set up a screen lock in your phone’s settings first.' });
    }
    setIsUnlocked(true);
    await (shouldEnable
      ? secureStore.setItem(APP_LOCK_KEY, 'on')
      : secureStore.removeItem(APP_LOCK_KEY));
    await refetch();
  }

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    const time = clock.now().getTime();
    if (appState === 'background' && isUnlocked) {
      backgroundTime.current = time;
      setIsUnlocked(false);
    } else if (appState === 'active' && backgroundTime.current !== null) {
      const elapsedMs = time - backgroundTime.current;
      backgroundTime.current = null;
      if (elapsedMs >= 0 && elapsedMs < GRACE_PERIOD_MS) setIsUnlocked(true);
      else void unlock();
    }
  });
  const promptIfLocked = useEffectEvent(() => isUnlocked || unlock());

  useEffect(() => {
    if (!isEnabled) return;
    void promptIfLocked();
    void deviceLock.setAppSwitcherHidden(true);
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => {
      subscription.remove();
      void deviceLock.setAppSwitcherHidden(false);
    };
  }, [isEnabled, deviceLock]);

  if (setting === undefined) return undefined;
  return { isEnabled, isLocked: isEnabled && !isUnlocked, setEnabled, unlock };
}
