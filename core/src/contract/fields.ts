import { z } from 'zod';

// Forms show these messages beside the field, so they speak to users.

export const idSchema = z.uuid();

const isInCalendar = (text: string): boolean => text >= '1970' && text < '2200';
const OUT_OF_CALENDAR = 'Use a year from 1970 to 2199';

export const instantSchema = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ],
    'Use a time like 2026-03-29T07:00:00Z',
  )
  .refine(isInCalendar, OUT_OF_CALENDAR);

export const localDateSchema = z.iso
  .date('Use a date like 2026-03-29')
  .refine(isInCalendar, OUT_OF_CALENDAR);

export const localTimeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: 'Use a time like 07:00',
});

/** One end of a range: a day in the site's zone, or an instant. */
export const rangeEdgeSchema = z.union(
  [localDateSchema, instantSchema],
  'Use a date like 2026-03-29 or a time like 2026-03-29T07:00:00Z',
);

/** 0 is Sunday. */
export const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7);

export function numberBetween(min: number, max: number): z.ZodNumber {
  const error = `Enter a number from ${min} to ${max}`;
  return z.number({ error }).min(min, error).max(max, error);
}

export function wholeNumberBetween(min: number, max: number): z.ZodNumber {
  return numberBetween(min, max).int('Enter a whole number');
}

/** Text that a user typed. PostgreSQL stores neither NUL nor half a character. */
export function textUpTo(maxLength: number): z.ZodString {
  const missing = 'Fill this in';
  return z
    .string({ error: missing })
    .trim()
    .min(1, missing)
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      text => !/[\0\ud800-\udfff]/u.test(text),
      'Use ordinary characters only',
    );
}
