import type { ReactNode } from 'react';

import { formatRelativeDate } from '@/domain/dateFormats';
import { addDays, type LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

import { RangeNavigator } from './RangeNavigator';

interface Props {
  /** The last day that is shown. */
  date: LocalDate;
  dayCount?: 1 | 7;
  onChange: (date: LocalDate) => void;
}

/** Steps through the days or weeks up to today. */
export function DayStepper({ date, dayCount = 1, onChange }: Props): ReactNode {
  const today = useToday();
  const firstLabel = formatRelativeDate(addDays(date, 1 - dayCount), today);
  const lastLabel = formatRelativeDate(date, today);

  function stepDate(direction: -1 | 1): void {
    const newDate = addDays(date, direction * dayCount);
    onChange(direction === 1 && newDate > today ? today : newDate);
  }

  return (
    <RangeNavigator
      title={dayCount === 1 ? lastLabel : `${firstLabel} – ${lastLabel}`}
      unit={dayCount === 1 ? 'day' : 'week'}
      hasNext={date < today}
      onStep={stepDate}
    />
  );
}
