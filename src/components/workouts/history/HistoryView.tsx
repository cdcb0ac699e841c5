import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { formatDate, formatRelativeDate } from '@/domain/dateFormats';
import { addDays, getMonth, type LocalMonth } from '@/domain/dates';
import { formatNumber } from '@/domain/numbers';
import { compareStartTimes, getSessionMinutes } from '@/domain/workouts/sessions';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Button } from '../../Button';
import { Card } from '../../Card';
import { EmptyState } from '../../EmptyState';
import { Row } from '../../Layout';
import { ListGroup } from '../../ListGroup';
import { RangeNavigator } from '../../RangeNavigator';
import { Skeleton } from '../../Skeleton';
import { Statistic } from '../../Statistic';
import { LoadProgressCard } from '../progress/LoadProgressCard';
import { ActivitySheet } from './ActivitySheet';
import { SessionRow } from './SessionRow';

function stepMonth(month: LocalMonth, direction: number): LocalMonth {
  return getMonth(addDays(`${month}-15`, 30 * direction));
}

/** One month of sessions at a time, so that years of history load no slower. */
export function HistoryView(): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [isLoggingActivity, setIsLoggingActivity] = useState(false);
  const range = { start: `${month}-01`, end: addDays(`${stepMonth(month, 1)}-01`, -1) };
  const sessions = useRecords('workoutSession', range);
  const logButton = (
    <Button
      variant="secondary"
      icon="add"
      label="Log an activity"
      onPress={() => setIsLoggingActivity(true)}
    />
  );

  return (
    <>
      <RangeNavigator
        isCompact
        title={formatDate(range.start, 'MMMM yyyy')}
        unit="month"
        hasNext={month < getMonth(today)}
        onStep={(direction) => setMonth(stepMonth(month, direction))}
      />
      {!sessions && <Skeleton height={72} count={4} />}
      {sessions?.length === 0 && (
        <EmptyState
          icon="time-outline"
          title="Nothing logged this month"
          message="Finished workouts appear here. A walk or a swim counts too."
        >
          {logButton}
        </EmptyState>
      )}
      {sessions && sessions.length > 0 && (
        <>
          <Card>
            <Row>
              <Statistic
                value={formatNumber(sessions.length)}
                label={sessions.length === 1 ? 'Workout' : 'Workouts'}
              />
              <Statistic
                value={formatNumber(sumBy(sessions, ({ data }) => getSessionMinutes(data)))}
                label="Minutes"
              />
              <Statistic
                value={formatNumber(sumBy(sessions, ({ data }) => data.kcalEstimate))}
                label="Est. kcal"
              />
            </Row>
          </Card>
          <ListGroup>
            {[...sessions]
              .sort(compareStartTimes)
              .reverse()
              .map((session) => (
                <SessionRow
                  key={session.id}
                  session={session}
                  dateLabel={formatRelativeDate(session.date, today)}
                />
              ))}
          </ListGroup>
          {logButton}
          <LoadProgressCard />
        </>
      )}
      {isLoggingActivity && <ActivitySheet onClose={() => setIsLoggingActivity(false)} />}
    </>
  );
}
