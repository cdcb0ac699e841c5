import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import type { Composer } from '@/hooks/coach/useComposer';
import type { VoiceState } from '@/hooks/coach/useVoiceMode';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Banner } from '../Banner';

interface Props {
  failure: Composer['failure'];
  voiceState: VoiceState;
  isQuotaUsed: boolean;
}

/** Why a message or voice mode does not work, and what to do next. */
export function CoachNotice({ failure, voiceState, isQuotaUsed }: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useSyncStatus('isOnline');

  if (failure || !isOnline) {
    const text =
      failure === 'other'
        ? 'That didn’t go through. Your message is saved, so try again.'
        : 'Needs connection. Your message stays here as a draft.';
    return (
      <Banner
        icon={failure === 'other' ? 'alert-circle-outline' : 'cloud-offline-outline'}
        tone="primary"
        text={text}
        action={{ label: 'Help lines', onPress: () => navigation.navigate('HelpLines') }}
      />
    );
  }
  switch (voiceState.phase === 'off' && voiceState.cause) {
    case 'denied':
      return (
        <Banner
          icon="mic-off-outline"
          text="Voice needs the microphone and speech recognition. You can still type."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      );
    case 'unavailable':
      return (
        <Banner
          icon="mic-off-outline"
          text="Voice isn’t available on this phone. You can still type."
        />
      );
    case 'failed':
      return (
        <Banner icon="mic-off-outline" text="Ritu couldn’t listen just now. Try again, or type." />
      );
    default:
      return (
        isQuotaUsed && (
          <Banner
            icon="time-outline"
            text="More free messages tomorrow. If you feel unwell or unsafe, write anyway."
            action={{
              label: 'See Premium',
              onPress: () => navigation.navigate('Paywall', { reason: 'coach' }),
            }}
          />
        )
      );
  }
}
