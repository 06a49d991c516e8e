import { describe, expect, it } from 'vitest';
import { chargeOutlookSchema, planBlockSchema } from '../../contract/index.ts';
import {
  daily,
  local,
  Simulation,
  type SimulationOptions,
} from '../../control/fixtures/simulation.fixture.ts';
import { forecast } from '../../forecast/index.ts';
import { QUARTER_HOUR } from '../../time/index.ts';
import { planTimeline } from '../index.ts';

const TWO_DIPS = daily(0.4, { '01:00-02:00': 0.1, '04:00-05:00': 0.1 });
const SUNNY_DAYS = {
  importPrice: daily(0.2, { '07:00-22:00': 0.25 }),
  solarW: daily(0, { '10:00-15:00': 5000 }),
};

describe('booking 20 kWh by 07:00', () => {
  it.each<[string, SimulationOptions, string[]]>([
    [
      'pauses between two cheap hours',
      { importPrice: TWO_DIPS },
      ['charge 01:00-02:00', 'charge 04:00-05:00'],
    ],
    [
      'keeps to one block when a further start saves under a cent',
      { importPrice: at => ((at / QUARTER_HOUR) % 2 ? 0.201 : 0.2) },
      ['charge 22:00-00:00'],
    ],
    [
      "takes today's low price rather than gamble on tomorrow's",
      {
        now: '2026-01-14 10:00',
        importPrice: at => {
          if (at >= local('2026-01-15 00:00')) return NaN;
          return at >= local('2026-01-14 10:00') &&
            at < local('2026-01-14 13:00')
            ? 0.02
            : 0.3;
        },
      },
      ['charge 10:00-12:00'],
    ],
    [
      'spreads out under a grid limit',
      { charger: { gridLimitW: 5500 }, houseW: daily(500) },
      ['charge 22:00-02:00'],
    ],
    [
      'starts at once when every hour costs the same',
      {},
      ['charge 22:00-00:00'],
    ],
    [
      'is done a quarter of an hour early, even when the last one is cheap',
      { importPrice: daily(0.4, { '05:00-07:00': 0.1 }) },
      ['charge 04:45-06:45'],
    ],
  ])('%s', (_, options, blocks) => {
    expect(
      new Simulation(options).plugIn().schedule(20, '07:00').blocks(),
    ).toEqual(blocks);
  });
});

describe('clock changes', () => {
  it('finds the cheap evening of the day on which clocks go back', () => {
    const site = new Simulation({
      now: '2026-10-25 00:30',
      importPrice: daily(0.3, { '18:00-20:00': 0.1 }),
    });
    expect(site.plugIn().schedule(20, '23:00').plan().blocks).toMatchObject([
      {
        start: '2026-10-25T17:00:00.000Z',
        end: '2026-10-25T19:00:00.000Z',
        energyWh: 20_000,
      },
    ]);
  });

  it('warns at once when the skipped hour puts the target out of reach', () => {
    const { outlook } = new Simulation({ now: '2026-03-29 00:00' })
      .plugIn()
      .schedule(70, '07:00')
      .plan();
    expect(outlook).toMatchObject({
      onTime: false,
      dueAt: '2026-03-29T05:00:00.000Z',
      expectedWh: 60_000,
      doneAt: '2026-03-29T06:00:00.000Z',
    });
  });
});

describe('the outlook', () => {
  it('sets the cost beside that of charging now', () => {
    const { outlook, blocks } = new Simulation({ importPrice: TWO_DIPS })
      .plugIn()
      .schedule(20, '07:00')
      .plan();
    expect(chargeOutlookSchema.parse(outlook)).toMatchObject({
      onTime: true,
      cost: expect.closeTo(2),
      costIfNow: expect.closeTo(8),
      latestStartAt: '2026-01-15T03:45:00.000Z',
      isEstimate: false,
    });
    expect(
      new Set(blocks.map(block => planBlockSchema.parse(block).id)).size,
    ).toBe(2);
  });

  it('counts what is already in when the target is raised', () => {
    expect(
      new Simulation().plugIn(5000).schedule(20, '07:00').plan().outlook
        ?.remainingWh,
    ).toBe(15_000);
  });

  it('is there while the car is away', () => {
    expect(
      new Simulation({ importPrice: TWO_DIPS }).schedule(10, '07:00').blocks(),
    ).toEqual(['charge 01:00-02:00']);
  });

  it('meets the target and names no cost on a site without a tariff', () => {
    const site = new Simulation({
      importPrice: () => NaN,
      exportPrice: () => NaN,
    });
    expect(site.plugIn().schedule(20, '07:00').plan().outlook).toMatchObject({
      onTime: true,
      cost: null,
      costIfNow: null,
    });
  });

  it('says so when it rests on estimated prices', () => {
    const importPrice = (at: number) =>
      at < local('2026-01-15 00:00') ? TWO_DIPS(at) : NaN;
    const site = new Simulation({ now: '2026-01-14 10:00', importPrice })
      .plugIn()
      .schedule(10, '07:00');
    expect(site.plan().outlook).toMatchObject({
      isEstimate: true,
      cost: expect.closeTo(1),
    });
  });

  it.each([
    ['a skipped day', { days: [4], skippedOn: '2026-01-15' }],
    ['a day more than 48 hours off', { days: [6] }],
    ['a schedule that is off', { enabled: false }],
  ])('is empty for %s', (_, schedule) => {
    expect(
      new Simulation().plugIn().schedule(20, '07:00', schedule).plan().outlook,
    ).toBeNull();
  });

  it('does not catch up on a time that had passed when the schedule was saved', () => {
    const site = new Simulation({ now: '2026-01-14 06:00' })
      .plugIn()
      .runUntil('08:00')
      .schedule(20, '07:00');
    expect(site.plan().outlook?.dueAt).toBe('2026-01-15T06:00:00.000Z');
  });

  it('lays the blocks over the forecast', () => {
    const site = new Simulation({ importPrice: TWO_DIPS })
      .plugIn()
      .schedule(10, '07:00');
    const { chargerWh, importPrice } = planTimeline(
      forecast(site.forecastInput()),
      site.plan(),
    );
    expect(chargerWh.slice(11, 17)).toEqual([0, 2500, 2500, 2500, 2500, 0]);
    expect(importPrice.slice(11, 13)).toEqual([0.4, 0.1]);
  });
});

describe('modes', () => {
  it.each([
    ['cheap', /^charge 22:00-00:00$/],
    ['solar', /^charge 10:00-1[34]/],
    ['either', /^charge 10:00-1[34]/],
  ] as const)('%s, when the sun has been sure', (mode, block) => {
    const site = new Simulation(SUNNY_DAYS)
      .plugIn()
      .schedule(20, '16:00', { mode });
    expect(site.blocks()).toEqual([expect.stringMatching(block)]);
  });

  it.each([
    ['solar', 20_000],
    ['either', 0],
  ] as const)(
    '%s, when night power costs less than export earns',
    (mode, solarWh) => {
      const site = new Simulation({
        ...SUNNY_DAYS,
        importPrice: daily(0.3, { '00:00-05:00': 0.07 }),
        exportPrice: daily(0.15),
      });
      expect(
        site.plugIn().schedule(20, '16:00', { mode }).plan().outlook?.solarWh,
      ).toBe(solarWh);
    },
  );

  it('solar buys only what the sun will not deliver, and at the lowest price', () => {
    const { outlook } = new Simulation(SUNNY_DAYS)
      .plugIn()
      .schedule(35, '16:00', { mode: 'solar' })
      .plan();
    const solarKwh = outlook!.solarWh / 1000;
    expect(solarKwh).toBeCloseTo(25, 0);
    expect(outlook!.cost).toBeCloseTo(solarKwh * 0.05 + (35 - solarKwh) * 0.2);
  });

  it('either buys at night when the sun fails often and the day is dear', () => {
    const site = new Simulation({
      importPrice: daily(0.2, { '07:00-22:00': 0.6 }),
      solarW: at =>
        new Date(at).getUTCDate() % 2 ? 2 * SUNNY_DAYS.solarW(at) : 0,
    });
    expect(
      site.plugIn().schedule(20, '16:00', { mode: 'either' }).blocks(),
    ).toEqual(['charge 22:00-00:00']);
  });
});

describe('several targets', () => {
  it('starts early enough for a large one that follows a small one', () => {
    const site = new Simulation({
      importPrice: daily(0.3, { '05:00-07:00': 0.1 }),
    });
    site.plugIn().schedule(10, '07:00').schedule(60, '08:00').runUntil('08:00');
    expect(site.chargedWh).toBeGreaterThanOrEqual(60_000 - 1);
    expect(site.carCost).toBeCloseTo(14, 1);
  });

  it('warns of a later one that cannot be met', () => {
    const site = new Simulation()
      .plugIn()
      .schedule(10, '07:00')
      .schedule(150, '08:00');
    expect(site.plan().outlook).toMatchObject({
      targetWh: 150_000,
      onTime: false,
      expectedWh: 100_000,
    });
  });
});

describe('overrides', () => {
  it('plans the rest round a paused block', () => {
    const site = new Simulation({ importPrice: TWO_DIPS })
      .plugIn()
      .schedule(10, '07:00');
    site.override('01:00', '02:00', { target: 'charger', action: 'pause' });
    expect(site.blocks()).toEqual(['pause 01:00-02:00', 'charge 04:00-05:00']);
  });

  it('counts forced charging toward the target', () => {
    const site = new Simulation({ importPrice: TWO_DIPS })
      .plugIn()
      .schedule(15, '07:00');
    site.override('23:00', '23:30', { target: 'charger', action: 'charge' });
    expect(site.blocks()).toEqual(['charge 23:00-23:30', 'charge 01:00-02:00']);
  });
});
