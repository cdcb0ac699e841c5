import { adaptAnswer } from '../knowledge/entries.ts';
import type { CoachReply } from '../schemas.ts';
import {
  createAnswer,
  createClarification,
  listMentionedWords,
  type Skill,
  type Turn,
} from '../turn.ts';
import { describeRelatedData } from './relatedData.ts';
import { findReasonAgainstDeficit } from './targetChanges.ts';

/** Below this score the best entry is usually about something else. */
const MIN_RELEVANT_SCORE = 0.13;

/** An entry with this score is about the very situation in the message. */
export const MIN_SPECIFIC_SCORE = 0.28;

/** Entries of these topics may advise eating less. */
const DEFICIT_TOPICS = new Set(['weight', 'fasting']);

/** Returns the best entry's answer, adapted to the member, if it scores at least `minScore`. */
export function findKnowledgeText(turn: Turn, minScore = MIN_RELEVANT_SCORE): string | undefined {
  const [match] = turn.knowledgeMatches;
  if (!match || match.score < minScore) return undefined;
  const text = adaptAnswer(match.entry, turn.context.profile);
  const reason = DEFICIT_TOPICS.has(match.entry.topic) && findReasonAgainstDeficit(turn);
  return reason
    ? `Eating less isn't advised ${reason}, so talk to your doctor first.\n\n${text}`
    : text;
}

/** Like `findKnowledgeText`, among the entries of `topics` only. */
export function findTopicText(turn: Turn, topics: string[], minScore?: number): string | undefined {
  const knowledgeMatches = turn.knowledgeMatches.filter(({ entry }) =>
    topics.includes(entry.topic),
  );
  return findKnowledgeText({ ...turn, knowledgeMatches }, minScore);
}

/** True if the message has words of `name`, and the best entry's questions have them all. */
export function isEntryAbout(turn: Turn, name: string): boolean {
  const questionText = turn.knowledgeMatches[0]?.entry.questions.join(' ') ?? '';
  const words = listMentionedWords(turn, name);
  return words.length > 0 && words.every((word) => questionText.includes(word));
}

export function findKnowledgeAnswer(turn: Turn): CoachReply | undefined {
  const text = findKnowledgeText(turn);
  return text === undefined ? undefined : createAnswer(text);
}

export const askForDetails = (): CoachReply =>
  createClarification(
    "I'm not sure I understood. Could you say a little more? I can help with food, workouts, water, your cycle, sleep and habits.",
  );

export const answerFromKnowledge: Skill = (turn) => {
  const text = findKnowledgeText(turn);
  return text === undefined ? askForDetails() : createAnswer(text, describeRelatedData(turn));
};
