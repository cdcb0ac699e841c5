import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { LocalDate } from '@/domain/dates';
import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { describeDay, listExercises, listItems, SECTION_LABELS } from '@/domain/workouts/items';
import type { ActivePlan } from '@/domain/workouts/plan';
import { describeSession, type Session } from '@/domain/workouts/sessions';
import { useClipPrefetch } from '@/hooks/exercises/useClips';
import { useDayActions } from '@/hooks/workouts/useDayActions';

import { Banner } from '../../Banner';
import { Card } from '../../Card';
import { Chip } from '../../Chip';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { CollapsibleItems } from './CollapsibleItems';
import { DayMenuSheet } from './DayMenuSheet';
import { DayNotices } from './DayNotices';
import { ItemRows } from './ItemRows';
import { SwapSheet } from './SwapSheet';

interface Props {
  activePlan: ActivePlan;
  adaptedDay: AdaptedDay;
  /** The session that finished the day. */
  session: Session | undefined;
  catalogue: Catalogue;
  onMoved: (date: LocalDate) => void;
}

export function PlanDayCard(props: Props): ReactNode {
  const { activePlan, adaptedDay, session, catalogue, onMoved } = props;
  const navigation = useNavigation();
  const actions = useDayActions(activePlan, adaptedDay);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [exerciseToSwap, setExerciseToSwap] = useState<Exercise>();
  const { day } = adaptedDay;
  const { title, place, status } = day.data;
  const rowProps = { catalogue, onSwap: status === 'pending' ? setExerciseToSwap : undefined };
  useClipPrefetch(listExercises(status === 'pending' ? listItems(adaptedDay) : [], catalogue));

  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {describeDay(place, adaptedDay, catalogue)}
          </Text>
        </Column>
        {status === 'done' ? (
          <Chip icon="checkmark" tone="success" label="Done" />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            label="Workout options"
            style={styles.menuButton}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Row>
      {status === 'pending' && <DayNotices adaptedDay={adaptedDay} onSetLight={actions.setLight} />}
      {session && (
        <Banner
          icon="stats-chart"
          tone="success"
          text={describeSession(session.data)}
          action={{
            label: 'See details',
            onPress: () =>
              navigation.navigate('WorkoutSession', { sessionId: session.id, date: session.date }),
          }}
        />
      )}
      {status === 'skipped' && (
        <Banner
          icon="remove-circle-outline"
          text="You skipped this one"
          action={{ label: 'Put it back', onPress: actions.restoreDay }}
        />
      )}
      <Column>
        <CollapsibleItems title={SECTION_LABELS.warmUp} items={adaptedDay.warmUp} {...rowProps} />
        <ItemRows items={adaptedDay.items} {...rowProps} />
        <CollapsibleItems
          title={SECTION_LABELS.coolDown}
          items={adaptedDay.coolDown}
          {...rowProps}
        />
      </Column>
      {isMenuOpen && (
        <DayMenuSheet
          activePlan={activePlan}
          day={day}
          actions={actions}
          onMoved={onMoved}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {exerciseToSwap && (
        <SwapSheet
          exercise={exerciseToSwap}
          adaptedDay={adaptedDay}
          catalogue={catalogue}
          onSwap={(replacement, includesLaterDays) =>
            actions.swapItem(exerciseToSwap.id, replacement, includesLaterDays)
          }
          onClose={() => setExerciseToSwap(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  menuButton: { marginRight: -SPACING.sm },
});
