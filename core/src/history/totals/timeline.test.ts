import { pairs } from 'd3-array';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { runsOfDays, wholeDaysAround } from '../../energy/index.ts';
import { DAY, QUARTER_HOUR, toIso } from '../../time/index.ts';
import { siteStampWriter, utcStampWriter } from '../replies/iso-writers.ts';
import { timelineOver } from './timeline.ts';

const zones = fc.constantFrom(
  'Europe/London',
  'America/Sao_Paulo',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Chatham',
);
const intervals = fc
  .record({
    first: fc.nat(20 * 35_040),
    quarters: fc.integer({ min: 1, max: 70 * 96 }),
  })
  .map(({ first, quarters }) => {
    const start = Date.UTC(2010) + first * QUARTER_HOUR;
    return { start, end: start + quarters * QUARTER_HOUR };
  });

test('months are made of whole days, and days of whole hours', () => {
  fc.assert(
    fc.property(intervals, zones, (interval, zone) => {
      const edges = (['month', 'day', 'hour'] as const).map(
        resolution => new Set(timelineOver(interval, resolution, zone).edges),
      );
      for (const [coarse, fine] of pairs(edges)) {
        expect([...coarse].filter(edge => !fine.has(edge))).toEqual([]);
      }
    }),
  );
});

test('runs of days cover the days around an interval, each once', () => {
  fc.assert(
    fc.property(intervals, zones, (interval, zone) => {
      const runs = runsOfDays(interval, zone);
      const { start, end } = wholeDaysAround(interval, zone);
      expect([...runs.map(run => run.start), end]).toEqual([
        start,
        ...runs.map(run => run.end),
      ]);
    }),
  );
});

test('the day that Samoa skipped has no interval', () => {
  const start = Date.parse('2011-12-29T00:00:00-10:00');
  const { edges } = timelineOver(
    { start, end: start + 2 * DAY },
    'day',
    'Pacific/Apia',
  );
  expect([...edges]).toEqual([start, start + DAY, start + 2 * DAY]);
});

test('stamps are written as the libraries write them', () => {
  fc.assert(
    fc.property(intervals, zones, ({ start }, zone) => {
      expect(utcStampWriter()(start)).toBe(toIso(start));
      expect(siteStampWriter(zone)(start)).toBe(
        moment.tz(start, zone).format('YYYY-MM-DDTHH:mm:ssZ'),
      );
    }),
  );
});
