import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen, which `App` keeps up, once the calling component has mounted. */
export function useHideSplashScreen(): void {
  useEffect(() => SplashScreen.hide(), []);
}
