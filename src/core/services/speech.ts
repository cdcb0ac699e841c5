import { attempt } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import * as TextToSpeech from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export type SpeechPermission = 'granted' | 'denied' | 'unavailable';

export interface Speech {
  requestPermission(): Promise<SpeechPermission>;
  /** Resolves to what she said once she pauses, which is empty after silence or an abort. */
  listen(onTranscript: (text: string) => void, signal: AbortSignal): Promise<string>;
  /** Resolves when the speech has ended or is aborted. */
  speak(text: string, signal: AbortSignal): Promise<void>;
}

const ENGLISH_REGIONS = ['IN', 'GB', 'US', 'AU', 'CA', 'NZ', 'IE', 'SG', 'ZA'];
const SILENT_ERRORS = ['aborted', 'no-speech', 'speech-timeout'];

function getLanguageTag(): string {
  const regionCode = getLocales()[0]?.regionCode ?? '';
  return ENGLISH_REGIONS.includes(regionCode) ? `en-${regionCode}` : 'en-US';
}

/** Android needs the language's model installed too, and fails without it. */
async function canRecognizeOnDevice(languageTag: string): Promise<boolean> {
  if (!recognizer.supportsOnDeviceRecognition()) return false;
  if (Platform.OS === 'ios') return true;
  return recognizer.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(languageTag),
    () => false,
  );
}

/**
 * The recognizer leaves iOS's audio session active in the recording category, which keeps her
 * music paused and which expo-video cannot switch to mixing.
 */
function releaseAudioSession(): void {
  recognizer.setCategoryIOS({
    category: 'playback',
    categoryOptions: ['mixWithOthers'],
    mode: 'default',
  });
  recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
}

async function listen(onTranscript: (text: string) => void, signal: AbortSignal): Promise<string> {
  const lang = getLanguageTag();
  const requiresOnDeviceRecognition = await canRecognizeOnDevice(lang);
  if (signal.aborted) return '';

  return new Promise((resolve, reject) => {
    let transcript = '';
    const abortRecognition = (): void => recognizer.abort();
    const subscriptions = [
      recognizer.addListener('result', ({ results }) => {
        transcript = results[0]?.transcript || transcript;
        onTranscript(transcript);
      }),
      recognizer.addListener('error', ({ error }) => {
        if (!SILENT_ERRORS.includes(error))
          reject(new Error(`Speech recognition failed: ${error}`));
      }),
      // `end` is the last event of every run, also after an error.
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abortRecognition);
        // iOS refuses while other audio of the app runs, which must not lose the transcript.
        if (Platform.OS === 'ios') attempt(releaseAudioSession);
        resolve(signal.aborted ? '' : transcript);
      }),
    ];
    signal.addEventListener('abort', abortRecognition);
    recognizer.start({ lang, interimResults: true, requiresOnDeviceRecognition });
  });
}

export function createDeviceSpeech(): Speech {
  return {
    async requestPermission() {
      if (!recognizer.isRecognitionAvailable()) return 'unavailable';
      return (await recognizer.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    listen,
    speak: (text, signal) =>
      new Promise((resolve) => {
        const onEnd = (): void => resolve();
        signal.addEventListener('abort', () => void TextToSpeech.stop());
        // Android reports no end for a text above its limit.
        TextToSpeech.speak(text.slice(0, TextToSpeech.maxSpeechInputLength), {
          // On Android, expo-speech reads a tag with a region as an unknown language.
          language: Platform.OS === 'android' ? 'en' : getLanguageTag(),
          useApplicationAudioSession: false,
          onDone: onEnd,
          onStopped: onEnd,
          onError: onEnd,
        });
      }),
  };
}
