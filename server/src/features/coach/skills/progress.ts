import {
  formatBullets,
  formatCount,
  formatDecimal,
  formatInteger,
  formatOnDay,
  formatWater,
} from '../formatting.ts';
import {
  createAnswer,
  findDay,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { describeDayWorkouts } from './activityLogs.ts';
import { describeMacros } from './intakeLogs.ts';
import { findKnowledgeText, findTopicText, MIN_SPECIFIC_SCORE } from './knowledge.ts';
import { findLogDate } from './logging.ts';
import { findNextPlanDay } from './planChanges.ts';
import { SHORTFALL_SHARE } from './recovery.ts';
import { describeWeightChange } from './relatedData.ts';

const MIN_STREAK_DAYS = 2;
const MIN_LOGGED_DAY_COUNT = 3;
const RECOMMENDED_SLEEP_HOURS = 8;

/** General encouragement is the fallback, so a loosely related entry is better. */
const MIN_ADVICE_SCORE = 0.12;

const PEP_TALK_REQUEST = /^(?:motivate|inspire|encourage) me\W*$/;

function formatTarget(target: string | number | undefined): string {
  return target === undefined
    ? ''
    : ` (target ${typeof target === 'number' ? formatInteger(target) : target})`;
}

function listAchievements(turn: Turn): string[] {
  const { week, habits = [], weight, profile } = turn.context;
  const [bestHabit] = habits.toSorted((a, b) => b.streakDays - a.streakDays);
  const isLosingAsPlanned = profile?.goal === 'lose_weight' && (weight?.change?.kg ?? 0) < 0;
  return [
    week?.workoutCount
      ? `You did **${formatCount(week.workoutCount, 'workout')}** in the last 7 days.`
      : undefined,
    isLosingAsPlanned ? describeWeightChange(turn) : undefined,
    bestHabit && bestHabit.streakDays >= MIN_STREAK_DAYS
      ? `You have a **${bestHabit.streakDays}-day streak** on “${bestHabit.name}”.`
      : undefined,
    (week?.loggedDayCount ?? 0) >= MIN_LOGGED_DAY_COUNT
      ? `You logged on **${week?.loggedDayCount} of 7 days**.`
      : undefined,
  ].filter((achievement) => achievement !== undefined);
}

/** Picks the average that falls furthest short of its target. */
function suggestFocus({ context: { week = {}, profile = {} } }: Turn): string {
  const [weakest] = [
    {
      average: week.averageProteinG,
      target: profile.proteinG,
      advice: 'add one protein food to your breakfast',
    },
    {
      average: week.averageWaterMl,
      target: profile.waterTargetMl,
      advice: 'drink a glass of water with every meal',
    },
    {
      average: week.averageSleepHours,
      target: RECOMMENDED_SLEEP_HOURS,
      advice: 'go to bed half an hour earlier',
    },
    {
      average: week.averageKcal,
      target: profile.kcalTarget,
      advice: 'eat closer to your calorie target, as too little slows recovery',
    },
    { average: week.workoutCount, target: 2, advice: 'fit in two short workouts' },
  ]
    .flatMap(({ average, target, advice }) =>
      average !== undefined && target ? { share: average / target, advice } : [],
    )
    .sort((a, b) => a.share - b.share);
  return weakest && weakest.share < SHORTFALL_SHARE
    ? `One focus for next week: ${weakest.advice}.`
    : 'That’s steady progress. Keep the same routine next week.';
}

export const reviewWeek: Skill = (turn) => {
  const { week = {}, profile = {} } = turn.context;
  const { workoutCount, averageKcal, averageProteinG, averageWaterMl, averageSleepHours } = week;
  const waterGoal = profile.waterTargetMl && formatWater(turn, profile.waterTargetMl);
  const lines = formatBullets([
    workoutCount !== undefined &&
      `Workouts: **${workoutCount}**${week.workoutMinutes ? ` (${formatInteger(week.workoutMinutes)} minutes in all)` : ''}`,
    averageKcal !== undefined &&
      `Calories: **${formatInteger(averageKcal)} kcal** a day${formatTarget(profile.kcalTarget)}`,
    averageProteinG !== undefined &&
      `Protein: **${formatInteger(averageProteinG)} g** a day${formatTarget(profile.proteinG)}`,
    averageWaterMl !== undefined &&
      `Water: **${formatWater(turn, averageWaterMl)}** a day${formatTarget(waterGoal)}`,
    averageSleepHours !== undefined &&
      `Sleep: **${formatDecimal(averageSleepHours)} hours** a night`,
  ]);
  if (!lines) {
    return createAnswer(
      "I don't see enough logged this week to review your progress. Log your meals, water and workouts for a few days, and I'll show your averages and one thing to focus on.",
    );
  }
  return createAnswer(
    "Here's your week, over the days you logged:",
    lines,
    joinSentences(describeWeightChange(turn), suggestFocus(turn)),
  );
};

export const reviewDay: Skill = (turn) => {
  const date = findLogDate(turn);
  const day = findDay(turn, date) ?? { date };
  const { kcalTarget, waterTargetMl } = turn.context.profile ?? {};
  const workouts = describeDayWorkouts(day);
  const nextDay = findNextPlanDay(turn);
  const lines = formatBullets([
    day.kcal !== undefined &&
      `Calories: **${formatInteger(day.kcal)} kcal**${formatTarget(kcalTarget)}`,
    ...describeMacros(turn, date),
    day.waterMl !== undefined &&
      `Water: **${formatWater(turn, day.waterMl)}**${formatTarget(waterTargetMl && formatWater(turn, waterTargetMl))}`,
    workouts && `Workout: ${workouts}`,
    nextDay?.date === date && `Still to do: ${nextDay.title}`,
  ]);
  return lines
    ? createAnswer(`Here's what you logged ${formatOnDay(turn, date)}:`, lines)
    : createAnswer(
        `I don't see anything logged ${formatOnDay(turn, date)}. Add a meal, some water or a workout, and I'll show your calories and progress.`,
      );
};

export const motivateMember: Skill = (turn) => {
  const advice = hasMention(turn, PEP_TALK_REQUEST)
    ? undefined
    : (findKnowledgeText(turn, MIN_SPECIFIC_SCORE) ??
      findTopicText(turn, ['habits', 'routines', 'weight', 'nutrition'], MIN_ADVICE_SCORE));
  const achievements = listAchievements(turn);
  const nextDay = findNextPlanDay(turn);
  return createAnswer(
    advice ??
      'Progress comes from showing up most of the time, not from perfect days, and motivation usually follows once you start.',
    achievements.length > 0 && `Look at what you've already done:\n${formatBullets(achievements)}`,
    nextDay?.date === turn.today
      ? `Try just the first 5 minutes of ${nextDay.title} today. If you still want to stop after that, stop.`
      : 'Pick one small step for today, such as a 10-minute walk. You can do this.',
  );
};

export const celebrateProgress: Skill = (turn) =>
  createAnswer(
    joinSentences(
      "That's great, well done! Progress is built from days like this.",
      ...listAchievements(turn).slice(0, 2),
    ),
    'Give your body some water, a meal with protein and a good night’s sleep, so that you recover and keep it going.',
  );
