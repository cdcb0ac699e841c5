import { upperFirst } from 'es-toolkit';

import type { DaySummary } from '../contextSchema.ts';
import {
  formatBullets,
  formatCount,
  formatDay,
  formatDecimal,
  formatInteger,
  formatList,
  formatOnDay,
  formatWeight,
} from '../formatting.ts';
import { parseDates } from '../slots/calendar.ts';
import {
  createAnswer,
  findDay,
  findSlot,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { formatDailyValues, isAboutWeek } from './intakeLogs.ts';
import { findLiftAnswer } from './liftLogs.ts';
import { findNextPlanDay, findPlanDate } from './planChanges.ts';
import { describeWeightChange, MIN_WEIGHT_CHANGE_KG } from './relatedData.ts';
import { computeBmi } from './targetChanges.ts';

export function describeDayWorkouts({ workouts = [] }: DaySummary): string | undefined {
  const descriptions = workouts.map(
    ({ title, minutes, effort, kcal }) =>
      `${title} (${formatInteger(minutes)} min, effort ${effort}/10, about ${formatInteger(kcal)} kcal burned)`,
  );
  return formatList(descriptions) || undefined;
}

export const describeWeight: Skill = (turn) => {
  const { weight, profile } = turn.context;
  const latestKg = weight?.latestKg ?? profile?.weightKg;
  if (latestKg === undefined) {
    return createAnswer(
      "I don't see a weight entry yet. Tell me today's weight in kg or lb, and after a few entries I can show your trend and progress to your goal.",
    );
  }
  const bmi = hasMention(turn, /\b(?:bmi|healthy|height)\b/) ? computeBmi(turn) : undefined;
  const targetKg = profile?.lifeStage === 'pregnant' ? undefined : profile?.targetWeightKg;
  return createAnswer(
    joinSentences(
      `Your latest weight is **${formatWeight(turn, latestKg)}**${weight ? `, logged ${formatOnDay(turn, weight.date)}` : ''}.`,
      describeWeightChange(turn),
      targetKg !== undefined &&
        (Math.abs(latestKg - targetKg) < MIN_WEIGHT_CHANGE_KG
          ? "You're at your target."
          : `You're ${formatWeight(turn, Math.abs(latestKg - targetKg))} from your target of ${formatWeight(turn, targetKg)}.`),
    ),
    bmi !== undefined &&
      `Your BMI is ${formatDecimal(bmi)}. It's a rough guide that can't tell muscle from fat.`,
  );
};

function describeMissedDays(turn: Turn): string | undefined {
  const descriptions = (turn.context.plan?.days ?? [])
    .filter(({ date, status }) => status === 'pending' && date < turn.today)
    .map(({ date, title }) => `${title} ${formatOnDay(turn, date)}`);
  return descriptions.length > 0 ? `You missed ${formatList(descriptions)}.` : undefined;
}

export const describeWorkouts: Skill = async (turn) => {
  const liftAnswer = await findLiftAnswer(turn);
  if (liftAnswer) return liftAnswer;
  const date = findSlot(turn, (text) => parseDates(text, turn.today, 'past')[0]);
  if (date && !isAboutWeek(turn)) {
    const workouts = describeDayWorkouts(findDay(turn, date) ?? { date });
    return createAnswer(
      workouts
        ? `${upperFirst(formatOnDay(turn, date))} your workout was ${workouts}.`
        : `I don't see a workout logged ${formatOnDay(turn, date)}, so there are no training minutes or calories burned to count.`,
    );
  }
  const { workoutCount, workoutMinutes } = turn.context.week ?? {};
  const dailyValues = formatDailyValues(turn, describeDayWorkouts);
  if (!workoutCount && !dailyValues) {
    return createAnswer(
      "I don't see any workouts logged this week. Even a 10-minute session counts, and it's the easiest way to start.",
      describeMissedDays(turn),
    );
  }
  const skippedCount =
    turn.context.plan?.days.filter(({ status }) => status === 'skipped').length ?? 0;
  return createAnswer(
    joinSentences(
      workoutCount
        ? `You did **${formatCount(workoutCount, 'workout')}** in the last week${workoutMinutes ? `, ${formatInteger(workoutMinutes)} minutes in all` : ''}.`
        : 'Here are your recent workouts.',
      skippedCount > 0 && `You skipped ${formatCount(skippedCount, 'planned session')}.`,
      describeMissedDays(turn),
    ),
    dailyValues,
  );
};

export const describePlan: Skill = (turn) => {
  const days = turn.context.plan?.days ?? [];
  if (days.length === 0) {
    return createAnswer(
      'I don’t see a workout plan for today or this week. Say “make me a plan”, and I’ll suggest exercises for your goal and level.',
    );
  }
  if (isAboutWeek(turn) || hasMention(turn, /\bschedule\b/)) {
    const lines = days.map(
      ({ date, title, status }) =>
        `${upperFirst(formatDay(turn, date))}: ${title}${status === 'pending' ? '' : ` (${status})`}`,
    );
    return createAnswer("Here's your workout plan:", formatBullets(lines));
  }
  const nextDay = findNextPlanDay(turn);
  const date =
    findPlanDate(turn) ??
    (hasMention(turn, /\bnext (?!rest)/) ? nextDay?.date : undefined) ??
    turn.today;
  const planDay = days.find((day) => day.date === date);
  const dayName = upperFirst(formatDay(turn, date));
  if (planDay?.status !== 'pending') {
    const followingDay = findNextPlanDay(turn, date);
    return createAnswer(
      joinSentences(
        planDay
          ? `${dayName}'s workout, ${planDay.title}, is marked ${planDay.status}.`
          : `${dayName} is a **rest day** in your plan.`,
        followingDay &&
          `Your next workout is ${followingDay.title} ${formatOnDay(turn, followingDay.date)}.`,
      ),
    );
  }
  return createAnswer(
    `${dayName}'s workout in your plan is **${planDay.title}**${planDay.minutes ? `, about ${formatInteger(planDay.minutes)} minutes` : ''}.`,
    formatBullets(planDay.exercises.map(({ name }) => name)),
  );
};
