import { getGuidance } from '../cycle/guidance';
import type { CycleInsights } from '../cycle/insights';
import { describePattern } from '../cycle/patternText';
import type { CycleAnalysis } from '../cycle/types';
import { getTrailingRange, isInRange, toDayNumber } from '../dates';
import { formatNumber } from '../numbers';
import { averageLoggedDays, sumByDate } from '../progress/dailyTotals';
import type { WeekLogs } from '../progress/weeklyReview';
import type { Profile } from '../records';
import type { Recovery } from '../recovery/assessment';

interface TipInput extends Pick<WeekLogs, 'foodLogs' | 'sessions'> {
  profile: Profile;
  cycle: CycleAnalysis;
  insights: CycleInsights;
  recovery: Recovery | null;
}

const MIN_LOGGED_DAY_COUNT = 3;
const MIN_WORKOUT_COUNT = 2;
const LOW_PROTEIN_SHARE = 0.75;

const LOW_RECOVERY_TIP =
  'Running low today? Ask me for a lighter workout, or for ways to sleep better.';

const LOW_RECOVERY_AFTER_WORKOUT_TIP =
  'You’ve done enough for today. Ask me for ways to sleep better.';

const PROTEIN_SOURCES: Record<Profile['diet'], string> = {
  vegan: 'Tofu, soya chunks or an extra katori of dal',
  veg: 'Paneer, curd or an extra katori of dal',
  eggetarian: 'Two eggs or some paneer',
  non_veg: 'Eggs, chicken or fish',
};

function createProteinTip({ foodLogs, profile, cycle: { today } }: TipInput): string | undefined {
  const totals = sumByDate(foodLogs, (log) => log.data.protein);
  const grams = averageLoggedDays(totals, getTrailingRange(today, 7), today);
  if (
    grams === null ||
    totals.size < MIN_LOGGED_DAY_COUNT ||
    grams >= profile.proteinG * LOW_PROTEIN_SHARE
  )
    return undefined;
  return `You’ve averaged ${formatNumber(grams)} g of protein a day, of ${profile.proteinG} g. ${PROTEIN_SOURCES[profile.diet]} would close some of the gap.`;
}

function createWorkoutTip({ sessions, cycle: { today } }: TipInput): string | undefined {
  const workoutCount = sessions.filter(({ date }) =>
    isInRange(date, getTrailingRange(today, 7)),
  ).length;
  return workoutCount < MIN_WORKOUT_COUNT
    ? undefined
    : `${workoutCount} workouts in the last 7 days. That consistency is what builds fitness.`;
}

/** Low recovery comes first. Otherwise the days rotate through what her own logs show. */
export function createDailyTip(input: TipInput): string {
  const { recovery, insights, cycle, sessions } = input;
  if (recovery?.level === 'low') {
    const hasTrained = sessions.some(({ date }) => date === cycle.today);
    return hasTrained ? LOW_RECOVERY_AFTER_WORKOUT_TIP : LOW_RECOVERY_TIP;
  }

  const personalTips = [
    insights.currentPatterns.map(describePattern)[0],
    createProteinTip(input),
    createWorkoutTip(input),
  ].filter((tip) => tip !== undefined);
  const tips = personalTips.length > 0 ? personalTips : Object.values(getGuidance(cycle));
  return tips[toDayNumber(cycle.today) % tips.length]!;
}
