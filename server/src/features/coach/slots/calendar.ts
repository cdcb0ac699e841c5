import { addDays, format, getISODay, parseISO } from 'date-fns';

import { convertNumberWords } from './numbers.ts';

/** Monday first, as in ISO 8601. */
const WEEKDAY_PATTERNS = [
  'mon(?:days?)?|som[vw]aa?r',
  'tue(?:s|sdays?)?|mangal[vw]aa?r',
  'wed(?:nesdays?)?|budh[vw]aa?r',
  'thu(?:rs?|rsdays?)?|guru[vw]aa?r',
  'fri(?:days?)?|shukra[vw]aa?r',
  'saturdays?|shani[vw]aa?r',
  'sundays?|ravi[vw]aa?r',
].map((pattern) => new RegExp(`\\b(?:${pattern})\\b`));

export const DAY_MENTION = new RegExp(
  [
    '\\b(?:day before yesterday|day after tomorrow|\\d days? ago|last nights?|yesterday|tomorrow|today|tonight|this (?:morning|afternoon|evening)|aaj|kal|parso)\\b',
    ...WEEKDAY_PATTERNS.map(({ source }) => source),
  ].join('|'),
  'g',
);

const RELATIVE_DAY_OFFSETS: [pattern: RegExp, offset: number][] = [
  [/day before/, -2],
  [/day after/, 2],
  [/yesterday|last night/, -1],
  [/tomorrow/, 1],
];

const TIME_OF_DAY =
  /\b(?<prefix>at |for |to |by |around |half past |quarter past |quarter to )?(?<hour>\d\d?)(?:[:. ]?(?<minute>[0-5]\d))? ?(?<suffix>[ap]\.? ?m\b|o ?clock|baje|hrs)?(?![\d.]*\d| ?(?:glass|lit|ml|l\b|minutes|hour|times|days|steps|pages|cups))/g;

const MINUTE_OFFSETS: Record<string, number> = {
  'half past ': 30,
  'quarter past ': 15,
  'quarter to ': -15,
};

/** Whether a weekday, or Hindi "kal", means the last such day or the next one. */
type Tense = 'past' | 'future';

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

function getDayOffset(mention: string, today: string, tense: Tense): number {
  const sign = tense === 'past' ? -1 : 1;
  const weekday = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(mention)) + 1;
  if (weekday > 0) return sign * ((7 + sign * (weekday - getISODay(parseISO(today)))) % 7);
  if (mention === 'kal') return sign;
  if (mention === 'parso') return 2 * sign;
  if (mention.endsWith('ago')) return -parseInt(mention, 10);
  return RELATIVE_DAY_OFFSETS.find(([pattern]) => pattern.test(mention))?.[1] ?? 0;
}

/** Lists the dates that `text` names, in its order. */
export function parseDates(text: string, today: string, tense: Tense): string[] {
  const mentions = convertNumberWords(text).match(DAY_MENTION) ?? [];
  return mentions.map((mention) => shiftDate(today, getDayOffset(mention, today, tense)));
}

/** Returns the ISO weekdays that `text` names. */
export function parseWeekdays(text: string): number[] | undefined {
  if (/\bweek ?days?\b|\bmon\w* (?:to|through|-) fri/.test(text)) return [1, 2, 3, 4, 5];
  if (/\bweek ?ends?\b/.test(text)) return [6, 7];
  const weekdays = WEEKDAY_PATTERNS.flatMap((pattern, index) =>
    pattern.test(text) ? index + 1 : [],
  );
  return weekdays.length > 0 ? weekdays : undefined;
}

/** With no am or pm, the words around decide; failing that, 1 to 5 o'clock is the afternoon. */
function convertTo24Hours(hour: number, suffix: string, text: string): number {
  if (hour > 12 || hour === 0) return hour;
  if (suffix.startsWith('a')) return hour % 12;
  if (suffix.startsWith('p')) return (hour % 12) + 12;
  if (/\b(?:morning|mornings|subah|breakfast|wake)\b/.test(text)) return hour;
  if (/\b(?:night|tonight|raat)\b/.test(text) && hour === 12) return 0;
  const isLate =
    /\b(?:afternoon|evenings?|nights?|tonight|dinner|bed|bedtime|dopahar|shaa?m|raat|\d* ?pm)\b/.test(
      text,
    );
  return isLate || hour <= 5 ? (hour % 12) + 12 : hour;
}

/** Parses a time of day as `HH:mm`. `contextText` may say whether it is morning or evening. */
export function parseTime(text: string, contextText = text): string | undefined {
  const digitText = convertNumberWords(text)
    .replace(/\b(?:noon|midday)\b/, '12 pm')
    .replace(/\bmidnight\b/, '12 am')
    .replace(
      /\b(\d+)\.(5|25|75) baje/,
      (_match, hour: string, fraction: string) => `${hour}:${Number(`0.${fraction}`) * 60} baje`,
    )
    .replace(/\b(?:not|from|instead of) (?:at )?\d[\d:.]*(?: ?[ap]m)?/g, '');
  const candidates = [...digitText.matchAll(TIME_OF_DAY)].map(({ groups = {} }) => groups);
  const time =
    // In "it is at 5 pm, change it to 7 pm", the new time follows "to".
    candidates.find(({ prefix, suffix }) => prefix === 'to ' && suffix) ??
    candidates.find(({ suffix }) => suffix) ??
    candidates.find(({ prefix, minute }) => prefix ?? minute) ??
    candidates[0];
  if (!time?.hour || Number(time.hour) > 23) return undefined;

  const isPadded = time.hour.startsWith('0') && !time.suffix;
  const hour = isPadded
    ? Number(time.hour)
    : convertTo24Hours(Number(time.hour), time.suffix ?? '', contextText);
  const minute = Number(time.minute ?? 0) + (MINUTE_OFFSETS[time.prefix ?? ''] ?? 0);
  return new Date(Date.UTC(2000, 0, 1, hour, minute)).toISOString().slice(11, 16);
}
