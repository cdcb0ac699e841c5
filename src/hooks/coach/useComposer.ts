import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasStatus, isConnectionError } from '@/core/api/ApiError';
import { useMember } from '@/core/auth/MemberProvider';
import { useServices } from '@/core/services/ServicesProvider';
import { getTimeZone } from '@/core/services/timeZone';
import { useSnackbar } from '@/core/SnackbarProvider';
import type { CoachContext } from '@/domain/coach/context';
import { type CoachReply, createExchange, MAX_MESSAGE_LENGTH } from '@/domain/coach/messages';

import { ACCOUNT_QUERY_KEY } from '../useAccount';
import { useDraft } from '../useStoredValue';

/** A self-hosted language model may take most of this. */
const REPLY_TIMEOUT_MS = 45_000;

interface Draft {
  text: string;
  /** Set by the first attempt to send `text`, and reused so that a retry counts once. */
  id?: string;
}

export interface Composer {
  text: string;
  /** The message that awaits its reply. */
  pendingText: string | undefined;
  /** The reply to the latest message, until she types again. */
  latestReply: CoachReply | undefined;
  failure: 'connection' | 'other' | undefined;
  setText(text: string): void;
  /** Resolves to the reply, or to null when the text stays as the draft. */
  sendMessage(text: string): Promise<CoachReply | null>;
}

export function useComposer(context: CoachContext | undefined): Composer {
  const navigation = useNavigation();
  const { api, records, queryClient } = useMember();
  const { clock, cryptography } = useServices();
  const showSnackbar = useSnackbar();
  const [draft, setDraft] = useDraft<Draft>('coachMessage');
  /** Text that is typed while the draft awaits its reply. */
  const [followUpText, setFollowUpText] = useState('');

  const { mutateAsync, reset, data, error, isPending, variables } = useMutation({
    async mutationFn({ id, text }: Required<Draft>) {
      const { reply } = await api.request('post', '/coach/messages', {
        body: { id, text, timeZone: getTimeZone(), context },
        timeoutMs: REPLY_TIMEOUT_MS,
      });
      await records.save(createExchange(id, text, reply, clock.now()));
      return reply;
    },
    onSuccess: () => void setDraft(followUpText ? { text: followUpText } : null),
    onError(sendError, { text }) {
      if (followUpText) void setDraft({ text: `${text}\n${followUpText}` });
      if (hasStatus(sendError, 402)) navigation.navigate('Paywall', { reason: 'coach' });
    },
    onSettled() {
      setFollowUpText('');
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  });

  function getFailure(): Composer['failure'] {
    if (!error || hasStatus(error, 402)) return undefined;
    return isConnectionError(error) ? 'connection' : 'other';
  }

  return {
    text: isPending ? followUpText : (draft?.text ?? ''),
    pendingText: isPending ? variables.text : undefined,
    latestReply: data,
    failure: getFailure(),
    setText(text) {
      if (isPending) return setFollowUpText(text);
      reset();
      void setDraft({ text });
    },
    async sendMessage(typedText) {
      const text = typedText.trim();
      if (isPending || text === '' || text.length > MAX_MESSAGE_LENGTH) return null;
      const id = (draft?.text === text && draft.id) || cryptography.createUuid();
      void setDraft({ id, text });
      // An earlier Undo would cover the buttons of the reply.
      showSnackbar(null);
      return mutateAsync({ id, text }).catch(() => null);
    },
  };
}
