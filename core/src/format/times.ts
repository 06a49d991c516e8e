import {
  HOUR,
  type Instant,
  localDateAt,
  localTimeAt,
  MINUTE,
  type TimeZone,
} from '../time/index.ts';
import { type DateStyle, formatDate, formatDayFrom } from './calendar.ts';

/** An instant, also as the API carries it. */
type When = Instant | string;

export interface TimeFormats {
  /** `07:00` */
  time(when: When): string;
  /** `02:15–05:00` */
  timeRange(start: When, end: When): string;
  date(when: When, style?: DateStyle): string;
  /** `today`, `tomorrow`, `Sun 29 Mar` */
  day(when: When, now: Instant): string;
  /** Today `07:00`; else `07:00 tomorrow`, `07:00 on Sun 29 Mar`. */
  dayTime(when: When, now: Instant): string;
  /** `29 Mar 2026, 07:00` */
  dateTime(when: When): string;
  /** `just now`, `5 min ago`, then `today at 07:00`, `Sun 29 Mar at 07:00`. */
  ago(when: When, now: Instant): string;
}

const instantOf = (when: When): Instant => new Date(when).getTime();

export function timeFormats(zone: TimeZone): TimeFormats {
  const dateOf = (when: When): string => localDateAt(instantOf(when), zone);
  const time = (when: When): string => localTimeAt(instantOf(when), zone);
  const day = (when: When, now: Instant): string =>
    formatDayFrom(dateOf(when), dateOf(now));

  return {
    time,
    day,
    timeRange: (start, end) => `${time(start)}–${time(end)}`,
    date: (when, style) => formatDate(dateOf(when), style),
    dateTime: when => `${formatDate(dateOf(when))}, ${time(when)}`,
    dayTime: (when, now) => {
      const name = day(when, now);
      if (name === 'today') return time(when);
      return `${time(when)} ${/\d/.test(name) ? `on ${name}` : name}`;
    },
    ago: (when, now) => {
      const age = now - instantOf(when);
      if (age < MINUTE) return 'just now';
      if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
      return `${day(when, now)} at ${time(when)}`;
    },
  };
}
