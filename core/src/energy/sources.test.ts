import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  byName,
  consumptionOf,
  METERED_FLOWS,
  type MeteredEnergy,
  remainderOf,
  selfConsumptionPercent,
  splitSources,
} from './index.ts';

const energy = (flows: Partial<MeteredEnergy>) =>
  byName(METERED_FLOWS, flow => flows[flow] ?? 0);
const A_DAY_SECONDS = 86_400;

test('solar serves the house before the battery', () => {
  const split = splitSources(
    energy({ solarWh: 500, importWh: 300, batteryChargeWh: 400 }),
  );
  expect(split).toMatchObject({ fromSolarWh: 400, fromGridWh: 0 });
});

test("export beside a discharge is the battery's", () => {
  const split = splitSources(
    energy({ solarWh: 100, batteryDischargeWh: 200, exportWh: 200 }),
  );
  expect(selfConsumptionPercent(split)).toBe(100);
});

test('without a battery all export is solar, also beside some import', () => {
  const split = splitSources(
    energy({ solarWh: 400, importWh: 100, exportWh: 200 }),
  );
  expect(selfConsumptionPercent(split)).toBe(50);
  expect(split).toMatchObject({ fromSolarWh: 200, fromGridWh: 100 });
});

test("over a whole day the battery served the house, and the export was the sun's", () => {
  const day = {
    solarWh: 20,
    importWh: 10,
    exportWh: 8,
    batteryChargeWh: 5,
    batteryDischargeWh: 4,
  };
  expect(splitSources(day, A_DAY_SECONDS)).toEqual({
    solarKeptWh: 12,
    solarExportWh: 8,
    fromSolarWh: 7,
    fromBatteryWh: 4,
    fromGridWh: 10,
  });
});

test('an unknown battery leaves the sources unknown, but not self-consumption', () => {
  const split = splitSources(
    energy({ solarWh: 400, exportWh: 100, batteryDischargeWh: NaN }),
  );
  expect(split).toMatchObject({
    solarKeptWh: 300,
    fromSolarWh: NaN,
    fromGridWh: NaN,
  });
});

test('the parts are never negative, and add up to solar and to consumption', () => {
  const flows = fc
    .record(byName(METERED_FLOWS, () => fc.nat(5000)))
    .filter(wh => consumptionOf(wh) >= 0);
  fc.assert(
    fc.property(flows, fc.constantFrom(900, A_DAY_SECONDS), (wh, step) => {
      const split = splitSources(wh, step);
      expect(Math.min(...Object.values(split))).toBeGreaterThanOrEqual(0);
      expect(split.solarKeptWh + split.solarExportWh).toBe(wh.solarWh);
      expect(split.fromSolarWh + split.fromBatteryWh + split.fromGridWh).toBe(
        consumptionOf(wh),
      );
    }),
  );
});

test('a load without a reading is left in everything else', () => {
  const { otherWh, mismatchWh } = remainderOf(Float64Array.of(10, 10, NaN), [
    Float64Array.of(NaN, 12, 3),
  ]);
  expect([...otherWh]).toEqual([10, 0, NaN]);
  expect([...mismatchWh]).toEqual([0, -2, NaN]);
});
