import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../time/index.ts';
import { daily, local, Simulation } from '../fixtures/simulation.fixture.ts';

const CHEAP_AT_TWO = daily(0.4, { '02:00-04:00': 0.1 });
const overnight = () =>
  new Simulation({ importPrice: CHEAP_AT_TWO }).plugIn().schedule(20, '07:00');
const reasonOf = (site: Simulation) => site.decision.charger?.reason;
const payloadOf = (site: Simulation) =>
  site.decision.charger?.instruction?.payload;

describe('a schedule', () => {
  it('really pauses between its blocks', () => {
    const site = overnight();
    site.importPrice = daily(0.4, { '01:00-02:00': 0.1, '04:00-05:00': 0.1 });
    expect(site.runUntil('07:00').switches()).toEqual([
      '22:00 stop',
      '01:00 start',
      '02:00 stop',
      '04:00 start',
      '05:00 stop',
    ]);
    expect(site.carCost).toBeCloseTo(2);
    expect(reasonOf(site)).toEqual({ kind: 'target_met', targetWh: 20_000 });
  });

  it('says what it waits for, and leaves the gateway the last safe start', () => {
    const site = overnight().runUntil('01:00');
    expect(reasonOf(site)).toEqual({
      kind: 'waiting_for_price',
      startAt: '2026-01-15T01:00:00.000Z',
    });
    expect(site.commands.map(({ payload }) => payload)).toEqual([
      {
        action: 'stop',
        fallback: { startAt: '2026-01-15T03:45:00.000Z', powerW: 10_000 },
      },
    ]);
  });

  it('leaves that start with a car that trickles along on the sun, too', () => {
    const site = new Simulation({
      now: '2026-01-14 12:00',
      importPrice: CHEAP_AT_TWO,
      solarW: daily(1500),
    });
    site
      .plugIn()
      .schedule(20, '07:00')
      .runFor(2 * MINUTE);
    expect(payloadOf(site)).toMatchObject({
      action: 'start',
      powerW: 1500,
      fallback: { powerW: 10_000 },
    });
  });

  it.each([3755, 3600])(
    'starts once for a car that takes %i W of 3,680',
    drawW => {
      const site = new Simulation({
        charger: { maxPowerW: 3680 },
        importPrice: daily(0.3, { '00:00-02:00': 0.2, '02:00-07:00': 0.1 }),
      });
      site.carDrawW = offerW => (offerW * drawW) / 3680;
      site.plugIn().schedule(20, '07:00').runUntil('07:00');
      expect(site.switches().map(text => text.slice(6))).toEqual([
        'stop',
        'start',
        'stop',
      ]);
      expect(site.chargedWh).toBeGreaterThanOrEqual(20_000);
    },
  );

  it('starts at once for a late arrival, and goes on past the time', () => {
    const site = new Simulation({ now: '2026-01-14 07:50' })
      .plugIn()
      .schedule(10, '08:00');
    expect(site.plan().outlook).toMatchObject({
      onTime: false,
      doneAt: '2026-01-14T07:50:00.000Z',
    });
    expect(site.runUntil('10:00').switches()).toEqual([
      '07:50 start',
      '08:50 stop',
    ]);
  });

  it('charges once for a car that stays over two mornings', () => {
    expect(overnight().runFor(34 * HOUR).chargedWh).toBeCloseTo(20_000);
  });

  it('notices a car that stops drawing, and sends nothing more', () => {
    const site = overnight();
    site.carDrawW = offerW => (site.chargedWh < 12_000 ? offerW : 0);
    site.runUntil('03:20');
    expect(reasonOf(site)).toEqual({ kind: 'car_not_drawing' });
    expect(site.runUntil('08:00').commands).toHaveLength(2);
    expect(reasonOf(site)).toEqual({ kind: 'car_not_drawing' });
  });

  it('remembers a slow car, and starts earlier for it the next time', () => {
    const site = overnight();
    site.importPrice = daily(0.4, { '00:00-04:00': 0.2, '04:00-07:00': 0.1 });
    site.carDrawW = offerW =>
      Math.min(offerW, site.chargedWh < 19_000 ? 4000 : 3000);
    site.runUntil('12:00').stay = null;
    site.runUntil('22:00').plugIn().runUntil('07:00');
    expect(site.chargedWh).toBeGreaterThanOrEqual(20_000 - 1);
  });

  it.each([3680, 11_000])(
    'is met on a new site whose charger turns out to give %i W',
    mostW => {
      const site = new Simulation({
        charger: { maxPowerW: 7360, powerConfirmed: false },
        importPrice: daily(0.4, { '04:00-07:00': 0.1 }),
      });
      site.carDrawW = offerW => Math.min(offerW, mostW);
      site.plugIn().schedule(20, '07:00');
      const dearWh = Math.max(0, 20_000 - 2.75 * mostW);
      expect(site.runUntil('04:00').chargedWh).toBeLessThan(dearWh + 500);
      expect(site.runUntil('07:00').chargedWh).toBeGreaterThan(20_000 - 1);
    },
  );

  it("does not take a full car's trickle for its rate", () => {
    const site = overnight();
    site.carDrawW = () => 600;
    site.runUntil('02:05').stay = null;
    expect(site.runFor(MINUTE).plan().outlook).toMatchObject({ onTime: true });
  });

  it('takes what room there is when the forecast saw none', () => {
    const site = new Simulation({
      charger: { gridLimitW: 5000 },
      houseW: at => (at < local('2026-01-14 22:02') ? 4500 : 0),
    });
    site.plugIn().schedule(20, '07:00');
    expect(reasonOf(site.runFor(MINUTE))).toMatchObject({
      kind: 'grid_limit',
    });
    expect(site.runUntil('22:05').switches().at(-1)).toBe('22:03 start');
  });

  it('buys nothing at night for sure sun, and is still ready when that fails', () => {
    const sun = daily(0, { '10:00-15:00': 5000 });
    const site = new Simulation({
      importPrice: daily(0.2, { '07:00-22:00': 0.25 }),
      solarW: at => (at < local('2026-01-15 00:00') ? sun(at) : 0),
    });
    site.plugIn().schedule(20, '16:00', { mode: 'either' });
    expect(site.runUntil('10:00').chargedWh).toBe(0);
    expect(site.runUntil('16:00').chargedWh).toBeGreaterThanOrEqual(20_000 - 1);
  });

  it('is met even if no plan is ever made', () => {
    const site = overnight();
    while (site.now < local('2026-01-15 07:00')) site.step();
    expect(site.switches()).toEqual([
      '22:00 stop',
      '04:45 start',
      '06:45 stop',
    ]);
  });

  it('is not run in manual mode, which says why', () => {
    const site = overnight();
    site.setup.optimisationMode = 'manual';
    expect(site.blocks()).toEqual(['charge 02:00-04:00']);
    expect(site.runUntil('06:00').commands).toMatchObject([
      { payload: { action: 'stop' } },
    ]);
    expect(payloadOf(site)).toEqual({ action: 'stop' });
    expect(reasonOf(site)).toMatchObject({ kind: 'manual_mode' });
  });
});

describe('cars that take turns', () => {
  const FAST_W = 7360;
  const SLOW_W = 3680;

  function lateBargain(charger = {}) {
    return new Simulation({
      charger: { maxPowerW: FAST_W, ...charger },
      importPrice: daily(0.4, { '04:00-07:00': 0.1 }),
      stepMs: MINUTE,
    }).schedule(20, '07:00');
  }

  /** From 22:00 to 22:00. Gives what the car had at 04:00 and at 07:00. */
  function night(site: Simulation, mostW: number) {
    site.carDrawW = offerW => Math.min(offerW, mostW);
    const dearWh = site.plugIn().runUntil('04:00').chargedWh;
    const readyWh = site.runUntil('07:00').chargedWh;
    site.stay = null;
    site.step();
    site.now = site.next('22:00');
    return { dearWh, readyWh };
  }

  it('has a slow car ready after a fast one, while no power is entered', () => {
    const site = lateBargain({ powerConfirmed: false });
    night(site, FAST_W);
    expect(night(site, SLOW_W).readyWh).toBeGreaterThan(20_000 - 1);
  });

  it('has a slow car that it has met ready, whatever power is entered', () => {
    const site = lateBargain();
    night(site, SLOW_W);
    night(site, FAST_W);
    expect(night(site, SLOW_W).readyWh).toBeGreaterThan(20_000 - 1);
  });

  it.each([null, 7000])(
    'tries a fast car only briefly before its block, under a limit of %s',
    gridLimitW => {
      const site = lateBargain({ gridLimitW });
      night(site, SLOW_W);
      night(site, FAST_W);
      const { dearWh, readyWh } = night(site, FAST_W);
      expect(dearWh).toBeLessThan(1200);
      expect(readyWh).toBeGreaterThan(20_000 - 1);
    },
  );

  it('stops trying once the slow car no longer comes', () => {
    const site = lateBargain();
    night(site, SLOW_W);
    site.carDrawW = offerW => offerW;
    for (let stay = 1; stay < 10; stay++) {
      site.plugIn().holds.charger = 'start';
      site.runFor(2 * MINUTE).stay = null;
      site.step();
    }
    expect(night(site, FAST_W).dearWh).toBeGreaterThan(0);
    expect(night(site, FAST_W).dearWh).toBe(0);
  });

  it('goes on from a state that was stored with one rate only', () => {
    const site = lateBargain();
    site.state = {
      charger: {
        offer: null,
        turningSince: null,
        limitPause: null,
        idleSince: null,
        rateW: SLOW_W,
        bestRateW: null,
      },
      battery: null,
      devices: {},
      runtimes: {},
      surplusRules: {},
    };
    expect(night(site, SLOW_W).readyWh).toBeGreaterThan(20_000 - 1);
  });
});

describe('precedence', () => {
  it('keeps a Stop through blocks and deadlines, with no fallback, until unplugging', () => {
    const site = overnight();
    site.holds.charger = 'stop';
    expect(site.runUntil('08:00').chargedWh).toBe(0);
    expect(payloadOf(site)).toEqual({ action: 'stop' });
    site.stay = null;
    expect(site.decide().endedHolds.charger).toBe(true);
  });

  it('keeps a Start in a dear hour through new plans, and past the target', () => {
    const site = overnight();
    site.holds.charger = 'start';
    expect(site.runUntil('01:00').switches()).toEqual(['22:00 start']);
  });

  it('puts an override above the plan and below a command', () => {
    const site = overnight();
    site.override('22:00', '06:30', { target: 'charger', action: 'pause' });
    expect(reasonOf(site.runUntil('06:00'))).toMatchObject({
      kind: 'override_pause',
    });
    expect(site.chargedWh).toBe(0);
    site.holds.charger = 'start';
    expect(reasonOf(site.runFor(MINUTE))).toEqual({ kind: 'user_start' });
  });

  it('promises no cheaper power while it waits for a dear override', () => {
    const site = new Simulation({
      importPrice: daily(0.4, { '22:00-23:00': 0.1 }),
    });
    site.plugIn().schedule(10, '07:00');
    site.override('01:00', '02:00', { target: 'charger', action: 'charge' });
    expect(reasonOf(site.runFor(MINUTE))).toEqual({
      kind: 'waiting_for_block',
      startAt: '2026-01-15T00:00:00.000Z',
    });
  });

  it('sends nothing to a charger with a fault', () => {
    const site = overnight();
    site.holds.charger = 'start';
    const report = site.report();
    site.report = () => ({
      ...report,
      charger: { state: 'fault', powerW: 0, sessionWh: 0 },
    });
    expect(site.decide().charger).toMatchObject({
      instruction: null,
      reason: { kind: 'fault' },
    });
  });
});

describe('priorities', () => {
  const atNoon = () =>
    new Simulation({
      now: '2026-01-14 12:00',
      solarW: daily(2000),
      stepMs: 10 * SECOND,
    }).plugIn();

  it('solar only starts after a minute, rides out two of cloud, and stops after three', () => {
    const site = atNoon();
    site.solarW = daily(2000, { '12:10-12:12': 0, '12:20-13:00': 900 });
    expect(site.runUntil('12:30').switches()).toEqual([
      '12:00 stop',
      '12:01 start',
      '12:23 stop',
    ]);
    expect(reasonOf(site)).toEqual({
      kind: 'too_little_surplus',
      surplusW: 900,
      neededW: 1380,
    });
  });

  it('does not chase small changes in the surplus', () => {
    const site = atNoon();
    site.solarW = at => 3000 + 80 * Math.sin(at / MINUTE);
    expect(site.runUntil('12:30').commands).toHaveLength(2);
  });

  it('does not take what the battery gives for surplus', () => {
    const site = new Simulation({
      now: '2026-01-14 12:00',
      solarW: daily(0, { '12:00-12:10': 2000 }),
      battery: { soc: 100 },
    });
    expect(site.plugIn().runUntil('12:30').switches().at(-1)).toBe(
      '12:13 stop',
    );
  });

  it('solar + cheap adds full power in cheap time, unless a target is due', () => {
    const free = new Simulation({
      importPrice: CHEAP_AT_TWO,
      charger: { priority: 'solar_cheap' },
    }).plugIn();
    expect(free.blocks()).toEqual(['charge 02:00-04:00', 'charge 02:00-04:00']);
    expect(free.runUntil('07:00').switches()).toEqual([
      '22:00 stop',
      '02:00 start',
      '04:00 stop',
    ]);

    const importPrice = daily(0.4, { '00:00-01:00': 0.2, '02:00-04:00': 0.1 });
    const due = new Simulation({
      importPrice,
      charger: { priority: 'solar_cheap' },
    })
      .plugIn()
      .schedule(10, '07:00');
    expect(due.runUntil('07:00').switches()).toEqual([
      '22:00 stop',
      '02:00 start',
      '04:00 stop',
    ]);
  });

  it('fastest sets schedules aside, and caps no charger whose power is a guess', () => {
    const site = new Simulation({
      charger: { priority: 'fastest', powerConfirmed: false },
    });
    site.plugIn().schedule(20, '07:00').runFor(HOUR);
    expect(site.commands.map(({ payload }) => payload)).toEqual([
      { action: 'start' },
    ]);
    expect(site.plan().outlook).toBeNull();
  });
});

describe('the grid limit', () => {
  const limited = () =>
    new Simulation({
      charger: { priority: 'fastest', gridLimitW: 5500 },
      houseW: daily(500),
    }).plugIn();

  it("holds even a user's Start to what the house leaves", () => {
    const site = limited();
    site.holds.charger = 'start';
    expect(site.runFor(4 * HOUR).chargedWh).toBeCloseTo(20_000);
    expect(site.decision.charger).toMatchObject({
      isLimited: true,
      instruction: { payload: { powerW: 5000 } },
    });
  });

  it('pauses the car at once for an oven, and resumes a minute after it', () => {
    const site = limited();
    site.houseW = daily(500, { '22:10-22:20': 4500 });
    expect(reasonOf(site.runUntil('22:15'))).toEqual({
      kind: 'grid_limit',
      limitW: 5500,
    });
    expect(site.runUntil('22:30').switches()).toEqual([
      '22:00 start',
      '22:10 stop',
      '22:21 start',
    ]);
  });

  it('has the car ready on a morning as busy as a rare recent one', () => {
    const heating = daily(0, { '04:00-07:00': 4000 });
    const isColdNight = (at: number) =>
      at > local('2026-01-15 00:00') ||
      (local('2026-01-08 00:00') < at && at < local('2026-01-09 00:00'));
    const site = new Simulation({
      charger: { gridLimitW: 8000 },
      importPrice: daily(0.4, { '04:00-07:00': 0.1 }),
      houseW: at => (isColdNight(at) ? heating(at) : 0),
    });
    site.plugIn().schedule(20, '07:00');
    expect(site.runUntil('07:00').chargedWh).toBeGreaterThan(20_000 - 1);
  });

  it('allows for a car that takes more than it is told', () => {
    const site = limited();
    site.carDrawW = offerW => offerW * 1.02;
    expect(site.runFor(10 * MINUTE).report().gridW).toBeLessThanOrEqual(5500);
    expect(site.commands).toHaveLength(2);
  });
});
