import { orderBy, pick } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import type { CycleInsights } from '../cycle/insights';
import { describePattern } from '../cycle/patternText';
import { getFertility } from '../cycle/phases';
import type { CycleAnalysis } from '../cycle/types';
import { addDays, countDaysBetween, getTrailingRange, listDates, type LocalDate } from '../dates';
import type { HabitStatus } from '../habits/habits';
import { getMinimumAge } from '../profile/targets';
import { summarizeWeek, type WeekLogs } from '../progress/weeklyReview';
import { computeWeightTrend } from '../progress/weight';
import type { Profile, Schemas, StoredRecord } from '../records';
import type { Recovery } from '../recovery/assessment';
import { UNITS } from '../units';
import { omitMissing, summarizeDay } from './daySummaries';
import type { ChatMessage } from './messages';

export type CoachContext = Schemas['CoachContext'];

export interface ContextInput {
  today: LocalDate;
  profile: Profile;
  logs: WeekLogs;
  weights: readonly StoredRecord<'weightEntry'>[];
  cycle: CycleAnalysis;
  insights: CycleInsights;
  recovery: Recovery | null;
  plan: CoachContext['plan'];
  habits: HabitStatus[];
  foods: readonly StoredRecord<'food'>[];
  reminders: readonly StoredRecord<'reminder'>[];
  /** Oldest first. */
  messages: ChatMessage[];
  includesNotes: boolean;
}

const LIMITS = FIELD_LIMITS.CoachContext;

/** Today and the seven days before it. */
export const CONTEXT_DAY_COUNT = LIMITS.days.max;

const WEIGHT_CHANGE_DAY_COUNT = 30;
const MAX_SENTENCE_COUNT = 6;

const PROFILE_FIELDS = [
  'goal',
  'heightCm',
  'weightKg',
  'targetWeightKg',
  'fitnessLevel',
  'place',
  'diet',
  'kcalTarget',
  'proteinG',
  'carbG',
  'fatG',
  'waterTargetMl',
  'lifeStage',
  'equipment',
  'units',
] as const;

function summarizeWeight(entries: ContextInput['weights']): CoachContext['weight'] {
  const points = computeWeightTrend(entries);
  const latest = points.at(-1);
  if (!latest) return undefined;
  const startDate = addDays(latest.date, -WEIGHT_CHANGE_DAY_COUNT);
  const first = points.find((point) => point.date >= startDate)!;
  const change = {
    kg: latest.trendKg - first.trendKg,
    dayCount: countDaysBetween(first.date, latest.date),
  };
  return { latestKg: latest.kg, date: latest.date, change: first === latest ? undefined : change };
}

function summarizeCycle({ cycle, insights, today }: ContextInput): CoachContext['cycle'] {
  const { prediction, status } = cycle;
  if (!prediction) return undefined;
  const fertility = getFertility(cycle, today);
  return omitMissing({
    day: cycle.cycleDay,
    phase: cycle.phase,
    lastPeriodStart: cycle.cycles.at(-1)?.start,
    cycleLengthDays: status === 'regular' ? cycle.cycleLengthDays : null,
    nextPeriodStart: status === 'regular' ? prediction.nextStart : null,
    nextPeriodRange: prediction.range,
    daysLate: prediction.daysLate,
    ovulationDate: fertility?.ovulation,
    fertileWindow: fertility?.window,
    patterns: insights.patterns.slice(0, MAX_SENTENCE_COUNT).map(describePattern),
  });
}

/** Everything that a coach request tells the server about the member. */
export function createCoachContext(input: ContextInput): CoachContext {
  const { today, profile, logs, cycle, recovery } = input;
  const dates = listDates(getTrailingRange(today, CONTEXT_DAY_COUNT));
  const notes = dates
    .map((date) => ({ date, text: cycle.days.get(date)?.note ?? '' }))
    .filter(({ text }) => text);
  return {
    profile: { ...pick(profile, PROFILE_FIELDS), age: getMinimumAge(profile.birthYear, today) },
    days: dates.map((date) => summarizeDay(date, logs, cycle.days, UNITS[profile.units].weight)),
    week: omitMissing(summarizeWeek(logs, getTrailingRange(today, 7), today)),
    weight: summarizeWeight(input.weights),
    cycle: summarizeCycle(input),
    recovery: recovery
      ? {
          level: recovery.level === 'good' ? 'high' : recovery.level,
          reasons: recovery.reasons.map((reason) => reason.text),
        }
      : undefined,
    plan: input.plan,
    habits: input.habits.slice(0, LIMITS.habits.max).map(({ habit, streakDays, checkedDates }) => ({
      name: habit.data.name,
      streakDays,
      isDoneToday: checkedDates.has(today),
    })),
    reminders: input.reminders
      .filter(({ data }) => data.enabled)
      .slice(0, LIMITS.reminders.max)
      .map(({ data }) => ({
        ...pick(data, ['kind', 'time', 'days']),
        habitName: input.habits.find(({ habit }) => habit.id === data.habitId)?.habit.data.name,
      })),
    customFoods: orderBy(input.foods, ['updatedAt'], ['desc'])
      .slice(0, LIMITS.customFoods.max)
      .map(({ id, data }) => ({ id, ...pick(data, ['name', 'per100g', 'servingUnits']) })),
    messages: input.messages
      .slice(-LIMITS.messages.max)
      .map(({ data }) => pick(data, ['role', 'text', 'actionProposal'])),
    notes: input.includesNotes ? notes : undefined,
  };
}
