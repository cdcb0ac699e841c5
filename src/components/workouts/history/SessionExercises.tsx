import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listPersonalBests } from '@/domain/workouts/exerciseHistory';
import { formatSet, formatSets, type Session } from '@/domain/workouts/sessions';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useUnits } from '@/hooks/useProfile';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

import { Card } from '../../Card';
import { ExercisePoster } from '../../exercises/ExercisePoster';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { Section } from '../../Section';
import { Text } from '../../Text';

/** The session's personal bests and logged sets. */
export function SessionExercises({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation();
  const { weight } = useUnits();
  const { catalogue } = useCatalogue();
  const history = useExerciseHistory();
  const personalBests = history ? listPersonalBests(history, session.id) : [];
  const { exercises = [] } = session.data;
  if (exercises.length === 0) return null;
  return (
    <>
      {personalBests.length > 0 && (
        <Section title="Personal bests" footnote="Compared with your last 12 months.">
          <Card tone="primary">
            {personalBests.map(({ exerciseId, name, bestSet }) => (
              <Row key={exerciseId} gap="md" accessible>
                <Icon name="trophy" color="primaryText" />
                <Column fill>
                  <Text variant="bodyStrong">{name}</Text>
                </Column>
                <Text variant="numeralSmall" color="primaryText">
                  {formatSet(bestSet, weight)}
                </Text>
              </Row>
            ))}
          </Card>
        </Section>
      )}
      <Section title="Exercises">
        <ListGroup>
          {exercises.map(({ exerciseId, name, sets }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={formatSets(sets, weight)}
              leading={<ExercisePoster exercise={catalogue?.byId.get(exerciseId)} />}
              onPress={() => navigation.navigate('ExerciseProgress', { exerciseId, name })}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
