import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesProvider';
import { useRequiredContext } from '../useRequiredContext';
import { AuthController, type AuthState } from './AuthController';

const AuthContext = createContext<AuthController | null>(null);
AuthContext.displayName = 'Auth';

export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [controller] = useState(() => new AuthController(services));

  useEffect(() => {
    void controller.restoreSession();
    return () => {
      const state = controller.getState();
      if (state.status === 'signedIn') state.member.close();
    };
  }, [controller]);

  return <AuthContext value={controller}>{children}</AuthContext>;
}

export function useAuth(): AuthController {
  return useRequiredContext(AuthContext);
}

export function useAuthState(): AuthState {
  const controller = useAuth();
  return useSyncExternalStore(controller.changes.subscribe, controller.getState);
}
