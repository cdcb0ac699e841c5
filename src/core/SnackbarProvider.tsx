import { createContext, type ReactNode, useContext, useReducer } from 'react';

import { useRequiredContext } from './useRequiredContext';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (message: SnackbarMessage | null) => void;

/** `key` differs for each message, so that repeating a text restarts its timer. */
type KeyedMessage = SnackbarMessage & { key: number };

const MessageContext = createContext<KeyedMessage | null>(null);
const ShowContext = createContext<ShowSnackbar | null>(null);
ShowContext.displayName = 'Snackbar';

function replaceMessage(
  current: KeyedMessage | null,
  next: SnackbarMessage | null,
): KeyedMessage | null {
  return next && { ...next, key: (current?.key ?? 0) + 1 };
}

/** Holds the current message. The focused screen or the open sheet draws it, above its footer. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, showSnackbar] = useReducer(replaceMessage, null);
  return (
    <ShowContext value={showSnackbar}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

/** The returned function shows a message, or hides the current one when given null. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowContext);
}

export function useSnackbarMessage(): KeyedMessage | null {
  return useContext(MessageContext);
}
