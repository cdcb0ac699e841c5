import { createContext } from 'react';

export interface AppLock {
  isEnabled: boolean;
  isLocked: boolean;
  /** Asks her to authenticate first, and does nothing if that fails. */
  setEnabled(isEnabled: boolean): Promise<void>;
  unlock(): Promise<void>;
}

/** Null while signed out. */
export const AppLockContext = createContext<AppLock | null>(null);
AppLockContext.displayName = 'AppLock';
