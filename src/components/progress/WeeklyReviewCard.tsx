import type { ReactNode } from 'react';

import { addDays, getTrailingRange } from '@/domain/dates';
import { formatCount, formatNumber } from '@/domain/numbers';
import { summarizeWeek, type WeekSummary } from '@/domain/progress/weeklyReview';
import { formatQuantity } from '@/domain/units';
import { useWeekLogs } from '@/hooks/progress/useWeekLogs';
import { useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { ListGroup } from '../ListGroup';
import { ListRow, type ListRowProps } from '../ListRow';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

interface Metric extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  field: keyof WeekSummary;
  formatValue: (value: number) => string;
}

/** The last seven days beside the seven before them. */
export function WeeklyReviewCard(): ReactNode {
  const today = useToday();
  const { volume } = useUnits();
  const logs = useWeekLogs(getTrailingRange(today, 14));
  if (!logs) return <Skeleton height={280} />;

  const week = summarizeWeek(logs, getTrailingRange(today, 7), today);
  const previousWeek = summarizeWeek(logs, getTrailingRange(addDays(today, -7), 7), today);
  if (week.loggedDayCount === 0) return null;

  const metrics: Metric[] = [
    {
      field: 'workoutMinutes',
      title: formatCount(week.workoutCount, 'workout'),
      icon: 'barbell',
      tone: 'success',
      formatValue: (minutes) => `${formatNumber(minutes)} min`,
    },
    {
      field: 'averageKcal',
      title: 'Calories a day',
      icon: 'flame',
      formatValue: (kcal) => `${formatNumber(kcal)} kcal`,
    },
    {
      field: 'averageProteinG',
      title: 'Protein a day',
      icon: 'nutrition',
      tone: 'fertile',
      formatValue: (grams) => `${formatNumber(grams)} g`,
    },
    {
      field: 'averageWaterMl',
      title: 'Water a day',
      icon: 'water',
      tone: 'water',
      formatValue: (ml) => formatQuantity(ml, volume),
    },
    {
      field: 'averageSleepHours',
      title: 'Sleep a night',
      icon: 'bed',
      tone: 'luteal',
      formatValue: (hours) => `${formatNumber(hours, 1)} h`,
    },
  ];

  return (
    <Section
      title="Your last 7 days"
      footnote={`You logged on ${week.loggedDayCount} of 7 days. Food and water averages skip days without logs, and today unless it’s the only one.`}
    >
      <ListGroup>
        {metrics.map(({ field, formatValue, ...row }) => {
          const value = week[field];
          const previousValue = previousWeek[field];
          if (value === null) return null;
          return (
            <ListRow
              key={field}
              {...row}
              subtitle={previousValue ? `${formatValue(previousValue)} the week before` : undefined}
              trailing={<Text variant="numeralSmall">{formatValue(value)}</Text>}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
