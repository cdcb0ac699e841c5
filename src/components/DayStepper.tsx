import type { ReactNode } from 'react';

import { formatRelativeDate } from '@/domain/dateFormats';
import { addDays, type LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  /** The last day that is shown. */
  date: LocalDate;
  dayCount?: 1 | 7;
  onChange: (date: LocalDate) => void;
}

/** Steps through the days or weeks up to today. */
export function DayStepper({ date, dayCount = 1, onChange }: Props): ReactNode {
  const today = useToday();
  const unit = dayCount === 1 ? 'day' : 'week';
  const nextDate = addDays(date, dayCount);
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        onPress={() => onChange(addDays(date, -dayCount))}
      />
      <Text variant="section" align="center" aria-live="polite">
        {dayCount > 1 && `${formatRelativeDate(addDays(date, 1 - dayCount), today)} – `}
        {formatRelativeDate(date, today)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={date >= today}
        onPress={() => onChange(nextDate < today ? nextDate : today)}
      />
    </Row>
  );
}
