import { cumsum, sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { floorTo, HOUR, MINUTE, SECOND } from '../time/index.ts';
import { joinBlocks, seriesOf } from './block.ts';
import { minutesFrom, quartersFrom, staleStretches } from './samples.ts';

const STRETCH = { start: 0, end: 2 * HOUR };

/** Up to 90 s apart, from shortly before the end of the first hour. */
const anySamples = fc
  .array(
    fc.record({
      afterMs: fc.integer({ min: 1, max: 90 * SECOND }),
      gridW: fc.integer({ min: -9000, max: 9000 }),
    }),
    { minLength: 1, maxLength: 30, size: 'max' },
  )
  .map(reports => {
    const offsets = cumsum(reports, report => report.afterMs);
    return reports.map(({ gridW }, index) => ({
      ts: 55 * MINUTE + offsets[index],
      gridW,
      solarW: null,
      batteryW: null,
      soc: null,
      chargerW: null,
      devices: [],
    }));
  });

test('each sample gives its power for as long as it holds, in its own direction', () => {
  fc.assert(
    fc.property(anySamples, samples => {
      const quarters = quartersFrom(minutesFrom(samples, STRETCH));
      const heldMs = samples.map(({ ts }, index) =>
        Math.min(30 * SECOND, (samples[index + 1]?.ts ?? Infinity) - ts),
      );
      const energyOf = sign =>
        sum(
          samples,
          ({ gridW }, at) => Math.max(0, sign * gridW) * heldMs[at],
        ) / HOUR;
      const totalOf = name => sum(seriesOf(quarters, name));

      expect(totalOf('importWh')).toBeCloseTo(energyOf(1), 6);
      expect(totalOf('exportWh')).toBeCloseTo(energyOf(-1), 6);
      expect(totalOf('measuredSeconds')).toBeCloseTo(sum(heldMs) / SECOND, 6);
    }),
  );
});

test('recomputing what a late sample makes stale is as good as recomputing all', () => {
  fc.assert(
    fc.property(anySamples, fc.nat(), (samples, pick) => {
      const late = samples[pick % samples.length];
      const before = minutesFrom(
        samples.filter(sample => sample !== late),
        STRETCH,
      );
      const renewed = staleStretches([floorTo(late.ts, MINUTE)]).map(stale =>
        minutesFrom(samples, stale),
      );
      expect(joinBlocks(STRETCH, MINUTE, [before, ...renewed])).toEqual(
        minutesFrom(samples, STRETCH),
      );
    }),
    { numRuns: 40 },
  );
});
