import { explainBlock } from '../../src/presentation/screens/charger/plan/block-words';
import {
  outlookDetail,
  outlookHeadline,
  plugInReminder,
  savingOf,
  stopConsequence,
} from '../../src/presentation/screens/charger/plan/outlook-words';
import {
  describeTimes,
  totalsFigures,
  totalsHeadline,
} from '../../src/presentation/screens/charger/sessions/session-words';
import {
  priorityChoices,
  whyNeverCharging,
} from '../../src/presentation/screens/charger/settings/priority-words';
import { chargerFigures } from '../../src/presentation/screens/charger/status/charger-figures';
import {
  explainCharger,
  explainSilence,
} from '../../src/presentation/screens/charger/status/reason-words';
import { format, inHours, NOON, plain } from '../support/formats';

const OUTLOOK = {
  dueAt: inHours(19),
  targetWh: 20_000,
  remainingWh: 20_000,
  expectedWh: 20_000,
  onTime: true,
  startAt: inHours(13),
  doneAt: inHours(16),
  latestStartAt: inHours(15.5),
  solarWh: 0,
  cost: 3.1,
  costIfNow: 6,
};
const SESSION = {
  energyWh: 10_000,
  solarWh: 4000,
  unpricedWh: 0,
  cost: 2,
  saving: 1,
};
const FLAT = [0.3, 0.3];
const UNPRICED = [null, null];

const timelineWith = (importPrice = [0.3, 0.1], surplusWh = [0, 0]) => ({
  start: inHours(0),
  chargerWh: [1000, 1000],
  surplusWh,
  importPrice,
});

const chargerWith = ({ prices, ...fields } = {}) => ({
  state: 'paused',
  priority: 'solar_only',
  powerW: 0,
  minPowerW: 1400,
  gridLimitW: null,
  hold: null,
  shouldCharge: false,
  optimisationMode: 'auto',
  session: SESSION,
  plan: { outlook: OUTLOOK, blocks: [], timeline: timelineWith(prices) },
  ...fields,
});

describe('the plan', () => {
  test.each([
    [{}, 'Ready by 07:00 for about €3.10'],
    [{ cost: null }, 'Ready by 07:00'],
    [{ cost: -1.2 }, 'Ready by 07:00, earning about €1.20'],
    [{ cost: -0.001 }, 'Ready by 07:00 for about €0.00'],
    [{ dueAt: inHours(43) }, 'Ready by 07:00 on Wed 17 Jun for about €3.10'],
    [{ onTime: false, expectedWh: 12_000 }, 'Only 12 kWh of 20 kWh by 07:00'],
    [{ dueAt: inHours(-1), remainingWh: 3000 }, '3 kWh still to go'],
  ])('with %j opens with "%s"', (change, words) => {
    expect(
      plain(outlookHeadline({ ...OUTLOOK, ...change }, format, NOON)),
    ).toBe(words);
  });

  const detail = (change, blocks = []) =>
    plain(outlookDetail({ ...OUTLOOK, ...change }, blocks, format, NOON));

  test('names the share of sun, unless it is a trace', () => {
    expect(detail({ remainingWh: 10_000, solarWh: 2500 })).toBe(
      '10 kWh of 20 kWh to go, 25% from the sun. Done around 04:00.',
    );
    expect(detail({ solarWh: 20 })).toBe('20 kWh. Done around 04:00.');
  });

  test('blames a late car on a pause only if there is one in the way', () => {
    const pauseIn = hours => [{ action: 'pause', start: inHours(hours) }];
    expect(detail({ onTime: false }, pauseIn(1))).toMatch(/^With your pause/);
    expect(detail({ onTime: false, doneAt: null }, pauseIn(20))).toBe(
      'There is too little time. At the power that the car can get, it takes over 48 hours.',
    );
  });

  test('saves the difference of the two costs as they are shown', () => {
    expect(savingOf({ cost: 1.004, costIfNow: 2.006 }, format)).toBe(
      'Saves €1.01',
    );
    expect(savingOf({ cost: 2, costIfNow: 2.001 }, format)).toBeUndefined();
  });

  test.each([
    ['Lowest price', timelineWith()],
    ['In time for the schedule', timelineWith(FLAT)],
    ['In time for the schedule', timelineWith(UNPRICED)],
    ['25% sun, the rest bought', timelineWith(FLAT, [500, 0])],
  ])('explains a booked block as "%s"', (words, timeline) => {
    const block = {
      action: 'charge',
      reason: 'cheapest',
      energyWh: 2000,
      start: inHours(0),
      end: inHours(0.5),
    };
    expect(explainBlock(block, timeline, format)).toBe(words);
  });

  test('says by when to plug in, and how late will still do', () => {
    expect(plugInReminder(OUTLOOK, format, NOON)).toEqual({
      title: 'Plug in by 01:00 to follow the plan',
      message: expect.stringContaining('by 03:30'),
    });
  });

  test.each([
    [{}, 'go back to automatic by 03:30 tomorrow'],
    [{ latestStartAt: inHours(0) }, 'it will not be ready'],
    [{ dueAt: inHours(-1) }, 'was due at 11:00'],
  ])('with %j warns a Stop that "%s"', (change, words) => {
    expect(stopConsequence({ ...OUTLOOK, ...change }, format, NOON)).toContain(
      words,
    );
  });
});

describe('why the car is not charging', () => {
  const explain = fields =>
    plain(
      explainCharger({
        charger: chargerWith(fields),
        hasSolar: true,
        format,
        now: NOON,
      }),
    );
  const reason = { kind: 'waiting_for_price', startAt: inHours(14.25) };

  test('speaks of cheaper power only where prices differ', () => {
    expect(explain({ reason }).title).toBe(
      'Waiting for cheaper power at 02:15',
    );
    expect(
      explain({ reason: { ...reason, kind: 'waiting_for_block' } }).title,
    ).not.toMatch(/cheaper/);
    for (const prices of [FLAT, UNPRICED]) {
      expect(explain({ reason, prices }).title).toBe(
        'The plan starts the car at 02:15',
      );
    }
  });

  test('sets the surplus against what the car needs', () => {
    expect(
      explain({
        reason: { kind: 'too_little_surplus', surplusW: 900, neededW: 1400 },
      }).title,
    ).toBe('Surplus is 900 W; the car needs 1.4 kW');
  });

  test('admits that the car has not obeyed yet', () => {
    expect(explain({ reason, state: 'charging' }).title).toBe(
      'Waiting for the car to stop',
    );
  });

  test("promises a silent gateway's fallback, but not after a Stop", () => {
    expect(explainSilence(chargerWith()).detail).toMatch(/by itself/);
    expect(explainSilence(chargerWith({ hold: 'stop' })).detail).not.toMatch(
      /by itself/,
    );
  });
});

describe('priorities', () => {
  const situation = (fields, pvKwp) => ({
    charger: chargerWith(fields),
    site: { hasSolar: pvKwp > 0, pvKwp },
    format,
  });

  test.each([
    [{}, 0, /no solar to wait for/],
    [{ priority: 'solar_cheap' }, 0, /no solar and no cheap time/],
    [{}, 0.8, /panels never give/],
    [{ priority: 'fastest', gridLimitW: 1000 }, 0, /grid limit/],
  ])(
    '%j with %d kWp is called out as never charging',
    (fields, pvKwp, words) => {
      expect(whyNeverCharging(situation(fields, pvKwp))).toMatch(words);
    },
  );

  test('enough sun, or a schedule, needs no warning', () => {
    expect(whyNeverCharging(situation({}, 5))).toBeNull();
    expect(
      whyNeverCharging({ ...situation({}, 0), hasSchedules: true }),
    ).toBeNull();
  });

  test('a flat tariff is told apart from none', () => {
    const lineWith = prices =>
      priorityChoices(situation({ prices }, 5))[1].detail;
    expect(lineWith(FLAT)).toMatch(/Your prices have no cheap time/);
    expect(lineWith(UNPRICED)).toMatch(/With no prices/);
  });
});

describe('sessions', () => {
  test('a running one shows its solar share once that means something', () => {
    const shareOf = session =>
      chargerFigures(chargerWith({ session }), format, NOON)['From solar'];
    expect(shareOf({ ...SESSION, energyWh: 100, solarWh: 3 })).toBeUndefined();
    expect(shareOf(SESSION)).toBe('40%');
  });

  test('negative prices earn, and bad timing is not called a saving', () => {
    expect(plain(totalsHeadline({ ...SESSION, cost: -0.5 }, format))).toBe(
      '10 kWh, earning €0.50',
    );
    expect(
      totalsFigures({ ...SESSION, saving: -0.3, unpricedWh: 5000 }, format),
    ).toEqual({
      'Average price': '€0.40/kWh',
      'From solar': '40%',
      'More than charging at once': '€0.30',
    });
  });

  test.each([
    [null, 'since 12:00'],
    [inHours(19), '12:00–07:00'],
    [inHours(43), '12:00 to 17 Jun 07:00'],
  ])('one that ends at %s reads "%s"', (unpluggedAt, words) => {
    expect(
      describeTimes({ pluggedInAt: inHours(0), unpluggedAt }, format),
    ).toBe(words);
  });
});
