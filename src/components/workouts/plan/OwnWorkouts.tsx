import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Catalogue } from '@/domain/exercises/catalogue';
import { createSections, summarizeSections } from '@/domain/workouts/items';
import { useRecords } from '@/hooks/useRecords';
import { useStartWorkout } from '@/hooks/workouts/useStartWorkout';

import { IconButton } from '../../IconButton';
import { ListGroup } from '../../ListGroup';
import { ListRow } from '../../ListRow';
import { Section } from '../../Section';
import { ActivitySheet } from '../history/ActivitySheet';

/** Her routines, an empty workout and activities outside the plan. */
export function OwnWorkouts({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const navigation = useNavigation();
  const routines = useRecords('workoutRoutine') ?? [];
  const { startItems } = useStartWorkout();
  const [isLoggingActivity, setIsLoggingActivity] = useState(false);
  return (
    <Section title="Your own way">
      <ListGroup>
        {routines.map(({ id, data }) => (
          <ListRow
            key={id}
            icon="bookmark"
            tone="luteal"
            title={data.name}
            subtitle={summarizeSections(createSections(data.items), catalogue)}
            trailing={
              <IconButton
                icon="play"
                tone="primary"
                label={`Start ${data.name}`}
                onPress={() => startItems(data.name, data.items)}
              />
            }
            onPress={() => navigation.navigate('RoutineEditor', { routineId: id })}
          />
        ))}
        <ListRow
          icon="bookmark-outline"
          tone="luteal"
          title="Create a routine"
          onPress={() => navigation.navigate('RoutineEditor')}
        />
        <ListRow
          icon="flash-outline"
          title="Start an empty workout"
          onPress={() => startItems('My workout', [])}
        />
        <ListRow
          icon="walk-outline"
          tone="success"
          title="Log an activity"
          onPress={() => setIsLoggingActivity(true)}
        />
      </ListGroup>
      {isLoggingActivity && <ActivitySheet onClose={() => setIsLoggingActivity(false)} />}
    </Section>
  );
}
