import { createContext, type ReactNode, useContext, useEffect, useReducer } from 'react';

import { useRequiredContext } from './useRequiredContext';

const DURATION_MS = 5_000;

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (message: SnackbarMessage | null) => void;

/** `key` differs for each message, so that repeating a text shows it anew. */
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

  // The timer is not the host's, which mounts again with each screen and sheet.
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => showSnackbar(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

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
