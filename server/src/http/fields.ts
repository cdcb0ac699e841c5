import { z } from 'zod';

/** PostgreSQL stores neither NUL nor an unpaired surrogate in `text` or `jsonb`. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), {
      message: 'must not contain NUL or an unpaired surrogate',
    });
}

/** The id of a record, food or exercise. */
export const IdSchema = z
  .string()
  .regex(/^[\w:.-]{1,128}$/, 'must be 1 to 128 letters, digits or the characters _:.-');

/** A local calendar date, `YYYY-MM-DD`, from 1900 to 2199. */
export const LocalDateSchema = z.iso.date().refine((date) => date >= '1900' && date < '2200', {
  message: 'must be a date from 1900 to 2199',
});

export const InstantSchema = z.iso.datetime({ offset: true });

export const TimeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time, HH:mm');

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export const WeekdaySchema = z.int().min(1).max(7);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An IANA time zone name, such as `Asia/Kolkata`. */
export const TimeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, { message: 'must be an IANA time zone name' })
  .meta({ example: 'Asia/Kolkata' });
