import { type ReactNode, useState } from 'react';

import { formatDate, formatRelativeDate } from '@/domain/dateFormats';
import { getMonthRange } from '@/domain/progress/periods';
import { compareStartTimes } from '@/domain/workouts/sessions';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { ListGroup } from '../../ListGroup';
import { RangeNavigator } from '../../RangeNavigator';
import { Skeleton } from '../../Skeleton';
import { LoadProgressCard } from '../progress/LoadProgressCard';
import { ActivitySheet } from './ActivitySheet';
import { SessionRow } from './SessionRow';
import { SessionTotals } from './SessionTotals';

/** One month of sessions at a time, so that years of history load no slower. */
export function HistoryView(): ReactNode {
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const [isLoggingActivity, setIsLoggingActivity] = useState(false);
  const range = getMonthRange(today, monthOffset);
  const sessions = useRecords('workoutSession', range);

  function openActivitySheet(): void {
    // An activity is logged for one of the last days, so the list returns to this month.
    setMonthOffset(0);
    setIsLoggingActivity(true);
  }

  const logButton = (
    <Button variant="secondary" icon="add" label="Log an activity" onPress={openActivitySheet} />
  );

  return (
    <>
      <RangeNavigator
        isCompact
        title={formatDate(range.start, 'MMMM yyyy')}
        unit="month"
        hasNext={monthOffset < 0}
        onStep={(direction) => setMonthOffset(monthOffset + direction)}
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
          <SessionTotals sessions={sessions} />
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
