import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { describeLockedSetOffset, describeSetOffset } from '@/domain/workouts/setAdaptation';
import { useRecovery } from '@/hooks/recovery/useRecovery';
import { useToday } from '@/hooks/useToday';

import { Banner } from '../../Banner';

interface Props {
  adaptedDay: AdaptedDay;
  onSetLight: (isLight: boolean) => void;
}

/** Why a pending day differs from its plan, and the changes on offer. */
export function DayNotices({ adaptedDay, onSetLight }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const recovery = useRecovery();
  const { day, setOffset, lockedSetOffset, hasPeriodSwaps, constraints } = adaptedDay;
  const { isLight } = day.data;
  const hasLowRecovery = day.date === today && recovery?.level === 'low';
  return (
    <>
      {constraints.gentleStage && (
        <Banner
          icon="medkit-outline"
          tone="water"
          text="Kept low in intensity. Ask your clinician before you start, and stop if you have pain, dizziness or bleeding."
        />
      )}
      {setOffset !== 0 && (
        <Banner
          icon={setOffset > 0 ? 'trending-up' : 'trending-down'}
          tone="success"
          text={describeSetOffset(setOffset)}
        />
      )}
      {lockedSetOffset !== 0 && !hasLowRecovery && !isLight && (
        <Banner
          icon="sparkles"
          tone="primary"
          text={describeLockedSetOffset(lockedSetOffset)}
          action={{
            label: 'Unlock',
            onPress: () => navigation.navigate('Paywall', { reason: 'adaptation' }),
          }}
        />
      )}
      {hasPeriodSwaps && (
        <Banner icon="moon" tone="period" text="Gentler moves swapped in for your period" />
      )}
      {isLight && (
        <Banner
          icon="leaf"
          tone="fertile"
          text="Lighter day: one set fewer and no jumps"
          action={{ label: 'Restore', onPress: () => onSetLight(false) }}
        />
      )}
      {!isLight && hasLowRecovery && (
        <Banner
          icon="battery-dead-outline"
          tone="primary"
          text="Your recovery is low today"
          action={{ label: 'Go lighter', onPress: () => onSetLight(true) }}
        />
      )}
    </>
  );
}
