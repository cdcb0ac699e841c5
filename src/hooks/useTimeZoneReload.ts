import { useIsFocused } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import { AppLockContext } from '@/core/appLock';
import { useServices } from '@/core/services/ServicesProvider';

import { isSheetOpen, sheetDismissals } from './useCanPresentSheet';

/** Lets a closed form's writes finish, and the next sheet or screen open. */
const IDLE_DELAY_MS = 500;

/**
 * For the tab navigator. A reload discards unsaved input, so it waits until a tab is in the
 * foreground, with no screen, sheet or unlock prompt above it.
 */
export function useTimeZoneReload(): void {
  const { reloadIfTimeZoneChanged } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useContext(AppLockContext)?.isLocked;

  useEffect(() => {
    if (!isFocused || isLocked) return;
    const scheduleCheck = debounce(() => {
      if (!isSheetOpen()) reloadIfTimeZoneChanged();
    }, IDLE_DELAY_MS);
    scheduleCheck();
    const unsubscribeFromSheets = sheetDismissals.subscribe(scheduleCheck);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduleCheck();
      else scheduleCheck.cancel();
    });
    return () => {
      subscription.remove();
      unsubscribeFromSheets();
      scheduleCheck.cancel();
    };
  }, [isFocused, isLocked, reloadIfTimeZoneChanged]);
}
