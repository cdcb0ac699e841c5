import { createContext } from 'react';

/** Kept in the secure store beside the session, which survives a reinstall on iOS. */
export const APP_LOCK_KEY = 'ritu.appLock';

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
