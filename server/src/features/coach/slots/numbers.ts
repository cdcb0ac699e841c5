import { round } from 'es-toolkit';

const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const HINDI_NUMBERS = {
  ek: 1,
  teen: 3,
  char: 4,
  chaar: 4,
  paanch: 5,
  panch: 5,
  chhe: 6,
  che: 6,
  saat: 7,
  aath: 8,
  nau: 9,
  das: 10,
  dus: 10,
  gyarah: 11,
  barah: 12,
  aadha: 0.5,
  aadhi: 0.5,
  adha: 0.5,
  dedh: 1.5,
  dhai: 2.5,
  dhaai: 2.5,
};

const NUMBER_WORDS = new Map<string, number>([
  ...ONES.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
  ...Object.entries(HINDI_NUMBERS),
]);

/** Hindi "do" is two, unless it ends a verb ("kar do") or is the English verb. */
const HINDI_TWO =
  /(?<!\b(?:kar|laga|likh|daal|bana|hata|badha|badal|de|i|to|you|we|can|please|lets|just|ill|will|should) )\bdo(?= (?!i\b|you\b|not\b|it\b|a\b|my\b|the\b|that\b|we\b|\d)\w)/g;

type Rewrite = [pattern: RegExp, rewrite: (...groups: number[]) => number];

/** Applied in order, once number words are digits. */
const REWRITES: Rewrite[] = [
  [/\b([2-9]0)[ -]([1-9])\b(?![.:/]\d)/g, (tens, ones) => tens + ones],
  [/\b(\d+)(?: point |,)(\d)\b/g, (whole, tenths) => whole + tenths / 10],
  [/\b([1-3])\/([2-4])\b/g, (numerator, denominator) => numerator / denominator],
  [/\b(\d+) (?:and )?(?:an? )?(?:half|0\.5)\b/g, (whole) => whole + 0.5],
  [/\b(?:saade|sade|sadhe|saadhe) (\d+)\b/g, (whole) => whole + 0.5],
  [/\b(?:sawa|sava) (\d+)\b/g, (whole) => whole + 0.25],
  [/\bpaune (\d+)\b/g, (whole) => whole - 0.25],
  [
    /\b(\d+(?:\.\d+)?) (?:hundred|sau)\b(?: (?:and )?(\d\d?)\b)?/g,
    (hundreds, rest) => hundreds * 100 + rest,
  ],
  [
    /\b(\d+(?:\.\d+)?) ?(?:thousand|hazaa?r|k)\b(?: (?:and )?(\d{1,3})\b)?/g,
    (thousands, rest) => thousands * 1000 + rest,
  ],
  [/\b(?:an? )?half\b(?! past)(?: of)?(?: an?\b)?/g, () => 0.5],
  [/\b3 (?:quarters?|fourths?)(?: of)?(?: an?\b)?/g, () => 0.75],
  [/\b(?:a )?quarter\b(?! past| to)(?: of)?(?: an?\b)?/g, () => 0.25],
  [/\b(?:a )?couple(?: of)?\b/g, () => 2],
];

/** Rewrites English and Hindi number words, fractions and separators in `text` as plain digits. */
export function convertNumberWords(text: string): string {
  const digitText = text
    .replace(HINDI_TWO, '2')
    .replace(/\ba (?=hundred|thousand)/g, '1 ')
    .replace(/\b(\d+,\d\d)\b/g, (number) => number.replace(',', '.'))
    .replace(/[a-z]+/g, (word) => String(NUMBER_WORDS.get(word) ?? word));
  return REWRITES.reduce(
    (result, [pattern, rewrite]) =>
      result.replace(pattern, (_match, first?: string, second?: string) =>
        String(round(rewrite(Number(first), Number(second ?? 0)), 2)),
      ),
    digitText,
  );
}
