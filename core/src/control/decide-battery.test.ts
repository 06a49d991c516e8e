import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../time/index.ts';
import { daily, Trial, type TrialOptions } from './trial.fixture.ts';

const CHEAP_NIGHT = daily(0.4, { '01:00-05:00': 0.1 });
const winter = (options: TrialOptions = {}) =>
  new Trial({
    importPrice: CHEAP_NIGHT,
    houseW: daily(250),
    battery: { soc: 10 },
    stepMs: MINUTE,
    ...options,
  });
const buys = (trial: Trial) =>
  trial.plan().blocks.filter(({ action }) => action === 'grid_charge');
const reasonOf = (trial: Trial) => trial.decision.battery?.reason.kind;

describe('the reserve', () => {
  it('is where discharge stops, in the plan and in fact', () => {
    const trial = new Trial({
      houseW: daily(2000),
      battery: { soc: 50, reserveSoc: 30 },
    });
    expect(trial.plan().blocks).toMatchObject([
      { reason: 'own_use', endSoc: 30, energyWh: 1900 },
    ]);
    expect(trial.blocks('battery')).toEqual(['auto 22:00-23:00']);
    expect(trial.runFor(3 * HOUR).lowestSoc).toBeCloseTo(30);
    expect(reasonOf(trial)).toBe('at_reserve');
  });

  it('leaves a battery that is below it a valid plan and no discharge', () => {
    const trial = new Trial({
      houseW: daily(500),
      solarW: daily(0, { '10:00-12:00': 1500 }),
      battery: { soc: 14, reserveSoc: 15 },
    });
    expect(trial.plan().blocks[0]).toMatchObject({
      reason: 'surplus',
      endSoc: 33,
    });
    expect(trial.runFor(HOUR).soc).toBe(14);
  });

  it('stops a discharge the moment it is raised, whatever is overridden', () => {
    const trial = new Trial({ houseW: daily(500), battery: { soc: 35 } });
    trial.override('22:00', '23:00', { target: 'battery', action: 'auto' });
    expect(trial.runFor(MINUTE).report().batteryW).toBe(500);
    trial.setup.battery.reserveSoc = 40;
    expect(trial.decide().battery?.instruction.payload).toEqual({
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
    const trial = winter().runUntil('05:00');
    // Twenty dear hours at 250 W are half of the battery, above its reserve.
    expect(trial.soc).toBeGreaterThan(58);
    expect(trial.soc).toBeLessThan(80);
    expect(
      trial.switches('battery').filter(text => text.endsWith('grid_charge')),
    ).toEqual([expect.stringMatching(/^0[1-4]:/)]);
  });

  it.each<[string, TrialOptions]>([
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
    const trial = winter();
    trial.setup.optimisationMode = 'manual';
    expect(buys(trial)).not.toEqual([]);
    expect(trial.runUntil('05:00').soc).toBe(10);
  });

  it('takes only what the grid limit leaves', () => {
    const trial = winter({
      houseW: daily(5000),
      charger: { gridLimitW: 8000 },
    });
    trial.holds.battery = { action: 'grid_charge', targetSoc: 80 };
    expect(trial.runFor(10 * MINUTE).report().batteryW).toBe(-3000);
  });

  it('goes back to automatic at the level that a user asked for', () => {
    const trial = new Trial({ battery: { soc: 40 } });
    trial.holds.battery = { action: 'grid_charge', targetSoc: 60 };
    expect(buys(trial)).toMatchObject([{ reason: 'user_command', endSoc: 60 }]);
    expect(trial.runFor(HOUR).soc).toBeCloseTo(60);
    expect(trial.holds.battery).toBeNull();
    expect(reasonOf(trial)).toBe('self_use');
  });
});

describe('holding', () => {
  it('keeps a small charge for the dearest hours', () => {
    const trial = winter({
      now: '2026-01-14 12:00',
      importPrice: daily(0.3, { '01:00-05:00': 0.28, '17:00-20:00': 0.6 }),
      houseW: daily(1000),
      battery: { soc: 35 },
    });
    expect(trial.runUntil('17:00').soc).toBe(35);
    expect(reasonOf(trial)).toBe('saving_for_later');
    expect(trial.runUntil('20:00').soc).toBeCloseTo(10);
  });

  it('never happens by plan on a flat tariff', () => {
    const trial = winter({ importPrice: daily(0.3), battery: { soc: 60 } });
    expect(trial.plan().agenda.battery).toEqual([]);
  });

  it("follows a user's hold, and still stores surplus", () => {
    const trial = winter({
      battery: { soc: 50 },
      solarW: daily(0, { '23:00-23:30': 2250 }),
    });
    trial.holds.battery = { action: 'hold' };
    expect(trial.runUntil('06:00').soc).toBeCloseTo(60);
  });

  it('buys elsewhere when a block is overridden', () => {
    const trial = winter();
    trial.override('03:00', '05:00', { target: 'battery', action: 'hold' });
    expect(trial.runUntil('03:00').soc).toBeGreaterThan(58);
    expect(reasonOf(trial.runUntil('04:00'))).toBe('override');
  });
});

describe('beside the car', () => {
  it('does not empty itself into a car that charges from the grid', () => {
    const trial = new Trial({ battery: { soc: 80 } })
      .plugIn()
      .schedule(20, '07:00')
      .runUntil('23:00');
    expect(trial.chargedWh).toBeCloseTo(10_000);
    expect(trial.soc).toBe(80);
    expect(reasonOf(trial)).toBe('car_charging');
  });

  it('stores surplus first, except what a schedule counts on', () => {
    const sunny = () =>
      new Trial({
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
