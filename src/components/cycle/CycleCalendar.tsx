import type { ReactNode } from 'react';

import { useSnackbar } from '@/core/SnackbarProvider';
import { getDayMark, listLegendKinds } from '@/domain/cycle/calendar';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { formatDate } from '@/domain/dateFormats';
import { getMonth, type LocalDate } from '@/domain/dates';

import { MonthCalendar } from '../MonthCalendar';
import { CalendarCard } from './CalendarCard';
import { CalendarDay } from './CalendarDay';

interface Props {
  analysis: CycleAnalysis;
  /** Never called with a future date. */
  onSelectDate: (date: LocalDate) => void;
}

export function CycleCalendar({ analysis, onSelectDate }: Props): ReactNode {
  const showSnackbar = useSnackbar();
  const { today } = analysis;

  function selectDate(date: LocalDate): void {
    if (date <= today) onSelectDate(date);
    else showSnackbar({ text: `You can log ${formatDate(date)} when the day comes.` });
  }

  return (
    <CalendarCard kinds={listLegendKinds(analysis)} hasEntryMarks>
      <MonthCalendar
        key={getMonth(today)}
        initialDate={today}
        renderDay={(date, isInMonth) => (
          <CalendarDay
            date={date}
            mark={getDayMark(analysis, date)}
            isToday={date === today}
            isInMonth={isInMonth}
            onPress={() => selectDate(date)}
          />
        )}
      />
    </CalendarCard>
  );
}
