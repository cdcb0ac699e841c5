import { union } from 'es-toolkit';

import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';
import type { RecordChange } from '@/domain/records';

import { EMPTY_CYCLE_DAY, hasObservations } from './cycleDay';
import { isFlow, MIN_FLOW_FREE_DAYS } from './periods';
import type {
  CompletedCycle,
  Cycle,
  CycleAnalysis,
  CycleDay,
  CycleDays,
  NoticeKind,
} from './types';

export const MAX_PERIOD_RANGE_DAYS = 31;

const MAX_EXTENSION_DAYS = 3;

type CycleDayEdit = RecordChange<'cycleDay'>;

/** `end` is null when the member knows only the start, or the period is in progress. */
export interface PeriodSelection {
  start: LocalDate;
  end: LocalDate | null;
}

/** Merges `changes` into the stored day. A day with nothing left in it is deleted. */
export function createDayEdit(
  days: CycleDays,
  date: LocalDate,
  changes: Partial<CycleDay>,
): CycleDayEdit {
  const data = { ...EMPTY_CYCLE_DAY, ...days.get(date), ...changes };
  const isEmpty = data.flow === null && !hasObservations(data);
  return { type: 'cycleDay', id: date, date, data: isEmpty ? null : data };
}

/** Whether flow on `date` would start a new period. */
export function canStartPeriod(days: CycleDays, date: LocalDate): boolean {
  const precedingDates = listDates(getTrailingRange(addDays(date, -1), MIN_FLOW_FREE_DAYS));
  return !precedingDates.some((precedingDate) => isFlow(days.get(precedingDate)?.flow));
}

export function findSelectionError(
  { start, end }: PeriodSelection,
  today: LocalDate,
): 'future' | 'too_long' | null {
  const lastDate = end ?? start;
  if (lastDate > today) return 'future';
  return countDaysBetween(start, lastDate) >= MAX_PERIOD_RANGE_DAYS ? 'too_long' : null;
}

/** The end is left open when only the start is logged, so that one tap sets it. */
export function getInitialSelection(
  cycle: Cycle | null,
  suggestedStart?: LocalDate,
): PeriodSelection | null {
  if (!cycle) return suggestedStart ? { start: suggestedStart, end: null } : null;
  const { start, lastFlowDate, periodLength } = cycle;
  return { start, end: lastFlowDate === start && periodLength === null ? null : lastFlowDate };
}

/**
 * The first tap picks the start and a later date the end. A date just after the end extends the
 * period, and any other tap starts over.
 */
export function extendSelection(
  selection: PeriodSelection | null,
  date: LocalDate,
): PeriodSelection {
  if (!selection) return { start: date, end: null };
  const { start, end } = selection;
  const isNewEnd =
    end === null ? date >= start : date > end && countDaysBetween(end, date) <= MAX_EXTENSION_DAYS;
  return isNewEnd ? { start, end: date } : { start: date, end: null };
}

function getLoggedRange({ start, lastFlowDate }: Cycle): DateRange {
  return { start, end: lastFlowDate };
}

/** The start of a period other than `edited` that is too near `range` for two cycles. */
export function findJoinedPeriodStart(
  { cycles }: CycleAnalysis,
  edited: Cycle | null,
  range: DateRange,
): LocalDate | undefined {
  const earliestDate = addDays(range.start, -MIN_FLOW_FREE_DAYS);
  const latestDate = addDays(range.end, MIN_FLOW_FREE_DAYS);
  return cycles.find(
    ({ start, lastFlowDate }) =>
      start !== edited?.start && lastFlowDate >= earliestDate && start <= latestDate,
  )?.start;
}

/** The changes that clear a period's flow and the "none" that ends it. */
function listRemovals(days: CycleDays, cycle: Cycle): [LocalDate, Partial<CycleDay>][] {
  const dates = listDates(getLoggedRange(cycle)).filter((date) => isFlow(days.get(date)?.flow));
  const endMarkerDate = addDays(cycle.lastFlowDate, 1);
  if (days.get(endMarkerDate)?.flow === 'none') dates.push(endMarkerDate);
  return dates.map((date) => [date, { flow: null, excludesCycle: false }]);
}

/**
 * Replaces the period of `previous` with `selection`. Either may be null, to add or to remove a
 * period. Logged intensities, symptoms, ratings and notes are kept.
 */
export function createPeriodEdits(
  { days, today }: CycleAnalysis,
  previous: Cycle | null,
  selection: PeriodSelection | null,
): CycleDayEdit[] {
  const changes = new Map(previous ? listRemovals(days, previous) : []);

  if (selection) {
    const { start, end } = selection;
    for (const date of listDates({ start, end: end ?? start })) {
      const flow = days.get(date)?.flow;
      const isLoggedBreak = previous && flow && isInRange(date, getLoggedRange(previous));
      const keepsFlow = isFlow(flow) || (isLoggedBreak && date !== start && date !== end);
      changes.set(date, { flow: keepsFlow ? flow : 'medium' });
    }
    if (previous) {
      const { dismissedNotices } = days.get(previous.start) ?? EMPTY_CYCLE_DAY;
      changes.set(start, {
        ...changes.get(start),
        excludesCycle: previous.isExcluded,
        dismissedNotices,
      });
    }
    // Without "none" after the last day, the usual period length would extend the period.
    if (end !== null && end < today) {
      const endMarkerDate = addDays(end, 1);
      if (changes.has(endMarkerDate) || !days.get(endMarkerDate)?.flow) {
        changes.set(endMarkerDate, { ...changes.get(endMarkerDate), flow: 'none' });
      }
    }
  }
  return [...changes].map(([date, change]) => createDayEdit(days, date, change));
}

export function createExclusionEdits(
  days: CycleDays,
  cycle: CompletedCycle,
  isExcluded: boolean,
): CycleDayEdit[] {
  if (isExcluded) return [createDayEdit(days, cycle.start, { excludesCycle: true })];
  // The flag is on a later day if the member has since logged an earlier start.
  return listDates({ start: cycle.start, end: addDays(cycle.start, cycle.length - 1) })
    .filter((date) => days.get(date)?.excludesCycle)
    .map((date) => createDayEdit(days, date, { excludesCycle: false }));
}

export function createDismissalEdit(
  days: CycleDays,
  date: LocalDate,
  kind: NoticeKind,
): CycleDayEdit {
  const dismissedNotices = union(days.get(date)?.dismissedNotices ?? [], [kind]);
  return createDayEdit(days, date, { dismissedNotices });
}
