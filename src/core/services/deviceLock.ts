import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface DeviceLock {
  /** True if the phone has biometrics or a passcode. */
  isAvailable(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. Resolves to whether that succeeded. */
  authenticate(): Promise<boolean>;
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}

export function createDeviceLock(): DeviceLock {
  return {
    isAvailable: async () =>
      (await LocalAuthentication.getEnrolledLevelAsync()) !==
      LocalAuthentication.SecurityLevel.NONE,
    authenticate: async () =>
      (await LocalAuthentication.authenticateAsync({ promptMessage: 'Unlock Ritu' })).success,
    setAppSwitcherHidden(isHidden) {
      if (Platform.OS === 'ios') {
        return isHidden
          ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
          : ScreenCapture.disableAppSwitcherProtectionAsync();
      }
      // Android hides the preview only through FLAG_SECURE, which also blocks screenshots.
      return isHidden
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    },
  };
}
