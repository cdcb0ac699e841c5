import { upperFirst } from 'es-toolkit';

import { formatBullets, formatDay } from '../formatting.ts';
import type { CoachReply } from '../schemas.ts';
import { findNamedExercise } from '../slots/exerciseNames.ts';
import { createAnswer, hasMention, listMentionedWords, type Turn } from '../turn.ts';

/** A question without one of these words is about whole workouts. */
const LIFT_QUESTION = /\b(?:heav\w+|lift\w*|weights?|kgs?|reps|sets|best|record|pr|max)\b/;

const MAX_LINE_COUNT = 6;

const HISTORY_HINT =
  'For older workouts and your records, open Workouts, then History, then Progress by exercise.';

/** Lists the logged exercises whose names share the most words with the message, newest first. */
function listMentionedLifts(turn: Turn): string[] {
  const lifts = (turn.context.days ?? [])
    .toSorted((a, b) => b.date.localeCompare(a.date))
    .flatMap(({ date, exercises = [] }) =>
      exercises.map(({ name, sets }) => ({
        line: `${upperFirst(formatDay(turn, date))}, ${name}: **${sets}**`,
        wordCount: listMentionedWords(turn, name).length,
      })),
    );
  const maxWordCount = Math.max(1, ...lifts.map(({ wordCount }) => wordCount));
  return lifts.filter(({ wordCount }) => wordCount === maxWordCount).map(({ line }) => line);
}

/** Answers a question about the sets of a named exercise; undefined for any other question. */
export async function findLiftAnswer(turn: Turn): Promise<CoachReply | undefined> {
  if (!hasMention(turn, LIFT_QUESTION)) return undefined;
  const exercise = findNamedExercise(turn.utterances[0].text, await turn.catalogue.listExercises());
  if (exercise?.type !== 'strength') return undefined;
  const lines = listMentionedLifts(turn).slice(0, MAX_LINE_COUNT);
  return createAnswer(
    lines.length > 0
      ? `Here are your sets from the last 7 days:\n${formatBullets(lines)}`
      : "I don't see that exercise in your workouts of the last 7 days.",
    HISTORY_HINT,
  );
}
