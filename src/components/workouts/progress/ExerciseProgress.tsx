import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatRelativeDate } from '@/domain/dateFormats';
import { findBestSet, type Performance } from '@/domain/workouts/exerciseHistory';
import { createProgressSeries } from '@/domain/workouts/loadProgress';
import { formatSet, formatSets } from '@/domain/workouts/sessions';
import { useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { Card } from '../../Card';
import { Row } from '../../Layout';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { Section } from '../../Section';
import { Statistic } from '../../Statistic';
import { Text } from '../../Text';
import { LoadChart } from './LoadChart';

const RECENT_SESSION_COUNT = 20;

/** The chart and recent sets of one exercise. `performances` is not empty. */
export function ExerciseProgress({
  performances,
}: {
  performances: readonly Performance[];
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { weight } = useUnits();
  const series = createProgressSeries(performances, weight);
  const bestSet = findBestSet(performances.map((performance) => performance.bestSet));
  return (
    <>
      <Card>
        <Row>
          <Statistic value={formatSet(bestSet, weight)} label="Best in 12 months" />
          <Statistic
            value={String(performances.length)}
            label={performances.length === 1 ? 'Workout' : 'Workouts'}
          />
        </Row>
      </Card>
      <Card gap="sm">
        <Text variant="overline">Best set of each workout · {series.symbol}</Text>
        {series.points.length > 1 ? (
          <LoadChart series={series} />
        ) : (
          <Text color="textSecondary">Your chart starts with your second workout.</Text>
        )}
      </Card>
      <Section title="Recent workouts">
        <ListGroup>
          {performances
            .slice(-RECENT_SESSION_COUNT)
            .reverse()
            .map(({ sessionId, date, sets }) => (
              <ListRow
                key={sessionId}
                title={formatRelativeDate(date, today)}
                subtitle={formatSets(sets, weight)}
                onPress={() => navigation.navigate('WorkoutSession', { sessionId, date })}
              />
            ))}
        </ListGroup>
      </Section>
    </>
  );
}
