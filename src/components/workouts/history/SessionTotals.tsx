import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/numbers';
import { getSessionMinutes, type Session } from '@/domain/workouts/sessions';

import { Card } from '../../Card';
import { Row } from '../../Layout';
import { Statistic } from '../../Statistic';

export function SessionTotals({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const minutes = sumBy(sessions, ({ data }) => getSessionMinutes(data));
  const kcal = sumBy(sessions, ({ data }) => data.kcalEstimate);
  return (
    <Card>
      <Row>
        <Statistic
          value={formatNumber(sessions.length)}
          label={sessions.length === 1 ? 'Workout' : 'Workouts'}
        />
        <Statistic value={formatNumber(minutes)} label={minutes === 1 ? 'Minute' : 'Minutes'} />
        <Statistic value={formatNumber(kcal)} label="Est. kcal" />
      </Row>
    </Card>
  );
}
