import type { ReactNode } from 'react';

import { CheckInForm } from '@/components/recovery/CheckInForm';
import { LevelCard } from '@/components/recovery/LevelCard';
import { LoadCard } from '@/components/recovery/LoadCard';
import { TrendCard } from '@/components/recovery/TrendCard';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { useRecoveryDays } from '@/hooks/recovery/useRecovery';

const TREND_DAY_COUNT = 14;

export function RecoveryScreen(): ReactNode {
  const days = useRecoveryDays(TREND_DAY_COUNT);
  const today = days?.at(-1);
  return (
    <StackScreen title="Recovery" gap="lg">
      {days && today ? (
        <>
          <LevelCard recovery={today.recovery} />
          <Section title="Today’s check-in">
            <CheckInForm key={today.date} day={today} />
          </Section>
          <Section title={`Last ${TREND_DAY_COUNT} days`}>
            <TrendCard days={days} />
          </Section>
          <Section
            title="Training load"
            footnote="Load is effort × minutes. Your usual week is the average of the last four. It’s a guide, so trust how you feel."
          >
            <LoadCard load={today.load} />
          </Section>
        </>
      ) : (
        <Skeleton height={140} count={3} />
      )}
    </StackScreen>
  );
}
