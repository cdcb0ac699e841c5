import { format, setISODay } from 'date-fns';
import { upperFirst } from 'es-toolkit';

import { formatBullets, formatList, formatTimeOfDay } from '../formatting.ts';
import { parseTime, parseWeekdays } from '../slots/calendar.ts';
import { parseReminderTask } from '../slots/habitNames.ts';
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
  water: 'water|hydrat\\w+|paa?ni|sip|drink(?! (?:my |a )?(?:milk|tea|shake|protein))',
  period: 'period|cycle',
  workout: 'workouts?|exercis\\w+|gym|train\\w*|yoga|run|jog|walk\\w*|stretch\\w*|cardio|pilates',
  habit:
    'habb?its?|pills?|tablets?|medicines?|vitamins?|supplements?|meditat\\w+|journal\\w*|read|sleep|bed',
  meal: 'meals?|food|eat|breakfast|lunch|dinner|snacks?|khana|calories',
});

function describeSchedule(kind: string, weekdays: number[]): string {
  if (kind === 'period') return 'shortly before your period is due';
  if (weekdays.length === EVERY_WEEKDAY.length) return 'every day';
  return `every ${formatList(weekdays.map((weekday) => format(setISODay(0, weekday), 'EEEE')))}`;
}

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
  const subject = habitName ? `a reminder for the habit **${habitName}**` : `a ${kind} reminder`;
  return createProposal(
    { type: 'set_reminder', kind, time, days, habitName },
    `Tap Apply to set ${subject} at **${formatTimeOfDay(time)}**, ${describeSchedule(kind, days)}.`,
  );
};

export const describeReminders: Skill = (turn) => {
  const askedKind = findSlot(turn, parseReminderKind);
  const lines = (turn.context.reminders ?? [])
    .filter(({ kind }) => kind === (askedKind ?? kind))
    .sort((a, b) => a.time.localeCompare(b.time))
    .map(
      ({ kind, time, days, habitName }) =>
        `${habitName ?? upperFirst(kind)}: **${formatTimeOfDay(time)}**, ${describeSchedule(kind, days)}`,
    );
  return createAnswer(
    lines.length > 0
      ? `These reminders are on:\n${formatBullets(lines)}`
      : `I don't see a ${askedKind ? `${askedKind} ` : ''}reminder that's switched on. Tell me a time, and I'll set one.`,
    'You can change them or turn them off under Reminders in Settings.',
  );
};
