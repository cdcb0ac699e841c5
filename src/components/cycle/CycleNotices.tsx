import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findHealthNotice, type HealthNotice, listMissedLogs } from '@/domain/cycle/notices';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { useCycleActions } from '@/hooks/cycle/useCycleActions';

import { Button } from '../Button';
import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';
import { Row } from '../Layout';
import { MissedLogCard } from './MissedLogCard';

const NOTICE_TEXTS: Record<HealthNotice['kind'], { title: string; text: string }> = {
  long_bleeding: {
    title: 'More than 7 days of bleeding',
    text: 'This is common and often treatable. It’s worth telling a doctor, and sooner if it’s very heavy or you feel faint.',
  },
  no_period: {
    title: 'No period for over 90 days?',
    text: 'If that’s right, a doctor can help you find out why. Reasons range from pregnancy to stress or hard training.',
  },
  irregular_cycles: {
    title: 'Worth mentioning to a doctor',
    text: 'Some of your recent cycles were under 21 days or over 45. That’s common, and a doctor can check for a cause.',
  },
  unexpected_bleeding: {
    title: 'Tell your clinician about bleeding',
    text: 'Bleeding when you don’t expect a period should be checked. If it’s heavy or painful, get care now.',
  },
};

/** At most one notice. A possibly missed log comes first, as it may be what makes cycles look irregular. */
export function CycleNotices({ analysis }: { analysis: CycleAnalysis }): ReactNode {
  const navigation = useNavigation();
  const { dismissNotice } = useCycleActions(analysis);
  const notice = findHealthNotice(analysis);
  const missedLog = analysis.prediction ? listMissedLogs(analysis)[0] : undefined;

  if (missedLog && (!notice || notice.kind === 'irregular_cycles')) {
    return <MissedLogCard analysis={analysis} missedLog={missedLog} />;
  }
  if (!notice) return null;
  return (
    <Card>
      <FeatureRow icon="medkit" tone="water" {...NOTICE_TEXTS[notice.kind]} />
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="secondary"
          label="Make a report"
          onPress={() => navigation.navigate('CycleReport')}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          label="Got it"
          onPress={() => dismissNotice(notice.kind, notice.date)}
        />
      </Row>
    </Card>
  );
}
