import { format, setISODay } from 'date-fns';

import { capitalizeText, formatBullets, formatCount, formatList } from '../formatting.ts';
import { parseTime, parseWeekdays } from '../slots/calendar.ts';
import { createKeywordParser } from '../slots/keywords.ts';
import {
  createAnswer,
  createClarification,
  createProposal,
  findSlot,
  type Skill,
} from '../turn.ts';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** The wording around a habit's name, removed in this order. */
const HABIT_REQUEST_PATTERNS = [
  /\b(?:um+|uh|hey|please|kindly|for me|can you|could you|help me|let me|i want to|id like to|i would like to|i need to|lets)\b/g,
  /\b(?:(?:to|in|into|on|as|ki|ko|ka) )?(?:(?:a|an|my|the|one|ek) )?(?:(?:new|nayi|daily) )*(?:habits?|aadat|checklist|tick(?! off))(?: (?:list|tracker))?(?: (?:of|to|for|called|named|me)\b)?/g,
  /^[\s,.:-]*(?:(?:add|create|start|begin|build|make|set up|put|include|track|tracking|tick off|new|roz)\b[\s,.:-]*)+/,
  /\b(?:add it|add karo|add kar do|daal do|daalni hai|banao|karne|every ?day|each day|daily)\b/g,
  /^[\s,.:?!-]+|[\s,.:?!-]+$/g,
];

const parseReminderKind = createKeywordParser({
  water: 'water|hydrat\\w+|paa?ni|sip',
  period: 'period|cycle',
  workout: 'workouts?|exercis\\w+|gym|train\\w*|yoga|run|jog|walk\\w*|stretch\\w*|cardio|pilates',
  habit:
    'habits?|pills?|tablets?|medicines?|vitamins?|supplements?|meditat\\w+|journal\\w*|read|sleep|bed',
  meal: 'meals?|food|eat|breakfast|lunch|dinner|snacks?|khana|calories',
});

function parseHabitName(text: string): string {
  const name = HABIT_REQUEST_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ' '), text);
  return capitalizeText(name.replace(/\s+/g, ' ').trim());
}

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

export const proposeReminder: Skill = (turn) => {
  const fullText = turn.utterances.map(({ text }) => text).join(' ');
  const namedKind = findSlot(turn, parseReminderKind);
  const time = findSlot(turn, (text) => parseTime(text, fullText));
  if (!time)
    return createClarification(
      `What time should I set the ${namedKind ? `${namedKind} ` : ''}reminder for?`,
    );
  if (!namedKind && !/\bme to\b/.test(fullText)) {
    return createClarification(
      'Is that reminder for water, a workout, a meal, your period or a habit?',
    );
  }
  const kind = namedKind ?? 'habit';
  const days = findSlot(turn, parseWeekdays) ?? EVERY_WEEKDAY;
  const schedule = kind === 'period' ? 'shortly before your period is due' : describeWeekdays(days);
  return createProposal(
    { type: 'set_reminder', kind, time, days },
    `Tap Apply to set a ${kind} reminder for **${time}**, ${schedule}.`,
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
