import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { columnOf, FLOWS, METERED_FLOWS } from '../../energy/index.ts';
import { daysInterval, QUARTER_HOUR } from '../../time/index.ts';
import { emptyBlock, lengthOf } from '../block.ts';
import { recordOfGateway } from '../record-views.ts';
import { toLoadReadings, toReadings } from '../replies/readings.ts';
import { recordedDaysOf } from './day-sums.ts';
import { totalsOfDays, totalsOfRecord } from './period-totals.ts';
import { timelineOver } from './timeline.ts';

const SERIES = [...METERED_FLOWS, 'chargerWh', 'dryer'];
const DRYER = { id: 'dryer', name: 'Dryer', kind: 'socket', removed: false };

/** Each holds a clock change and the end of a month. */
const periods = fc.constantFrom(
  ['2025-03-30', '2025-04-02', 'Europe/London'],
  ['2026-10-31', '2026-11-02', 'America/St_Johns'],
  ['2023-09-30', '2023-10-02', 'Australia/Lord_Howe'],
);

/** Quarter-hours that repeat through a period. Null is a gap. */
const patterns = fc.array(
  fc.option(
    fc.array(fc.nat(900), {
      minLength: SERIES.length,
      maxLength: SERIES.length,
    }),
  ),
  { minLength: 1, maxLength: 7 },
);

/** The same period by quarter-hour, hour, day and month. */
const views = fc.tuple(periods, patterns).map(([[from, to, zone], pattern]) => {
  const gateway = emptyBlock(daysInterval(from, to, zone), QUARTER_HOUR);
  const column = pick =>
    columnOf(lengthOf(gateway), index => {
      const quarter = pattern[index % pattern.length];
      return quarter ? pick(quarter) : NaN;
    });
  SERIES.forEach((name, at) =>
    gateway.columns.set(
      name,
      column(quarter => quarter[at]),
    ),
  );
  gateway.columns.set(
    'measuredSeconds',
    column(() => 900),
  );

  const record = recordOfGateway(gateway);
  const days = recordedDaysOf(record, zone);
  const by = resolution => timelineOver(record, resolution, zone);
  return [
    totalsOfRecord(by('quarter'), record),
    totalsOfRecord(by('hour'), record),
    totalsOfDays(by('day'), days),
    totalsOfDays(by('month'), days),
  ];
});

test('a period has the same totals and summary at every resolution', () => {
  fc.assert(
    fc.property(views, totals => {
      const [finest, ...coarser] = totals.map(view =>
        toReadings(view, Infinity),
      );
      for (const readings of coarser) {
        expect(readings.totals).toEqual(finest.totals);
        expect(readings.summary).toEqual(finest.summary);
        for (const flow of FLOWS) {
          expect(sum(readings[flow])).toBe(finest.totals[flow] ?? 0);
        }
      }
    }),
    { numRuns: 40 },
  );
});

test('the loads add up to consumption, whether or not a device was added', () => {
  fc.assert(
    fc.property(views, fc.boolean(), (totals, added) => {
      for (const view of totals) {
        const { loads } = toLoadReadings(view, { loads: true }, [
          { ...DRYER, added },
        ]);
        expect(sum(loads, load => load.totalWh)).toBe(
          sum(view.table.site.consumptionWh),
        );
      }
    }),
    { numRuns: 40 },
  );
});
