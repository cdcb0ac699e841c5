import { differenceInCalendarDays, format, parse, parseISO } from 'date-fns';

import { KG_PER_POUND } from './slots/amounts.ts';
import { ML_PER_FLUID_OUNCE } from './slots/volumes.ts';
import type { Turn } from './turn.ts';

const INTEGER_FORMAT = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });
const DECIMAL_FORMAT = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });
const LIST_FORMAT = new Intl.ListFormat('en-GB');
const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function formatDecimal(value: number): string {
  return DECIMAL_FORMAT.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count)} ${count === 1 ? singular : plural}`;
}

export function formatList(items: string[]): string {
  return LIST_FORMAT.format(items);
}

export function formatBullets(lines: (string | false | undefined)[]): string {
  return lines.flatMap((line) => (line ? `• ${line}` : [])).join('\n');
}

/** Turns an enum value such as `lower_back` into words. */
export function formatEnumValue(value: string): string {
  return value.replaceAll('_', ' ');
}

export function formatWater({ context }: Turn, ml: number): string {
  return context.profile?.units === 'imperial'
    ? `${formatInteger(ml / ML_PER_FLUID_OUNCE)} fl oz`
    : `${formatInteger(ml)} ml`;
}

export function formatWeight({ context }: Turn, kg: number): string {
  return context.profile?.units === 'imperial'
    ? `${formatDecimal(kg / KG_PER_POUND)} lb`
    : `${formatDecimal(kg)} kg`;
}

export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMMM');
}

/** Formats an `HH:mm` time as the app does: "3:00 pm". */
export function formatTimeOfDay(time: string): string {
  return format(parse(time, 'HH:mm', 0), 'h:mm aaa');
}

export function countDaysUntil({ today }: Turn, date: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** Returns "today", "yesterday" or "tomorrow", a weekday within a week, and otherwise the date. */
export function formatDay(turn: Turn, date: string): string {
  const dayCount = countDaysUntil(turn, date);
  const name = Math.abs(dayCount) < 7 ? format(parseISO(date), 'EEEE') : formatDate(date);
  return ADJACENT_DAY_NAMES[dayCount] ?? name;
}

/** Like `formatDay`, with "on" where English needs it. */
export function formatOnDay(turn: Turn, date: string): string {
  const day = formatDay(turn, date);
  return Math.abs(countDaysUntil(turn, date)) > 1 ? `on ${day}` : day;
}
