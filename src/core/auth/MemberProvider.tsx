import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from '../useRequiredContext';
import type { Member } from './member';

const MemberContext = createContext<Member | null>(null);
MemberContext.displayName = 'Member';

interface Props {
  member: Member;
  children: ReactNode;
}

export function MemberProvider({ member, children }: Props): ReactNode {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') void member.sync.requestSync();
    });
    return () => subscription.remove();
  }, [member]);

  return (
    <MemberContext value={member}>
      <QueryClientProvider client={member.queryClient}>{children}</QueryClientProvider>
    </MemberContext>
  );
}

export function useMember(): Member {
  return useRequiredContext(MemberContext);
}
