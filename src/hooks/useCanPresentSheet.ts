import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { Emitter } from '@/core/Emitter';

const DISMISSAL_DURATION_MS = 100;

let mountedSheetCount = 0;

/** Emits when a sheet unmounts. */
export const sheetDismissals = new Emitter();

export function isSheetOpen(): boolean {
  return mountedSheetCount > 0;
}

/**
 * False for a moment on iOS when this sheet replaces another. UIKit refuses to present a modal
 * while the previous one is still presented, and React Native does not retry.
 */
export function useCanPresentSheet(): boolean {
  const [canPresent, setCanPresent] = useState(
    () => Platform.OS !== 'ios' || mountedSheetCount === 0,
  );

  useEffect(() => {
    mountedSheetCount += 1;
    return () => {
      mountedSheetCount -= 1;
      sheetDismissals.emit();
    };
  }, []);

  useEffect(() => {
    if (canPresent) return;
    const timer = setTimeout(() => setCanPresent(true), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [canPresent]);

  return canPresent;
}
