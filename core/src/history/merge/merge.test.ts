import { cumsum, sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FLOWS, isKnown, sourceTotals, sumKnown } from '../../energy/index.ts';
import { HOUR, QUARTER_HOUR, SECOND } from '../../time/index.ts';
import { type Block, seriesOf } from '../block.ts';
import { fitToSite } from '../files/fit-to-site.ts';
import { totalsOfFile } from '../files/preview.ts';
import { spreadFile } from '../files/spread.ts';
import { toQuarterSeries } from '../record-views.ts';
import { minutesFrom, quartersFrom } from '../samples.ts';
import { recordByMinute } from './by-minute.ts';
import { mergeRecord } from './merge.ts';

const STRETCH = { start: 0, end: 6 * HOUR };
const totalOf = (block: Block, name: string) =>
  sumKnown(seriesOf(block, name)) || 0;

/** A file whose rows share the stretch equally. */
function fileOf(flows, { hasSolar = true, ...notes } = {}) {
  const columns = Object.entries(flows).map(([flow, wh]) => [
    flow,
    Float64Array.from(wh),
  ]);
  const [[, first]] = columns;
  const stepMs = STRETCH.end / first.length;
  const readings = {
    starts: first.map((_, row) => row * stepMs),
    ends: first.map((_, row) => (row + 1) * stepMs),
    flows: Object.fromEntries(columns),
    devices: [],
    ...notes,
  };
  return fitToSite(readings, { hasSolar, hasBattery: false });
}

const blockOf = (flows, notes?) =>
  spreadFile(fileOf(flows, notes), [], STRETCH);

const recordOfFiles = (...imports) =>
  mergeRecord({
    gateway: quartersFrom(minutesFrom([], STRETCH)),
    imports,
    corrections: [],
  });

/** Each quarter-hour is missed, measured in part, or measured in full. */
const gatewayMinutes = fc
  .array(
    fc.record({
      samples: fc.constantFrom(0, 7, 30),
      gridW: fc.nat(400),
      solarW: fc.nat(400),
    }),
    { maxLength: 24, size: 'max' },
  )
  .map(quarters =>
    quarters.flatMap(({ samples, ...power }, quarter) =>
      Array.from({ length: samples }, (_, index) => ({
        ...power,
        ts: quarter * QUARTER_HOUR + index * 30 * SECOND,
        batteryW: null,
        soc: null,
        chargerW: 10,
        devices: [],
      })),
    ),
  )
  .map(samples => minutesFrom(samples, STRETCH));

/** Rows of any length, each above what the gateway can have measured in it. */
const meterFile = fc
  .array(
    fc.record({
      quarters: fc.constantFrom(1, 2, 4),
      wh: fc.integer({ min: 400, max: 5000 }),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map(rows => {
    const ends = cumsum(rows, row => row.quarters * QUARTER_HOUR);
    const readings = {
      starts: Float64Array.of(0, ...ends.slice(0, -1)),
      ends,
      flows: { importWh: Float64Array.from(rows, row => row.wh) },
      devices: [],
    };
    const file = fitToSite(readings, { hasSolar: false, hasBattery: false });
    return { block: spreadFile(file, [], STRETCH), rows };
  });

const correction = fc
  .record({
    first: fc.nat(20),
    quarters: fc.integer({ min: 1, max: 8 }),
    change: fc.oneof(
      fc.constant({ series: 'all', wh: null }),
      fc.record({
        series: fc.constantFrom('importWh', 'solarWh', 'chargerWh'),
        wh: fc.option(fc.nat(900)),
      }),
    ),
  })
  .map(({ first, quarters, change }) => ({
    ...change,
    start: first * QUARTER_HOUR,
    end: (first + quarters) * QUARTER_HOUR,
    absentFlows: [],
  }));

test('a correction elsewhere changes nothing', () => {
  const elsewhere = {
    start: 7 * HOUR,
    end: 8 * HOUR,
    series: 'all',
    wh: null,
    absentFlows: [],
  };
  fc.assert(
    fc.property(gatewayMinutes, minutes => {
      const sources = { gateway: quartersFrom(minutes), imports: [] };
      const plain = mergeRecord({ ...sources, corrections: [] });
      const merged = mergeRecord({ ...sources, corrections: [elsewhere] });
      for (const [name, column] of merged.columns)
        expect(seriesOf(plain, name)).toEqual(column);
    }),
  );
});

test('a file imported twice counts once', () => {
  fc.assert(
    fc.property(gatewayMinutes, meterFile, (minutes, { block }) => {
      const sources = { gateway: quartersFrom(minutes), corrections: [] };
      expect(mergeRecord({ ...sources, imports: [block, block] })).toEqual(
        mergeRecord({ ...sources, imports: [block] }),
      );
    }),
  );
});

test('a row keeps its total, unless the gateway measured all of it', () => {
  fc.assert(
    fc.property(gatewayMinutes, meterFile, (minutes, { block, rows }) => {
      const gateway = quartersFrom(minutes);
      const record = mergeRecord({
        gateway,
        imports: [block],
        corrections: [],
      });
      let from = 0;
      for (const { quarters, wh } of rows) {
        const inRow = (source: Block, name: string) =>
          sum(seriesOf(source, name).slice(from, from + quarters));
        const isAllMeasured =
          inRow(gateway, 'measuredSeconds') === quarters * 900;
        expect(inRow(record, 'importWh')).toBeCloseTo(
          isAllMeasured ? inRow(gateway, 'importWh') : wh,
          6,
        );
        from += quarters;
      }
    }),
  );
});

test('minutes add up to the quarter-hours, whatever was imported or corrected', () => {
  fc.assert(
    fc.property(
      gatewayMinutes,
      fc.array(meterFile, { maxLength: 2 }),
      fc.array(correction, { maxLength: 3 }),
      (minutes, files, corrections) => {
        const imports = files.map(({ block }) => block);
        const record = mergeRecord({
          gateway: quartersFrom(minutes),
          imports,
          corrections,
        });
        const byMinute = recordByMinute(record, minutes);
        for (const name of [...FLOWS, 'chargerWh', 'measuredSeconds']) {
          expect(totalOf(byMinute, name)).toBeCloseTo(totalOf(record, name), 6);
        }
      },
    ),
  );
});

test("the gateway's own total, brought back as a file, fills none of its gaps", () => {
  fc.assert(
    fc.property(gatewayMinutes, minutes => {
      const gateway = quartersFrom(minutes);
      const importWh = seriesOf(gateway, 'importWh');
      fc.pre(importWh.some(isKnown));
      const total = blockOf(
        { importWh: [sum(importWh)] },
        { measuredSeconds: [totalOf(gateway, 'measuredSeconds')] },
      );
      const sources = { gateway, imports: [total], corrections: [] };
      expect(seriesOf(mergeRecord(sources), 'importWh')).toEqual(importWh);
    }),
  );
});

test("an inverter's balance never nets what a meter measured, whichever came first", () => {
  const meter = blockOf({ importWh: [100], exportWh: [60] });
  const inverter = blockOf({ consumptionWh: [540], solarWh: [500] });
  for (const record of [
    recordOfFiles(meter, inverter),
    recordOfFiles(inverter, meter),
  ]) {
    expect(FLOWS.map(flow => Math.round(totalOf(record, flow)))).toEqual([
      540, 500, 100, 60, 0, 0,
    ]);
  }
});

test('a blank is zero under a flow that the site cannot have', () => {
  const flows = { importWh: [120, 240], exportWh: [0, NaN] };
  const consumptionWith = hasSolar =>
    totalOf(recordOfFiles(blockOf(flows, { hasSolar })), 'consumptionWh');
  expect(consumptionWith(false)).toBe(360);
  expect(consumptionWith(true)).toBe(0);
});

describe("a meter's full row beside a gateway that measured only a part", () => {
  const QUARTERS = 24;

  /** The house takes 1 kW. The gateway falls silent in the second quarter-hour. */
  function mixed({ solarW = 4000, seconds = 300, rows = QUARTERS } = {}) {
    const gridW = 1000 - solarW;
    const samples = Array.from({ length: (900 + seconds) / 30 }, (_, at) => ({
      ts: at * 30 * SECOND,
      gridW,
      solarW,
      batteryW: null,
      soc: null,
      chargerW: null,
      devices: [],
    }));
    const rowsOf = powerW => Array(rows).fill((Math.max(0, powerW) * 6) / rows);
    const minutes = minutesFrom(samples, STRETCH);
    const record = mergeRecord({
      gateway: quartersFrom(minutes),
      imports: [blockOf({ importWh: rowsOf(gridW), exportWh: rowsOf(-gridW) })],
      corrections: [],
    });
    return { record, minutes };
  }

  test.each([QUARTERS, 6, 1])(
    'leaves consumption unknown and keeps the flows, with %i rows',
    rows => {
      const { record, minutes } = mixed({ rows });
      expect(seriesOf(record, 'consumptionWh')[1]).toBeNaN();
      expect(totalOf(record, 'solarWh')).toBeCloseTo(4000 / 3);
      expect(totalOf(record, 'exportWh')).toBeCloseTo(18_000);
      expect(
        totalOf(recordByMinute(record, minutes), 'consumptionWh'),
      ).toBeCloseTo(250);
      expect(sourceTotals(toQuarterSeries(record))).toMatchObject({
        fromSolarWh: expect.closeTo(250),
        solarExportWh: expect.closeTo(750),
      });
    },
  );

  test.each([
    ['at night', { solarW: 0 }, 250],
    ['after a short gap', { solarW: 1200, seconds: 870 }, 240],
  ])('keeps a consumption that can lack little, as %s', (_, facts, wh) => {
    expect(seriesOf(mixed(facts).record, 'consumptionWh')[1]).toBeCloseTo(wh);
  });

  test("keeps the gateway's part beside an inverter that gave nothing", () => {
    const sample = {
      gridW: 1200,
      solarW: 0,
      batteryW: null,
      soc: null,
      chargerW: null,
      devices: [],
    };
    const record = mergeRecord({
      gateway: quartersFrom(minutesFrom([{ ...sample, ts: 0 }], STRETCH)),
      imports: [blockOf({ solarWh: [0] })],
      corrections: [],
    });
    expect(totalOf(record, 'consumptionWh')).toBeCloseTo(10);
  });

  test('stays unknown when the record is exported and imported again', () => {
    const { record } = mixed();
    const flows = Object.fromEntries(
      FLOWS.map(flow => [flow, seriesOf(record, flow)]),
    );
    const notes = { measuredSeconds: seriesOf(record, 'measuredSeconds') };
    const copy = recordOfFiles(blockOf(flows, notes));
    for (const flow of FLOWS) expect(seriesOf(copy, flow)).toEqual(flows[flow]);
    expect(totalsOfFile(fileOf(flows, notes)).consumptionWh).toBe(250);
  });
});
