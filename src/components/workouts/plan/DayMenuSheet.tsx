import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { ActivePlan, PlanDay } from '@/domain/workouts/plan';
import { useToday } from '@/hooks/useToday';
import type { DayActions } from '@/hooks/workouts/useDayActions';

import { FieldError } from '../../FieldError';
import { Column } from '../../Layout';
import { ListRow } from '../../ListRow';
import { Sheet } from '../../Sheet';
import { PlanCalendar } from './PlanCalendar';

interface Props {
  activePlan: ActivePlan;
  day: PlanDay;
  actions: DayActions;
  onMoved: (date: LocalDate) => void;
  onClose: () => void;
}

export function DayMenuSheet({ activePlan, day, actions, onMoved, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [isMoving, setIsMoving] = useState(false);
  const [moveError, setMoveError] = useState<string>();

  const createHandler = (action: () => void) => (): void => {
    onClose();
    action();
  };

  function moveToDate(date: LocalDate): void {
    const error = actions.moveToDate(date);
    if (error) return setMoveError(error);
    onClose();
    onMoved(date);
  }

  if (isMoving) {
    return (
      <Sheet
        title="Move to"
        subtitle={
          day.date < today
            ? 'Choose a day without a workout.'
            : 'If that day has a workout, the two change places.'
        }
        onClose={onClose}
      >
        <PlanCalendar activePlan={activePlan} selectedDate={day.date} onSelect={moveToDate} />
        <FieldError message={moveError} />
      </Sheet>
    );
  }
  return (
    <Sheet title={day.data.title} onClose={onClose}>
      <Column>
        <ListRow
          icon="create-outline"
          title="Edit exercises and sets"
          onPress={createHandler(() => navigation.navigate('PlanDayEditor', { dayId: day.id }))}
        />
        <ListRow
          icon="calendar-outline"
          tone="water"
          title="Move to another day"
          onPress={() => setIsMoving(true)}
        />
        {!day.data.isLight && (
          <ListRow
            icon="leaf-outline"
            tone="fertile"
            title="Make it lighter"
            onPress={createHandler(() => actions.setLight(true))}
          />
        )}
        <ListRow
          icon="bookmark-outline"
          tone="luteal"
          title="Save as a routine"
          onPress={createHandler(actions.saveAsRoutine)}
        />
        {day.data.status === 'pending' && (
          <ListRow
            icon="play-skip-forward-outline"
            tone="neutral"
            title="Skip this workout"
            onPress={createHandler(actions.skipDay)}
          />
        )}
      </Column>
    </Sheet>
  );
}
