import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { listMissedLogs } from '@/domain/cycle/notices';
import { isCompleted } from '@/domain/cycle/periods';
import { isValidLength } from '@/domain/cycle/prediction';
import type { Cycle, CycleAnalysis } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/dates';

import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { CycleRow } from './CycleRow';
import { CycleSheet } from './CycleSheet';

const PAGE_SIZE = 12;

/** Keeps one very long gap from shrinking every other bar. */
const MAX_BAR_DAYS = 70;

function getRemark(cycle: Cycle, isOngoing: boolean, missedLogStarts: LocalDate[]): string | null {
  if (cycle.length === null) return isOngoing ? 'Current cycle' : 'Latest logged';
  if (cycle.isExcluded) return 'Excluded';
  if (missedLogStarts.includes(cycle.start)) return 'Possibly a missed log';
  return isValidLength(cycle.length) ? null : 'Outside 21–45 days';
}

/** Every cycle, newest first, a page at a time. */
export function CycleList({ analysis }: { analysis: CycleAnalysis }): ReactNode {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedStart, setSelectedStart] = useState<LocalDate | null>(null);
  const cycles = analysis.cycles.slice(-visibleCount).reverse();
  const selectedCycle = cycles.filter(isCompleted).find(({ start }) => start === selectedStart);
  const missedLogStarts = listMissedLogs(analysis).map(({ cycle }) => cycle.start);
  const countDays = ({ length }: Cycle): number => length ?? analysis.cycleDay ?? 0;
  const maxDayCount = Math.min(
    MAX_BAR_DAYS,
    Math.max(analysis.cycleLengthDays, ...cycles.map(countDays)),
  );

  function openCycle({ start, length }: Cycle): void {
    if (length === null) navigation.navigate('PeriodEditor', { start });
    else setSelectedStart(start);
  }

  return (
    <>
      <ListGroup>
        {cycles.map((cycle) => (
          <CycleRow
            key={cycle.start}
            cycle={cycle}
            dayCount={countDays(cycle)}
            maxDayCount={maxDayCount}
            remark={getRemark(cycle, analysis.cycleDay !== null, missedLogStarts)}
            onPress={() => openCycle(cycle)}
          />
        ))}
      </ListGroup>
      {cycles.length < analysis.cycles.length && (
        <Button
          variant="link"
          label="Show earlier cycles"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selectedCycle && (
        <CycleSheet
          analysis={analysis}
          cycle={selectedCycle}
          onClose={() => setSelectedStart(null)}
        />
      )}
    </>
  );
}
