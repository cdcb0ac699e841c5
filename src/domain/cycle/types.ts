import type { DateRange, LocalDate } from '@/domain/dates';
import type { Profile, RecordData } from '@/domain/records';

export type CycleDay = RecordData<'cycleDay'>;
export type Flow = NonNullable<CycleDay['flow']>;
export type NoticeKind = NonNullable<CycleDay['dismissedNotices']>[number];
export type LifeStage = Profile['lifeStage'];
export type Phase = 'menstrual' | 'follicular' | 'ovulatory' | 'luteal';

export type CycleSettings = Pick<
  Profile,
  'cycleLengthDays' | 'periodLengthDays' | 'lifeStage' | 'lifeStageSince'
>;

export interface CycleEntry {
  date: LocalDate;
  data: CycleDay;
}

export type CycleDays = ReadonlyMap<LocalDate, CycleDay>;

export interface Cycle {
  start: LocalDate;
  /** Null for the cycle in progress. */
  length: number | null;
  /** The last logged flow day of the period that starts the cycle. */
  lastFlowDate: LocalDate;
  /** Null while the period is in progress, or when only its start is logged. */
  periodLength: number | null;
  isExcluded: boolean;
}

export interface CompletedCycle extends Cycle {
  length: number;
}

export interface Prediction {
  /** The estimated start, or the start of `range` when cycles are irregular. */
  nextStart: LocalDate;
  /** The dates on which the next period is likely to start. */
  range: DateRange;
  /** Days past `nextStart`, or past the end of `range` when cycles are irregular; otherwise 0. */
  daysLate: number;
  /** The next three periods; empty when the period is late or cycles are irregular. */
  periods: DateRange[];
}

/**
 * - `empty`: no period is logged.
 * - `paused`: the life stage has no periods.
 * - `waiting`: the latest period long predates the current life stage.
 * - `stale`: the next period is so late that she has more likely stopped logging.
 */
export type CycleStatus = 'empty' | 'paused' | 'waiting' | 'stale' | 'regular' | 'irregular';

export interface CycleAnalysis {
  today: LocalDate;
  status: CycleStatus;
  settings: CycleSettings;
  days: CycleDays;
  /** Oldest first; the last one is in progress. */
  cycles: Cycle[];
  /** The mean of the logged lengths, or the profile's value when none is usable. */
  cycleLengthDays: number;
  periodLengthDays: number;
  /** Whether ovulation, the fertile window and the non-menstrual phases apply. */
  hasOvulation: boolean;
  prediction: Prediction | null;
  /** The days since the last predicted start, for a stale history only. */
  staleDaysLate: number | null;
  /** 1 on the first day of the latest period. */
  cycleDay: number | null;
  phase: Phase | null;
}
