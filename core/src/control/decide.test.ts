import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  HOUR,
  localTimeAt,
  MINUTE,
  QUARTER_HOUR,
  SECOND,
} from '../time/index.ts';
import { daily, Simulation, ZONE } from './fixtures/simulation.fixture.ts';

/** Seven values in turn never line up with a day, so the past misleads the forecast. */
const erratic = (min: number, max: number, unit = 1) =>
  fc
    .array(fc.integer({ min, max }), { minLength: 7, maxLength: 7 })
    .map(values =>
      Object.assign(
        (at: number) => values[Math.floor(at / QUARTER_HOUR) % 7]! * unit,
        { toString: () => `${values}` },
      ),
    );

const worlds = fc.record({
  importPrice: erratic(-5, 60, 0.01),
  exportPrice: erratic(-10, 20, 0.01),
  solarW: erratic(0, 6000),
  houseW: erratic(0, 3000),
});
const modes = fc.constantFrom('cheap', 'solar', 'either');

it('meets every target that can be met, whatever the forecast did', () => {
  const stays = fc.record({
    minutes: fc.integer({ min: 20, max: 240 }),
    fill: fc.integer({ min: 10, max: 100 }),
    drawRatio: fc.constantFrom(0.95, 1, 1.02),
  });
  fc.assert(
    fc.property(
      worlds,
      modes,
      stays,
      (world, mode, { minutes, fill, drawRatio }) => {
        const site = new Simulation({ ...world, stepMs: MINUTE });
        const targetWh = Math.floor(
          (10_000 * drawRatio * minutes * fill) / 6000,
        );
        site.carDrawW = offerW => offerW * drawRatio;
        site
          .plugIn()
          .schedule(
            targetWh / 1000,
            localTimeAt(site.now + minutes * MINUTE, ZONE),
            { mode },
          );
        expect(site.runFor(minutes * MINUTE).chargedWh).toBeGreaterThan(
          targetWh - 1,
        );
      },
    ),
    { numRuns: 25 },
  );
});

it('passes no limit of the grid, the charger or the battery', () => {
  const settings = fc.record({
    gridLimitW: fc.integer({ min: 3000, max: 12_000 }),
    priority: fc.constantFrom('solar_only', 'solar_cheap', 'fastest'),
    soc: fc.integer({ min: 0, max: 100 }),
    reserveSoc: fc.integer({ min: 10, max: 100 }),
    carHold: fc.constantFrom(null, 'start'),
    batteryHold: fc.constantFrom(null, {
      action: 'grid_charge',
      targetSoc: 100,
    }),
  });
  fc.assert(
    fc.property(worlds, modes, settings, (world, mode, setting) => {
      const { gridLimitW, priority, soc, reserveSoc } = setting;
      const site = new Simulation({
        ...world,
        stepMs: MINUTE,
        charger: { gridLimitW, priority },
        battery: { soc, reserveSoc },
      });
      site.holds = {
        charger: setting.carHold,
        battery: setting.batteryHold,
        devices: {},
      };
      site
        .plugIn()
        .schedule(8, '00:00', { mode })
        .runFor(2 * HOUR);

      expect(site.peakGridW).toBeLessThanOrEqual(gridLimitW);
      expect(site.lowestSoc).toBeGreaterThan(Math.min(soc, reserveSoc) - 1e-6);
      for (const { target, payload } of site.commands) {
        if (target !== 'charger' || payload.action !== 'start') continue;
        expect(payload.powerW).toBeGreaterThanOrEqual(1380);
        expect(payload.powerW).toBeLessThanOrEqual(10_000);
      }
    }),
    { numRuns: 25 },
  );
});

it('keeps its state as it is while nothing happens', () => {
  const site = new Simulation({
    solarW: daily(12_000),
    battery: { soc: 100 },
  }).plugIn();
  site.addRule(site.addDevice(1000), {
    trigger: 'surplus',
    thresholdW: 500,
    maxRuntimeMin: 600,
  });
  const { state } = site.runFor(5 * MINUTE);
  expect(site.runFor(HOUR).state).toEqual(state);
});

it.each([
  { carW: 11_000, solarW: 10_000, action: 'off' },
  { carW: 3700, solarW: 5700, action: 'on' },
  { carW: 0, solarW: 2000, action: 'on' },
])(
  'leaves a rule what a car at $carW W really leaves of $solarW W',
  ({ carW, solarW, action }) => {
    const site = new Simulation({
      charger: { priority: 'fastest', maxPowerW: 7360, powerConfirmed: false },
      solarW: daily(solarW),
    });
    site.carDrawW = () => carW;
    const socket = site.plugIn().runFor(MINUTE).addDevice(1800);
    site.addRule(socket, { trigger: 'surplus', thresholdW: 1500 });
    site.runFor(MINUTE);
    expect(socket.action).toBe(action);
  },
);

it('keeps the battery out of a charger that cannot be turned down', () => {
  const site = new Simulation({ solarW: daily(2000), battery: { soc: 100 } });
  site.carDrawW = () => 7400;
  expect(site.plugIn().runFor(HOUR).lowestSoc).toBeGreaterThan(98);
});

it.each([
  ['every few minutes', 3 * MINUTE],
  ['all the time', 30 * SECOND],
])(
  'holds it steadily beside that charger when the sun changes %s',
  (_, stepMs) => {
    const sunW = [2000, 3000, 2500, 4000, 7000];
    const site = new Simulation({
      solarW: at => sunW[Math.floor(at / stepMs) % sunW.length]!,
      battery: { soc: 100 },
    });
    site.carDrawW = () => 7400;
    const actions = () => site.switches('battery').map(text => text.slice(6));
    site.plugIn().runFor(HOUR);
    expect(actions()).toEqual(['auto', 'hold']);
    site.stay = null;
    site.runFor(MINUTE);
    expect(actions()).toEqual(['auto', 'hold', 'auto']);
  },
);
