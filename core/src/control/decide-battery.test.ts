import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../time/index.ts';
import {
  daily,
  Simulation,
  type SimulationOptions,
} from './fixtures/simulation.fixture.ts';

const CHEAP_NIGHT = daily(0.4, { '01:00-05:00': 0.1 });
const winter = (options: SimulationOptions = {}) =>
  new Simulation({
    importPrice: CHEAP_NIGHT,
    houseW: daily(250),
    battery: { soc: 10 },
    stepMs: MINUTE,
    ...options,
  });
const buys = (site: Simulation) =>
  site.plan().blocks.filter(({ action }) => action === 'grid_charge');
const reasonOf = (site: Simulation) => site.decision.battery?.reason.kind;

describe('the reserve', () => {
  it('is where discharge stops, in the plan and in fact', () => {
    const site = new Simulation({
      houseW: daily(2000),
      battery: { soc: 50, reserveSoc: 30 },
    });
    expect(site.plan().blocks).toMatchObject([
      { reason: 'own_use', endSoc: 30, energyWh: 1900 },
    ]);
    expect(site.blocks('battery')).toEqual(['auto 22:00-23:00']);
    expect(site.runFor(3 * HOUR).lowestSoc).toBeCloseTo(30);
    expect(reasonOf(site)).toBe('at_reserve');
  });

  it('leaves a battery that is below it a valid plan and no discharge', () => {
    const site = new Simulation({
      houseW: daily(500),
      solarW: daily(0, { '10:00-12:00': 1500 }),
      battery: { soc: 14, reserveSoc: 15 },
    });
    expect(site.plan().blocks[0]).toMatchObject({
      reason: 'surplus',
      endSoc: 33,
    });
    expect(site.runFor(HOUR).soc).toBe(14);
  });

  it('stops a discharge the moment it is raised, whatever is overridden', () => {
    const site = new Simulation({ houseW: daily(500), battery: { soc: 35 } });
    site.override('22:00', '23:00', { target: 'battery', action: 'auto' });
    expect(site.runFor(MINUTE).report().batteryW).toBe(500);
    site.setup.battery.reserveSoc = 40;
    expect(site.decide().battery?.instruction.payload).toEqual({
      action: 'hold',
      reserveSoc: 40,
    });
  });

  it('can be the whole battery', () => {
    expect(
      winter({ battery: { soc: 100, reserveSoc: 100 } }).runFor(HOUR).soc,
    ).toBe(100);
  });
});

describe('charging from the grid', () => {
  it('buys in cheap time what the dear hours will use, and no more', () => {
    const site = winter().runUntil('05:00');
    // Twenty dear hours at 250 W are half of the battery, above its reserve.
    expect(site.soc).toBeGreaterThan(58);
    expect(site.soc).toBeLessThan(80);
    expect(
      site.switches('battery').filter(text => text.endsWith('grid_charge')),
    ).toEqual([expect.stringMatching(/^0[1-4]:/)]);
  });

  it.each<[string, SimulationOptions]>([
    ['on a flat tariff', { importPrice: daily(0.3) }],
    [
      'when the losses eat the difference',
      { importPrice: daily(0.3, { '01:00-05:00': 0.28 }) },
    ],
    ['when the sun will do it', { solarW: daily(0, { '05:00-18:00': 3000 }) }],
    ['while its size is unknown', { battery: { soc: 10, capacityKwh: null } }],
  ])('does not happen %s', (_, options) => {
    expect(buys(winter(options))).toEqual([]);
  });

  it('is shown and not run in manual mode', () => {
    const site = winter();
    site.setup.optimisationMode = 'manual';
    expect(buys(site)).not.toEqual([]);
    expect(site.runUntil('05:00').soc).toBe(10);
  });

  it('takes only what the grid limit leaves', () => {
    const site = winter({
      houseW: daily(5000),
      charger: { gridLimitW: 8000 },
    });
    site.holds.battery = { action: 'grid_charge', targetSoc: 80 };
    expect(site.runFor(10 * MINUTE).report().batteryW).toBe(-3000);
  });

  it('goes back to automatic at the level that a user asked for', () => {
    const site = new Simulation({ battery: { soc: 40 } });
    site.holds.battery = { action: 'grid_charge', targetSoc: 60 };
    expect(buys(site)).toMatchObject([{ reason: 'user_command', endSoc: 60 }]);
    expect(site.runFor(HOUR).soc).toBeCloseTo(60);
    expect(site.holds.battery).toBeNull();
    expect(reasonOf(site)).toBe('self_use');
  });
});

describe('holding', () => {
  it('keeps a small charge for the dearest hours', () => {
    const site = winter({
      now: '2026-01-14 12:00',
      importPrice: daily(0.3, { '01:00-05:00': 0.28, '17:00-20:00': 0.6 }),
      houseW: daily(1000),
      battery: { soc: 35 },
    });
    expect(site.runUntil('17:00').soc).toBe(35);
    expect(reasonOf(site)).toBe('saving_for_later');
    expect(site.runUntil('20:00').soc).toBeCloseTo(10);
  });

  it('never happens by plan on a flat tariff', () => {
    const site = winter({ importPrice: daily(0.3), battery: { soc: 60 } });
    expect(site.plan().dispatch.battery).toEqual([]);
  });

  it("follows a user's hold, and still stores surplus", () => {
    const site = winter({
      battery: { soc: 50 },
      solarW: daily(0, { '23:00-23:30': 2250 }),
    });
    site.holds.battery = { action: 'hold' };
    expect(site.runUntil('06:00').soc).toBeCloseTo(60);
  });

  it('buys elsewhere when a block is overridden', () => {
    const site = winter();
    site.override('03:00', '05:00', { target: 'battery', action: 'hold' });
    expect(site.runUntil('03:00').soc).toBeGreaterThan(58);
    expect(reasonOf(site.runUntil('04:00'))).toBe('override');
  });
});

describe('beside the car', () => {
  it('does not empty itself into a car that charges from the grid', () => {
    const site = new Simulation({ battery: { soc: 80 } })
      .plugIn()
      .schedule(20, '07:00')
      .runUntil('23:00');
    expect(site.chargedWh).toBeCloseTo(10_000);
    expect(site.soc).toBe(80);
    expect(reasonOf(site)).toBe('car_charging');
  });

  it('stores surplus first, except what a schedule counts on', () => {
    const sunny = () =>
      new Simulation({
        now: '2026-01-14 10:00',
        solarW: daily(0, { '10:00-15:00': 3000 }),
        battery: { soc: 20 },
      }).plugIn();
    expect(sunny().runFor(HOUR).chargedWh).toBe(0);
    const due = sunny().schedule(12, '16:00', { mode: 'solar' }).runFor(HOUR);
    expect(due.chargedWh).toBeGreaterThan(2900);
    expect(due.soc).toBeLessThan(21);
  });
});
