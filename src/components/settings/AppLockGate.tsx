import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { AppLockContext } from '@/core/appLock';
import { useAppLockState } from '@/hooks/settings/useAppLockState';

import { Button } from '../Button';
import { FullScreenState } from '../FullScreenState';

/** Covers `children` while the app is locked. They stay mounted, so she returns to where she was. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const appLock = useAppLockState();
  const isLocked = appLock?.isLocked;

  // A focused field under the lock screen would keep its keyboard and still receive text.
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // Android's back button would otherwise close the screens under the lock screen.
  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  if (!appLock) return null;
  return (
    <AppLockContext value={appLock}>
      <View aria-hidden={isLocked} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <FullScreenState
            icon="lock-closed"
            title="Ritu is locked"
            message="Use your face, fingerprint or passcode to open it."
          >
            <Button label="Unlock" onPress={appLock.unlock} />
          </FullScreenState>
        </View>
      )}
    </AppLockContext>
  );
}
