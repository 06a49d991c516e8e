import { expect, test } from 'vitest';
import { DAY, QUARTER_HOUR } from '../../time/index.ts';
import { fitToSite } from './fit-to-site.ts';

const METER_ONLY = { hasSolar: false, hasBattery: false };
const SOLAR = { hasSolar: true, hasBattery: false };
const EVERYTHING = { hasSolar: true, hasBattery: true };
const NO_BATTERY = { batteryChargeWh: 0, batteryDischargeWh: 0 };

test.each([
  {
    name: 'what a site lacks is zero',
    site: METER_ONLY,
    row: { importWh: 5 },
    gains: { solarWh: 0, exportWh: 0, ...NO_BATTERY },
  },
  {
    name: 'what it has stays unknown',
    site: EVERYTHING,
    row: { importWh: 5 },
    gains: {},
  },
  {
    name: 'export shows that there was solar',
    site: METER_ONLY,
    row: { importWh: 5, exportWh: 9 },
    gains: NO_BATTERY,
  },
  {
    name: 'a blank column is one that the file lacks',
    site: SOLAR,
    row: { importWh: 5, batteryChargeWh: NaN },
    gains: NO_BATTERY,
  },
  {
    name: 'consumption is the import of a site with only a meter',
    site: METER_ONLY,
    row: { consumptionWh: 5 },
    gains: { importWh: 5, solarWh: 0, exportWh: 0, ...NO_BATTERY },
  },
  {
    name: 'consumption gives the charge of a battery that discharges',
    site: SOLAR,
    row: {
      consumptionWh: 20,
      solarWh: 15,
      importWh: 8,
      exportWh: 1,
      batteryDischargeWh: 4,
    },
    gains: { batteryChargeWh: 6 },
  },
  {
    name: 'consumption gives the balance of a battery',
    site: EVERYTHING,
    row: { consumptionWh: 9, solarWh: 0, importWh: 2, exportWh: 0 },
    gains: { batteryChargeWh: 0, batteryDischargeWh: 7 },
  },
  {
    name: "consumption gives a quarter-hour's balance with the grid",
    site: SOLAR,
    row: { consumptionWh: 2, solarWh: 9 },
    gains: { importWh: 0, exportWh: 7, ...NO_BATTERY },
  },
  {
    name: "but not a day's",
    site: SOLAR,
    row: { consumptionWh: 2, solarWh: 9 },
    lengthMs: DAY,
    gains: { importWh: NaN, exportWh: NaN, ...NO_BATTERY },
  },
])('$name', ({ site, row, gains, lengthMs = QUARTER_HOUR }) => {
  const file = fitToSite(
    {
      starts: Float64Array.of(0),
      ends: Float64Array.of(lengthMs),
      flows: Object.fromEntries(
        Object.entries(row).map(([flow, wh]) => [flow, Float64Array.of(wh)]),
      ),
      devices: [],
    },
    site,
  );
  const settled = [
    ...file.absentFlows.map(flow => [flow, 0]),
    ...Object.entries(file.flows).map(([flow, [wh]]) => [flow, wh]),
  ];
  expect(Object.fromEntries(settled)).toEqual({
    ...row,
    ...gains,
    consumptionWh: undefined,
  });
});
