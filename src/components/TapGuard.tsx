import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sheetDismissals } from '@/hooks/useCanPresentSheet';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after a sheet closes. The second tap of a double tap on the sheet's
 * button would otherwise press the screen's button beneath it.
 */
export function TapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => sheetDismissals.subscribe(() => setIsActive(true)), []);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
