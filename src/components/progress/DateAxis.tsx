import type { ReactNode } from 'react';

import { formatDate } from '@/domain/dateFormats';
import { countDaysBetween, type DateRange } from '@/domain/dates';

import { Row } from '../Layout';
import { Text } from '../Text';
import { AXIS_WIDTH } from './useLineChartAxes';

const MAX_DAY_COUNT_WITHOUT_YEAR = 100;

/** The first and last date under a line chart. */
export function DateAxis({ start, end }: DateRange): ReactNode {
  const pattern = countDaysBetween(start, end) > MAX_DAY_COUNT_WITHOUT_YEAR ? 'MMM yyyy' : 'd MMM';
  return (
    <Row aria-hidden justify="space-between" style={{ paddingLeft: AXIS_WIDTH }}>
      {[start, end].map((date, index) => (
        <Text key={index} variant="caption" color="textSecondary">
          {formatDate(date, pattern)}
        </Text>
      ))}
    </Row>
  );
}
