import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addMonths,
  contains,
  dayInterval,
  HOUR,
  instantAt,
  instantsShowing,
  localDateAt,
  localTimeAt,
  startOfWeek,
  toIso,
  wallClockAt,
  wallClockReader,
} from './index.ts';

const zones = fc.constantFrom(
  'Europe/London',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
);
const instants = fc.integer({ min: Date.UTC(2005, 0), max: Date.UTC(2025, 0) });

describe('local days', () => {
  it.each([
    ['Europe/London', '2025-03-30', 23],
    ['Europe/Paris', '2021-10-31', 25],
    ['America/Santiago', '2024-09-08', 23],
    ['America/Havana', '2024-11-03', 25],
  ])('in %s, %s has %i hours', (zone, date, hours) => {
    const { start, end } = dayInterval(date, zone);
    expect((end - start) / HOUR).toBe(hours);
  });

  it('holds every instant in the day that it is dated', () => {
    fc.assert(
      fc.property(instants, zones, (instant, zone) => {
        expect(
          contains(dayInterval(localDateAt(instant, zone), zone), instant),
        ).toBe(true);
      }),
    );
  });
});

describe('local times', () => {
  it('agrees with the platform about the clock on the wall', () => {
    fc.assert(
      fc.property(instants, zones, (instant, timeZone) => {
        expect(localTimeAt(instant, timeZone)).toBe(
          new Date(instant).toLocaleTimeString('en-GB', {
            timeZone,
            timeStyle: 'short',
          }),
        );
      }),
    );
  });

  it('finds an instant again from what the clock showed', () => {
    fc.assert(
      fc.property(instants, zones, (instant, zone) => {
        expect(instantsShowing(wallClockAt(instant, zone), zone)).toContain(
          instant,
        );
      }),
    );
  });

  it('reads a run of instants across a clock change', () => {
    const read = wallClockReader('Europe/Paris');
    const hours = Array.from({ length: 72 }, (_, hour) =>
      Date.UTC(2021, 9, 30, hour),
    );
    expect(hours.map(read)).toEqual(
      hours.map(hour => wallClockAt(hour, 'Europe/Paris')),
    );
  });

  it('gives a skipped and a repeated time one instant each', () => {
    expect(toIso(instantAt('2026-03-29', '02:30', 'Europe/Brussels'))).toBe(
      '2026-03-29T01:30:00.000Z',
    );
    expect(toIso(instantAt('2026-10-25', '02:30', 'Europe/Brussels'))).toBe(
      '2026-10-25T00:30:00.000Z',
    );
  });
});

describe('the calendar', () => {
  it('moves a leap day to the end of February', () => {
    expect(addMonths('2024-02-29', -12)).toBe('2023-02-28');
  });

  it('ends the week on Sunday', () => {
    expect(startOfWeek('2026-03-29')).toBe('2026-03-23');
  });
});
