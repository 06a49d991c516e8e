import { createFormats } from '@noonwatt/core/format';
import { HOUR, toIso } from '@noonwatt/core/time';

export const format = createFormats({
  timezone: 'Europe/Brussels',
  currency: 'EUR',
});

/** Noon on a Monday at the site. */
export const NOON = Date.parse('2026-06-15T10:00:00Z');

export const inHours = (hours: number) => toIso(NOON + hours * HOUR);

/** With plain spaces for the unbreakable ones, so that tests can be typed. */
export const plain = (words: unknown) =>
  JSON.parse(JSON.stringify(words).replaceAll('\u00a0', ' '));
