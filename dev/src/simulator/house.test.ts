import { gatewayMessageSchema } from '@noonwatt/core/contract';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@noonwatt/core/time';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { House } from './house.ts';
import { simulateMeasurements, simulateQuarters } from './past.ts';
import { BUSINESS, FLAT, HOME } from './sites.ts';

const START = Date.parse('2025-01-01T00:00Z');

function runFor(house: House, from: number, durationMs: number) {
  for (let at = from; at < from + durationMs; at += 10 * SECOND) {
    house.measure(at);
  }
  return house.measure(from + durationMs);
}

test('every message of any site is valid, and its flows balance', () => {
  const site = fc.constantFrom(HOME, FLAT, BUSINESS);
  fc.assert(
    fc.property(site, fc.nat(), fc.nat(730), (spec, seed, day) => {
      const start = START + day * DAY;
      const interval = { start, end: start + DAY };
      const past = simulateMeasurements({ ...spec, seed }, interval, HOUR);
      for (const [at, flows] of past) {
        const { gridW, solarW = 0, batteryW = 0, loadW } = flows;
        expect(gridW + solarW + batteryW).toBe(loadW);
        gatewayMessageSchema.parse({ serial: 'A', ts: toIso(at), ...flows });
      }
    }),
    { numRuns: 30 },
  );
});

test('a seed gives the same past each time, and another seed another', () => {
  const week = { start: START, end: START + 7 * DAY };
  const { importWh } = simulateQuarters(HOME, week);

  expect(simulateQuarters(HOME, week).importWh).toEqual(importWh);
  expect(simulateQuarters({ ...HOME, seed: 9 }, week).importWh).not.toEqual(
    importWh,
  );
});

test('summer brings the sun and winter the heating', () => {
  const month = (start: number) =>
    simulateQuarters(HOME, { start, end: start + 30 * DAY });
  const [january, july] = [month(START), month(START + 181 * DAY)];

  expect(sum(july.solarWh)).toBeGreaterThan(2 * sum(january.solarWh));
  expect(sum(january.deviceWh.get('heat-pump')!)).toBeGreaterThan(
    5 * sum(july.deviceWh.get('heat-pump')!),
  );
});

test('a flat reports nothing that it lacks', () => {
  const sent = JSON.parse(JSON.stringify(new House(FLAT).measure(START)));
  expect(Object.keys(sent)).toEqual(['gridW', 'loadW', 'devices']);
});

test('the battery stops at its reserve, and at its target', () => {
  const house = new House(HOME);
  house.forced = { solarW: 0, loadW: 3000 };
  house.battery!.obey({ action: 'auto', reserveSoc: 30 });
  expect(runFor(house, START, 2 * HOUR)).toMatchObject({
    soc: 30,
    gridW: 3000,
  });

  house.battery!.obey({ action: 'grid_charge', reserveSoc: 30, targetSoc: 80 });
  expect(runFor(house, START + 2 * HOUR, 2 * HOUR)).toMatchObject({
    soc: 80,
    batteryW: 0,
  });
});

test('the car lags, draws a little off its setpoint, and stops when full', () => {
  const house = new House(HOME);
  house.charger!.obey({ action: 'stop' }, START - MINUTE);
  house.charger!.plugIn(2000);
  house.charger!.obey({ action: 'start', powerW: 5000 }, START);

  expect(house.measure(START + SECOND).charger?.powerW).toBe(0);
  expect(house.measure(START + 3 * SECOND).charger?.powerW).toBe(4900);
  expect(runFor(house, START + 3 * SECOND, HOUR).charger).toEqual({
    state: 'plugged',
    powerW: 0,
    sessionWh: 2000,
  });
});
