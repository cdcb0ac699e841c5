import { format, setISODay } from 'date-fns';

import { formatBullets, formatCount, formatList, formatTimeOfDay } from '../formatting.ts';
import { parseTime, parseWeekdays } from '../slots/calendar.ts';
import { parseHabitName, parseReminderTask } from '../slots/habitNames.ts';
import { createKeywordParser } from '../slots/keywords.ts';
import {
  createAnswer,
  createClarification,
  createProposal,
  findSlot,
  type Skill,
  type Turn,
} from '../turn.ts';
import { normalizeText } from '../understanding/normalization.ts';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

const parseReminderKind = createKeywordParser({
  water: 'water|hydrat\\w+|paa?ni|sip',
  period: 'period|cycle',
  workout: 'workouts?|exercis\\w+|gym|train\\w*|yoga|run|jog|walk\\w*|stretch\\w*|cardio|pilates',
  habit:
    'habits?|pills?|tablets?|medicines?|vitamins?|supplements?|meditat\\w+|journal\\w*|read|sleep|bed',
  meal: 'meals?|food|eat|breakfast|lunch|dinner|snacks?|khana|calories',
});

function describeWeekdays(weekdays: number[]): string {
  if (weekdays.length === EVERY_WEEKDAY.length) return 'every day';
  return `every ${formatList(weekdays.map((weekday) => format(setISODay(0, weekday), 'EEEE')))}`;
}

export const proposeHabit: Skill = ({ utterances, context }) => {
  const name = parseHabitName(utterances[0].text);
  if (!name)
    return createClarification('Which habit would you like to add? A few words are enough.');
  if (context.habits?.some((habit) => habit.name.toLowerCase() === name.toLowerCase())) {
    return createAnswer(`**${name}** is already one of your habits. You can tick it off on Today.`);
  }
  return createProposal(
    { type: 'add_habit', name },
    `Tap Apply to add **${name}** as a daily habit. It sticks best right after something that you already do every day.`,
  );
};

/** Prefers a habit that the member has, so that Apply creates no second one with other wording. */
function findReminderHabit(turn: Turn): string | undefined {
  const task = findSlot(turn, parseReminderTask);
  const habit = turn.context.habits?.find(
    ({ name }) =>
      turn.utterances.some(({ text }) => text.includes(normalizeText(name))) ||
      (task && name.toLowerCase().includes(task.toLowerCase())),
  );
  return habit?.name ?? task;
}

export const proposeReminder: Skill = (turn) => {
  const fullText = turn.utterances.map(({ text }) => text).join(' ');
  const namedKind = findSlot(turn, parseReminderKind);
  const time = findSlot(turn, (text) => parseTime(text, fullText));
  if (!time)
    return createClarification(
      `What time should I set the ${namedKind ? `${namedKind} ` : ''}reminder for?`,
    );
  const kind = namedKind ?? 'habit';
  const habitName = kind === 'habit' ? findReminderHabit(turn) : undefined;
  if (!namedKind && !habitName) {
    return createClarification(
      'Is that reminder for water, a workout, a meal, your period or a habit?',
    );
  }
  const days = findSlot(turn, parseWeekdays) ?? EVERY_WEEKDAY;
  const schedule = kind === 'period' ? 'shortly before your period is due' : describeWeekdays(days);
  const subject = habitName ? `a reminder for the habit **${habitName}**` : `a ${kind} reminder`;
  return createProposal(
    { type: 'set_reminder', kind, time, days, habitName },
    `Tap Apply to set ${subject} at **${formatTimeOfDay(time)}**, ${schedule}.`,
  );
};

export const describeHabits: Skill = ({ context: { habits = [] } }) => {
  if (habits.length === 0) {
    return createAnswer(
      'I don’t see any habits yet, so there’s no streak to show. Start with one small one: say “add a habit to walk after dinner”.',
    );
  }
  const doneCount = habits.filter(({ isDoneToday }) => isDoneToday).length;
  return createAnswer(
    `You've ticked **${doneCount} of ${formatCount(habits.length, 'habit')}** today.`,
    formatBullets(
      habits.map(
        ({ name, streakDays, isDoneToday }) =>
          `${name}: ${isDoneToday ? 'done' : 'still to do'}${streakDays > 0 ? `, ${streakDays}-day streak` : ''}`,
      ),
    ),
  );
};
