import type { ReactNode } from 'react';

import { formatLongDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';
import type { PlanDay } from '@/domain/workouts/plan';

import { StatusCard } from '../StatusCard';

interface Props {
  missedDay: PlanDay | undefined;
  onSelectDate: (date: LocalDate) => void;
}

export function RestDayCards({ missedDay, onSelectDate }: Props): ReactNode {
  return (
    <>
      <StatusCard
        icon="leaf"
        tone="fertile"
        title="Rest day"
        caption="You get stronger between workouts. A walk or a stretch is plenty."
      />
      {missedDay && (
        <StatusCard
          icon="barbell"
          title="Catch up, if you like"
          caption={`${missedDay.data.title}, from ${formatLongDate(missedDay.date)}`}
          onPress={() => onSelectDate(missedDay.date)}
        />
      )}
    </>
  );
}
