import { z } from 'zod';

import { readDataFile } from '../dataFiles.ts';
import { splitWords } from '../understanding/normalization.ts';
import { DAY_MENTION } from './calendar.ts';
import { convertNumberWords } from './numbers.ts';

const MAX_MENTION_COUNT = 12;
const MAX_NAME_WORD_COUNT = 5;

const FOOD_WORDS = readDataFile(
  'foodWords.yaml',
  z.object({
    units: z.record(z.string(), z.object({ grams: z.number(), words: z.array(z.string()) })),
    fillers: z.string(),
  }),
);

const FILLERS = new Set(splitWords(FOOD_WORDS.fillers));

const UNITS = new Map(
  Object.entries(FOOD_WORDS.units).flatMap(([label, { grams, words }]) =>
    [label, ...words].map((word) => [word, { label, grams }] as const),
  ),
);

const SEPARATOR =
  /[,;:+?!]|\.(?!\d)| - |\b(?:and|with|plus|aur|or|vs|versus|than|then|also|ke saath|ke sath|but|just|only|so)\b/;
const CLOCK_TIME = /\b(?:at|around) \d[\d:.]* ?(?:am|pm)?|\b\d[\d:.]* ?(?:am|pm|baje)\b/g;
const EXCLUDED_FOOD =
  /\b(?:no|not|without|skipped|didnt (?:have|eat|take)|instead of|bina) (?:any |the )?\w+/g;
const NUTRIENT_QUESTION =
  /(?<!low |full )\bfats?\b|\bproteins?\b(?! (?:shake|bar|powder))|\bmuch sugar\b|\bsugar (?=in\b)/g;

/** The conjunction inside one dish's name. Underscores around it hide it from the other patterns. */
const CONJUNCTION_IN_NAME =
  /(?<=\b(?:mac|macaroni|sweet|hot) )and(?= (?:cheese|sour)\b)|(?<=\b(?:oats|muesli|cornflakes|granola|shake) )with(?= (?:milk|water|yogurt)\b)|(?<=\b(?:chai|coffee) )without(?= sugar\b)/g;

export interface FoodMention {
  words: string[];
  quantity?: number;
  /** `grams` is the unit's usual weight, for a food that does not define the unit. */
  unit?: { label: string; grams: number };
}

/** Lists the words of a food's normalized name that a mention of it would keep. */
export function listNameWords(name: string): string[] {
  return splitWords(name).filter(
    (word) => !FILLERS.has(word) && !UNITS.has(word) && !/^\d/.test(word),
  );
}

/** A number starts a new mention ("2 roti 1 dal") unless it ends the phrase ("paneer 100 g"). */
function parsePhrase(phrase: string): FoodMention[] {
  const mentions: FoodMention[] = [];
  let mention: FoodMention = { words: [] };
  const isNameFirst = /^\D*[a-z]{3} \d[\d.]* ?[a-z]*\s*$/.test(phrase);
  for (const word of splitWords(phrase)) {
    const unit = UNITS.get(word);
    if (/^\d/.test(word)) {
      if (mention.words.length > 0) mentions.push(mention);
      mention = { words: [], quantity: Number(word) };
    } else if (unit) {
      mention.unit ??= unit;
    } else if (!FILLERS.has(word)) {
      mention.words.push(word);
    }
  }
  const lastMention = mentions.at(-1);
  if (mention.words.length > 0) mentions.push(mention);
  else if (lastMention && (isNameFirst || lastMention.quantity === undefined)) {
    Object.assign(lastMention, { ...mention, words: lastMention.words });
  }
  return mentions;
}

/** Splits `text` into the foods that it may name, each with its quantity and unit if given. */
export function parseFoodMentions(text: string): FoodMention[] {
  return convertNumberWords(text)
    .replace(CONJUNCTION_IN_NAME, '_$&_')
    .replace(CLOCK_TIME, ',')
    .replace(DAY_MENTION, ',')
    .replace(EXCLUDED_FOOD, ',')
    .replace(NUTRIENT_QUESTION, ',')
    .split(SEPARATOR)
    .flatMap(parsePhrase)
    .slice(0, MAX_MENTION_COUNT)
    .map((mention) => ({ ...mention, words: mention.words.slice(-MAX_NAME_WORD_COUNT) }));
}
