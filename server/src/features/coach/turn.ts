import type { Catalogue } from './catalogue.ts';
import type { CoachContext, DaySummary } from './contextSchema.ts';
import type { KnowledgeMatch } from './knowledge/retrieval.ts';
import { type ActionProposal, ActionProposalSchema } from './proposalSchema.ts';
import type { CoachReply } from './schemas.ts';
import type { Utterance } from './understanding/analyzer.ts';
import { splitWords } from './understanding/normalization.ts';

/** Everything that a skill knows about one message. */
export interface Turn {
  /** The message, followed by the earlier messages that it continues, newest first. */
  utterances: [Utterance, ...Utterance[]];
  context: CoachContext;
  /** The member's local date, `YYYY-MM-DD`. */
  today: string;
  /** The member's local hour, 0 to 23. */
  hour: number;
  /** Every knowledge entry, best match first. */
  knowledgeMatches: KnowledgeMatch[];
  catalogue: Catalogue;
}

export type Skill = (turn: Turn) => CoachReply | Promise<CoachReply>;

/** Returns the value that `parse` finds in the newest utterance that has one. */
export function findSlot<Value>(
  turn: Turn,
  parse: (text: string) => Value | undefined,
): Value | undefined {
  return turn.utterances.map(({ text }) => parse(text)).find((value) => value !== undefined);
}

export function hasMention(turn: Turn, pattern: RegExp): boolean {
  return turn.utterances.some(
    ({ text, englishText }) => pattern.test(text) || pattern.test(englishText),
  );
}

/** Lists the words of `name` with which a word of the message begins. */
export function listMentionedWords({ utterances }: Turn, name: string): string[] {
  const messageWords = splitWords(utterances[0].text);
  return splitWords(name.toLowerCase()).filter((nameWord) =>
    messageWords.some((word) => word.startsWith(nameWord)),
  );
}

export function findDay(turn: Turn, date: string): DaySummary | undefined {
  return turn.context.days?.find((day) => day.date === date);
}

type OptionalText = string | false | undefined;

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function createAnswer(...paragraphs: OptionalText[]): CoachReply {
  return { kind: 'answer', text: paragraphs.filter(Boolean).join('\n\n'), actionProposal: null };
}

export function createClarification(text: string): CoachReply {
  return { kind: 'clarification', text, actionProposal: null };
}

/** Asks again if `actionProposal` holds a value that the app's records would refuse. */
export function createProposal(
  actionProposal: ActionProposal,
  ...paragraphs: OptionalText[]
): CoachReply {
  if (!ActionProposalSchema.safeParse(actionProposal).success) {
    return createClarification(
      "That's outside the range I can save. Could you check it and tell me again?",
    );
  }
  return { ...createAnswer(...paragraphs), actionProposal };
}
