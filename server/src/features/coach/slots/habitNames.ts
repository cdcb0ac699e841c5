import { upperFirst } from 'es-toolkit';

import { DAY_MENTION } from './calendar.ts';
import { convertNumberWords } from './numbers.ts';

const POLITENESS =
  /\b(?:um+|uh|hey|please|kindly|for me|can you|could you|help me|let me|i want to|id like to|i would like to|i need to|lets)\b/g;
const RECURRENCE = /\b(?:every ?day|each day|daily)\b/g;
const OUTER_PUNCTUATION = /^[\s,.:?!-]+|[\s,.:?!-]+$/g;

/** The wording around the name in a request for a habit, removed in this order. */
const HABIT_REQUEST_PATTERNS = [
  POLITENESS,
  /\b(?:(?:to|in|into|on|as|ki|ko|ka) )?(?:(?:a|an|my|the|one|ek) )?(?:(?:new|nayi|daily) )*(?:habits?|aadat|checklist|tick(?! off))(?: (?:list|tracker))?(?: (?:of|to|for|called|named|me)\b)?/g,
  /^[\s,.:-]*(?:(?:add|create|start|begin|build|make|set up|put|include|track|tracking|tick off|new|roz)\b[\s,.:-]*)+/,
  /\b(?:add it|add karo|add kar do|daal do|daalni hai|banao|karne)\b/g,
  RECURRENCE,
  OUTER_PUNCTUATION,
];

/** The schedule in a request for a reminder, removed in this order. */
const SCHEDULE_PATTERNS = [
  /\b(?:at|by|around) (?:(?:half|quarter) (?:past|to) )?(?:\d[\d:. ]*|noon|midnight)(?:[ap]\.? ?m\b|o ?clock)?|\b\d[\d:.]* ?[ap]m\b/g,
  /\b(?:in the|every|each|at|on) (?:morning|afternoon|evening|night|week ?day|week ?end)s?\b/g,
  new RegExp(`(?:(?:on|every|and) )?(?:${DAY_MENTION.source})`, 'g'),
  RECURRENCE,
  POLITENESS,
];

function removePatterns(text: string, patterns: RegExp[]): string {
  const rest = patterns.reduce((result, pattern) => result.replace(pattern, ' '), text);
  return rest.replace(/\s+/g, ' ').trim();
}

/** Parses the name in a request such as "add a habit to walk after dinner". */
export function parseHabitName(text: string): string | undefined {
  return upperFirst(removePatterns(text, HABIT_REQUEST_PATTERNS)) || undefined;
}

/** Parses the task in a request such as "remind me to take my tablet at 9 pm". */
export function parseReminderTask(text: string): string | undefined {
  const request = removePatterns(convertNumberWords(text), SCHEDULE_PATTERNS);
  const task = /\b(?:me|reminder|alarm) (?:to|about|for) ([a-z][^,.?!]*)/.exec(request)?.[1];
  return task && parseHabitName(task);
}
