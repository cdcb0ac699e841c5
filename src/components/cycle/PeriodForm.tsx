import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { getDayMark } from '@/domain/cycle/calendar';
import {
  createPeriodEdits,
  extendSelection,
  findJoinedPeriodStart,
  findSelectionError,
  MAX_PERIOD_RANGE_DAYS,
  type PeriodSelection,
} from '@/domain/cycle/edits';
import { MIN_FLOW_FREE_DAYS } from '@/domain/cycle/periods';
import type { Cycle, CycleAnalysis } from '@/domain/cycle/types';
import { formatDate, formatPastDate } from '@/domain/dateFormats';
import { countDaysBetween, isInRange, type LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { Banner } from '../Banner';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { Row } from '../Layout';
import { MonthCalendar } from '../MonthCalendar';
import { SaveButton } from '../SaveButton';
import { StackScreen } from '../StackScreen';
import { Statistic } from '../Statistic';
import { Text } from '../Text';
import { CalendarCard } from './CalendarCard';
import { CalendarDay } from './CalendarDay';

const ERROR_MESSAGES = {
  future: 'Choose dates up to today.',
  too_long: `Choose up to ${MAX_PERIOD_RANGE_DAYS} days.`,
};

interface Props {
  analysis: CycleAnalysis;
  /** The cycle whose period is being corrected, or null to add one. */
  cycle: Cycle | null;
  initialSelection: PeriodSelection | null;
}

function getInstruction(selection: PeriodSelection | null): string {
  if (!selection) return 'Tap the first day of your period.';
  return selection.end === null
    ? 'Tap the last day, or save just the first day.'
    : 'Tap the next day to extend it, or a new first day.';
}

export function PeriodForm({ analysis, cycle, initialSelection }: Props): ReactNode {
  const navigation = useNavigation();
  const saveRecords = useSaveRecords();
  const [selection, setSelection] = useState(initialSelection);
  const { today } = analysis;
  const error = selection && findSelectionError(selection, today);
  const range = selection && { start: selection.start, end: selection.end ?? selection.start };
  const joinedStart = range && findJoinedPeriodStart(analysis, cycle, range);

  async function savePeriod(newSelection: PeriodSelection | null): Promise<void> {
    const edits = createPeriodEdits(analysis, cycle, newSelection);
    if (await saveRecords(edits, newSelection ? 'Period saved' : 'Period removed'))
      navigation.goBack();
  }

  function renderDay(date: LocalDate, isInMonth: boolean): ReactNode {
    const isSelected = range !== null && isInRange(date, range);
    const isEdited =
      cycle !== null && isInRange(date, { start: cycle.start, end: cycle.lastFlowDate });
    const isOtherPeriod = !isEdited && getDayMark(analysis, date).kind === 'period';
    const otherKind = isOtherPeriod ? 'logged' : null;
    return (
      <CalendarDay
        date={date}
        mark={{
          kind: isSelected ? 'period' : otherKind,
          hasSpotting: false,
          hasObservations: false,
        }}
        isToday={date === today}
        isInMonth={isInMonth}
        disabled={date > today}
        onPress={() => setSelection(extendSelection(selection, date))}
      />
    );
  }

  const footer = (
    <>
      <SaveButton
        label="Save period"
        disabled={!selection || error !== null}
        onPress={() => savePeriod(selection)}
      />
      {cycle && (
        <SaveButton label="Remove period" variant="destructive" onPress={() => savePeriod(null)} />
      )}
    </>
  );
  return (
    <StackScreen isModal title={cycle ? 'Edit period' : 'Add a period'} footer={footer}>
      <Card>
        <Row>
          <Statistic
            label="First day"
            value={selection ? formatDate(selection.start, 'd MMM') : '–'}
          />
          <Statistic
            label="Last day"
            value={selection?.end ? formatDate(selection.end, 'd MMM') : '–'}
          />
          <Statistic
            label="Length"
            value={
              selection?.end
                ? formatCount(countDaysBetween(selection.start, selection.end) + 1, 'day')
                : '–'
            }
          />
        </Row>
      </Card>
      <Text color="textSecondary" align="center" aria-live="polite">
        {getInstruction(selection)}
      </Text>
      <CalendarCard kinds={analysis.cycles.length > 0 ? ['period', 'logged'] : ['period']}>
        <MonthCalendar
          initialDate={initialSelection?.start ?? today}
          maxDate={today}
          renderDay={renderDay}
        />
      </CalendarCard>
      <FieldError message={error ? ERROR_MESSAGES[error] : undefined} />
      {joinedStart && !error && (
        <Banner
          icon="information-circle-outline"
          text={`This is within ${MIN_FLOW_FREE_DAYS} days of the period that began on ${formatPastDate(joinedStart, today)}, so they count as one cycle.`}
        />
      )}
    </StackScreen>
  );
}
