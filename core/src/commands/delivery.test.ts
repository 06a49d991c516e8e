import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../time/index.ts';
import { contradicts } from './contradictions.ts';
import {
  forget,
  issue,
  needsCommand,
  NOTHING_DELIVERED,
  observe,
  settle,
} from './delivery.ts';

const charger = payload => ({ target: 'charger', payload });
const battery = payload => ({
  target: 'battery',
  payload: { reserveSoc: 30, ...payload },
});
const socket = action => ({
  target: 'device',
  payload: { action, deviceKey: 'a' },
});
const START = charger({ action: 'start' });
const STOP = charger({ action: 'stop' });
const ACKED = { state: 'acked', failure: null };

const car = (state, powerW = 0) => ({ charger: { state, powerW } });
const send = (delivery, instruction, request = null) =>
  issue(delivery, { id: 'id', instruction, request, createdAt: 0 });
const STOPPED = settle(send(NOTHING_DELIVERED, STOP), ACKED, 0);

/** Takes a step every 10 s, and gives the times at which a command went out. */
function commandTimes(steps) {
  let delivery = NOTHING_DELIVERED;
  return steps.flatMap(({ wanted, report, outcome = ACKED }, index) => {
    const now = index * 10 * SECOND;
    delivery = observe(delivery, report, now);
    if (!needsCommand(delivery, wanted, now)) return [];
    delivery = settle(send(delivery, wanted), outcome, now);
    return now;
  });
}

test('a charger that obeys gets one command for each change of mind', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 200 }), intents => {
      const steps = intents.map((charges, index) => ({
        wanted: charges ? START : STOP,
        report: car(intents[index - 1] ? 'charging' : 'paused'),
      }));
      const changes = intents.filter(
        (intent, index) => intent !== intents[index - 1],
      );
      expect(commandTimes(steps)).toHaveLength(changes.length);
    }),
  );
});

test('each spell of disagreement earns one repeat, after a minute', () => {
  const spell = Array(30).fill({ wanted: STOP, report: car('charging') });
  const obeys = { wanted: STOP, report: car('paused') };
  expect(commandTimes([...spell, obeys, ...spell])).toEqual([
    0,
    70 * SECOND,
    370 * SECOND,
  ]);
});

test('failures are retried ever more slowly, but never given up', () => {
  const outcome = { state: 'failed', failure: 'refused' };
  const steps = Array(HOUR / (10 * SECOND)).fill({
    wanted: START,
    report: car('paused'),
    outcome,
  });
  const times = commandTimes(steps);
  expect(times.slice(0, 5).map(time => time / SECOND)).toEqual([
    0, 10, 40, 160, 460,
  ]);
  expect(times.at(-1)).toBeGreaterThan(HOUR - 6 * MINUTE);
});

test('a stop does not wait for the retry of a start', () => {
  const lost = { state: 'failed', failure: 'not_acknowledged' };
  const fail = delivery => settle(send(delivery, START), lost, 0);
  const delivery = fail(fail(STOPPED));
  expect(needsCommand(delivery, START, SECOND)).toBe(false);
  expect(needsCommand(delivery, STOP, SECOND)).toBe(true);
});

test("the automation replaces its own command, but never a user's", () => {
  expect(needsCommand(send(STOPPED, START), STOP, 0)).toBe(true);
  const asked = send(STOPPED, START, START);
  expect(needsCommand(asked, STOP, 0)).toBe(false);
  expect(needsCommand(forget(asked, 1), STOP, 0)).toBe(false);
});

test('a payload is the same after it has been stored', () => {
  const wanted = {
    payload: { fallback: undefined, action: 'stop' },
    target: 'charger',
  };
  expect(needsCommand(STOPPED, wanted, 0)).toBe(false);
  expect(needsCommand(forget(STOPPED, 1), wanted, 0)).toBe(true);
});

test.each([
  [charger({ action: 'start', powerW: 3680 }), car('charging', 3755), false],
  [charger({ action: 'start', powerW: 3680 }), car('charging', 7200), true],
  [START, car('idle'), false],
  [battery({ action: 'hold' }), { batteryW: 900, soc: 60 }, true],
  [battery({ action: 'hold' }), { batteryW: -900, soc: 60 }, false],
  [battery({ action: 'auto' }), { batteryW: 900, soc: 25 }, true],
  [
    battery({ action: 'grid_charge', targetSoc: 80 }),
    { batteryW: 0, soc: 60 },
    true,
  ],
  [
    battery({ action: 'grid_charge', targetSoc: 80 }),
    { batteryW: 0, soc: 80 },
    false,
  ],
  [socket('on'), { devices: [{ id: 'a', isOn: false }] }, true],
  [socket('boost'), { devices: [{ id: 'a', isOn: false }] }, false],
])('%j is contradicted by %j: %s', (instruction, report, expected) => {
  expect(contradicts(report, instruction)).toBe(expected);
});
