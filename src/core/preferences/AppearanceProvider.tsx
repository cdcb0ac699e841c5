import { createContext, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../services/ServicesProvider';
import { useRequiredContext } from '../useRequiredContext';

const STORAGE_KEY = 'ritu.appearance';

/** Stored per phone, unencrypted, and kept after sign-out. */
interface Appearance {
  colorMode: 'system' | 'light' | 'dark';
  /** Multiplies the system's text size. */
  textScale: number;
}

interface AppearanceContextValue {
  appearance: Appearance;
  updateAppearance(changes: Partial<Appearance>): Promise<void>;
}

const DEFAULT_APPEARANCE: Appearance = { colorMode: 'system', textScale: 1 };

const AppearanceContext = createContext<AppearanceContextValue | null>(null);
AppearanceContext.displayName = 'Appearance';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStore } = useServices();
  const [appearance, setAppearance] = useState<Appearance>();

  useEffect(() => {
    keyValueStore
      .getItem(STORAGE_KEY)
      .then((value) => setAppearance({ ...DEFAULT_APPEARANCE, ...JSON.parse(value ?? '{}') }))
      .catch(() => setAppearance(DEFAULT_APPEARANCE));
  }, [keyValueStore]);

  if (!appearance) return null;

  const updateAppearance = async (changes: Partial<Appearance>): Promise<void> => {
    const updatedAppearance = { ...appearance, ...changes };
    setAppearance(updatedAppearance);
    await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(updatedAppearance));
  };

  return <AppearanceContext value={{ appearance, updateAppearance }}>{children}</AppearanceContext>;
}

export function useAppearance(): AppearanceContextValue {
  return useRequiredContext(AppearanceContext);
}
