import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLockContext } from '@/core/AppLockContext';
import { useAppLockState } from '@/hooks/settings/useAppLockState';

import { Button } from '../Button';
import { FullScreenState } from '../FullScreenState';

/** Covers `children` while the app is locked. They stay mounted, so she returns to where she was. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const appLock = useAppLockState();
  if (!appLock) return null;
  return (
    <AppLockContext value={appLock}>
      <View aria-hidden={appLock.isLocked} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {appLock.isLocked && (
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
