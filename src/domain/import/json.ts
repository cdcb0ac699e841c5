import { z } from 'zod';

import type { LocalDate } from '../dates';
import { parseDecimal } from '../numbers';
import { createDateParser } from './dateParser';
import type { HistoryBuilder } from './HistoryBuilder';

/** A JSON number, or a number that is stored as text. */
export const NumberSchema = z.union([
  z.number(),
  z.string().transform(parseDecimal).pipe(z.number()),
]);

/** The `items` that satisfy `schema` and have a valid date, each with it. The rest are reported. */
export function parseDatedItems<T>(
  items: readonly unknown[],
  schema: z.ZodType<T>,
  getDateText: (item: T) => string,
  history: HistoryBuilder,
): { date: LocalDate; item: T }[] {
  const parsedItems = items.map((item) => schema.safeParse(item).data);
  const dateTexts = parsedItems.map((item) => (item === undefined ? '' : getDateText(item)));
  const parseDate = createDateParser(dateTexts, history.answers.dateOrder);
  return parsedItems.flatMap((item, index) => {
    const date = parseDate(dateTexts[index]!);
    if (item !== undefined && date) return { date, item };
    history.skipInvalid(`entry ${index + 1}`);
    return [];
  });
}
