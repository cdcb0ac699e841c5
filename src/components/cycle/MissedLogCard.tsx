import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MissedLog } from '@/domain/cycle/notices';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { formatPastDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { useCycleActions } from '@/hooks/cycle/useCycleActions';

import { Button } from '../Button';
import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';
import { Row } from '../Layout';

interface Props {
  analysis: CycleAnalysis;
  missedLog: MissedLog;
}

function describeMissedLog(
  { cycle, periodCount, suggestedStart }: MissedLog,
  today: LocalDate,
): { title: string; text: string } {
  const start = formatPastDate(cycle.start, today);
  const length = formatCount(cycle.length, 'day');
  return periodCount === 1
    ? {
        title: 'Did you miss logging a period?',
        text: `The cycle from ${start} lasted ${length}. You may have had a period around ${formatPastDate(suggestedStart, today)}.`,
      }
    : {
        title: 'Did you take a break from logging?',
        text: `The cycle from ${start} lasted ${length}. Exclude it to keep your averages right.`,
      };
}

export function MissedLogCard({ analysis, missedLog }: Props): ReactNode {
  const navigation = useNavigation();
  const { setExcluded, dismissNotice } = useCycleActions(analysis);
  const { cycle, periodCount, suggestedStart } = missedLog;
  return (
    <Card>
      <FeatureRow icon="help-circle" {...describeMissedLog(missedLog, analysis.today)} />
      <Row gap="sm">
        {periodCount === 1 && (
          <Button
            fill
            isCompact
            variant="secondary"
            label="Add it"
            onPress={() => navigation.navigate('PeriodEditor', { suggestedStart })}
          />
        )}
        <Button
          fill
          isCompact
          variant="secondary"
          label="Exclude"
          onPress={() => setExcluded(cycle, true)}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          label="It’s right"
          onPress={() => dismissNotice('missed_log', cycle.start)}
        />
      </Row>
    </Card>
  );
}
