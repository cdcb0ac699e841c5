import { fromDayNumber, toDayNumber, type LocalDate } from '@/domain/dates';

import type { CompletedCycle, Cycle, CycleDay, CycleDays, CycleEntry } from './types';

/** A flow day starts a period only after this many flow-free days. */
export const MIN_FLOW_FREE_DAYS = 10;

/** Flow after a longer break is bleeding between periods and does not extend the period. */
const MAX_BREAK_DAYS = 2;

/** The flow days of one cycle, as day numbers. */
interface FlowGroup {
  start: LocalDate;
  lastFlowDate: LocalDate;
  startDay: number;
  periodEndDay: number;
  isExcluded: boolean;
}

export function isFlow(flow: CycleDay['flow'] | undefined): boolean {
  return flow === 'light' || flow === 'medium' || flow === 'heavy';
}

export function isCompleted(cycle: Cycle): cycle is CompletedCycle {
  return cycle.length !== null;
}

function groupFlowDays(entries: readonly CycleEntry[]): FlowGroup[] {
  const flowEntries = entries
    .filter(({ data }) => isFlow(data.flow))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
  const groups: FlowGroup[] = [];
  let group: FlowGroup | undefined;
  let previousDay = -Infinity;

  for (const { date, data } of flowEntries) {
    const day = toDayNumber(date);
    if (!group || day - previousDay > MIN_FLOW_FREE_DAYS) {
      group = {
        start: date,
        lastFlowDate: date,
        startDay: day,
        periodEndDay: day,
        isExcluded: false,
      };
      groups.push(group);
    } else if (day - group.periodEndDay <= MAX_BREAK_DAYS + 1) {
      group.periodEndDay = day;
      group.lastFlowDate = date;
    }
    if (data.excludesCycle) group.isExcluded = true;
    previousDay = day;
  }
  return groups;
}

/** Oldest first. `entries` may be in any order. */
export function listPeriodStarts(entries: readonly CycleEntry[]): LocalDate[] {
  return groupFlowDays(entries).map(({ start }) => start);
}

interface CycleOptions {
  days: CycleDays;
  today: LocalDate;
  /** The latest period counts as in progress for at least this long, unless "none" ends it. */
  minPeriodLength: number;
}

function measurePeriod(group: FlowGroup, options: CycleOptions): number | null {
  const { startDay, periodEndDay } = group;
  const length = periodEndDay - startDay + 1;
  const lastOpenDay = Math.max(startDay + options.minPeriodLength, periodEndDay + MAX_BREAK_DAYS);
  if (length > 1 && toDayNumber(options.today) > lastOpenDay) return length;

  const nextFlow = options.days.get(fromDayNumber(periodEndDay + 1))?.flow;
  return nextFlow === 'none' ? length : null;
}

/** Splits `entries` into cycles, oldest first. */
export function listCycles(entries: readonly CycleEntry[], options: CycleOptions): Cycle[] {
  return groupFlowDays(entries).map((group, index, groups) => {
    const nextGroup = groups[index + 1];
    return {
      start: group.start,
      length: nextGroup ? nextGroup.startDay - group.startDay : null,
      lastFlowDate: group.lastFlowDate,
      periodLength: measurePeriod(group, options),
      isExcluded: group.isExcluded,
    };
  });
}

/** The latest cycle that starts on or before `date`. */
export function findCycle(cycles: readonly Cycle[], date: LocalDate): Cycle | undefined {
  return cycles.findLast(({ start }) => start <= date);
}

/** The completed cycles that the member has not excluded. */
export function listIncludedCycles(cycles: readonly Cycle[]): CompletedCycle[] {
  return cycles.filter(isCompleted).filter(({ isExcluded }) => !isExcluded);
}
