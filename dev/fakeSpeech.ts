import type { Speech, SpeechPermission } from '@/core/services/speech';

export interface FakeSpeech extends Speech {
  permission: SpeechPermission;
  /** What she says next, one entry for each `listen`. With none left, `listen` waits. */
  utterances: string[];
  spokenTexts: string[];
  /** False keeps `speak` running until it is aborted. */
  isSpeechInstant: boolean;
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

/** Hears scripted utterances and makes no sound. */
export function createFakeSpeech(utterances: string[] = []): FakeSpeech {
  const speech: FakeSpeech = {
    permission: 'granted',
    utterances,
    spokenTexts: [],
    isSpeechInstant: true,
    requestPermission: async () => speech.permission,
    listen: async (_onTranscript, signal) =>
      speech.utterances.shift() ?? waitForAbort(signal).then(() => ''),
    async speak(text, signal) {
      speech.spokenTexts.push(text);
      if (!speech.isSpeechInstant) await waitForAbort(signal);
    },
  };
  return speech;
}
