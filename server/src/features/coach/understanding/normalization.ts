import { z } from 'zod';

import { readDataFile } from '../dataFiles.ts';

const ReplacementsSchema = z.record(z.string(), z.array(z.string()));

/** Returns a function that replaces whole words by the table in `fileName`, longest first. */
function createReplacer(fileName: string): (text: string) => string {
  const replacements = new Map(
    Object.entries(readDataFile(fileName, ReplacementsSchema)).flatMap(([replacement, variants]) =>
      variants.map((variant) => [variant.normalize('NFKC'), replacement] as const),
    ),
  );
  const alternatives = [...replacements.keys()].sort((a, b) => b.length - a.length).join('|');
  const pattern = new RegExp(`(?<![\\p{L}\\p{M}])(?:${alternatives})(?![\\p{L}\\p{M}])`, 'gu');
  return (text) => text.replace(pattern, (variant) => replacements.get(variant) ?? variant);
}

const expandShorthand = createReplacer('shorthand.yaml');

export const translateHinglish = createReplacer('hinglish.yaml');

/** Lowercases `text`, drops apostrophes, emoji and thousands separators, and expands shorthand. */
export function normalizeText(text: string): string {
  const plainText = text
    .replace(/(\d)?½/g, (_match, whole?: string) => `${whole ?? 0}.5`)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’`\p{Cf}]/gu, '')
    .replace(/(?<=\d),(?=\d{3}(?!\d))/g, '')
    .replace(/&/g, ' and ')
    .replace(/\n+/g, '. ')
    .replace(/[^\p{L}\p{M}\d.,:;?!/+-]+/gu, ' ')
    .replace(/(\p{L})\1{2,}/gu, '$1$1')
    .replace(/(?<=\d)(?=\p{L}{3})/gu, ' ');
  return expandShorthand(plainText.replace(/\b2 (day|moro|nite)\b/g, '2$1')).trim();
}

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}]+|\d+(?:\.\d+)?/gu) ?? [];
}
