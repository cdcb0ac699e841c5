import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/core/services/ServicesProvider';
import { type CoachReply, toSpokenText } from '@/domain/coach/messages';

export type VoiceState =
  | { phase: 'off'; cause?: 'denied' | 'unavailable' | 'failed' }
  | { phase: 'listening' | 'thinking' | 'paused' }
  | { phase: 'speaking'; text: string };

export interface VoiceMode {
  state: VoiceState;
  /** What has been heard so far. */
  transcript: string;
  /** Starts to listen, and interrupts a reply that is being read. */
  startListening(): Promise<void>;
  pauseListening(): void;
  stopVoiceMode(): void;
}

/** A conversation that listens, sends, reads the reply aloud and listens again. */
export function useVoiceMode(sendMessage: (text: string) => Promise<CoachReply | null>): VoiceMode {
  const navigation = useNavigation();
  const { speech } = useServices();
  const [state, setState] = useState<VoiceState>({ phase: 'off' });
  const [transcript, setTranscript] = useState('');

  const handleUtterance = useEffectEvent(async (text: string) => {
    if (text.trim() === '') return setState({ phase: 'paused' });
    setState({ phase: 'thinking' });
    const reply = await sendMessage(text);
    const nextState: VoiceState = reply
      ? { phase: 'speaking', text: toSpokenText(reply.text) }
      : { phase: 'off' };
    setState((currentState) => (currentState.phase === 'thinking' ? nextState : currentState));
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    if (state.phase === 'listening') {
      speech.listen(setTranscript, signal).then(
        (text) => {
          if (!signal.aborted) void handleUtterance(text);
        },
        () => {
          if (!signal.aborted) setState({ phase: 'off', cause: 'failed' });
        },
      );
    } else if (state.phase === 'speaking') {
      void speech.speak(state.text, signal).then(() => {
        if (signal.aborted) return;
        setTranscript('');
        setState({ phase: 'listening' });
      });
    }
    return () => controller.abort();
  }, [state, speech]);

  // The microphone is never on while she cannot see that it is.
  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () => setState({ phase: 'off' }));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setState({ phase: 'off' });
    });
    return () => {
      removeBlurListener();
      subscription.remove();
    };
  }, [navigation]);

  return {
    state,
    transcript,
    async startListening() {
      const permission = await speech.requestPermission();
      setTranscript('');
      setState(
        permission === 'granted' ? { phase: 'listening' } : { phase: 'off', cause: permission },
      );
    },
    pauseListening: () => setState({ phase: 'paused' }),
    stopVoiceMode: () => setState({ phase: 'off' }),
  };
}
