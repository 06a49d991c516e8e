import { MINUTE, SECOND } from '@noonwatt/core/time';
import { createApiClient, startTestServer } from '@noonwatt/dev/harness/index';
import { range } from 'd3-array';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';
import { Pacer } from '../../src/commands/pacer.ts';
import { EVERY_DAY, openGarage } from './garage.fixture.ts';

let server, other;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// With the pace at a standstill, only what skips the queue reaches a gateway.
beforeEach(async () => {
  other = await server.startAnother();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});
afterEach(async () => {
  await other.stop();
  vi.useRealTimers();
});

/** Opens a poll on the other process. `payloads` is its answer to come. */
async function listen({ gateway }) {
  const poll = ({ secret }, wait) =>
    createApiClient(other.url, secret).fetchCommands({ query: { wait } });
  const polls = [poll(gateway, 25), poll(gateway, 25)];
  // The later poll ends the earlier, and has looked once when a still later one has.
  await Promise.race(polls);
  await poll(await server.addGateway(), 0);
  const payloads = Promise.all(polls).then(replies =>
    replies.flat().map(({ payload }) => payload),
  );
  return { payloads };
}

/** Gives a gateway a routine command, by having it restart. */
async function restart(garage, state = 'paused') {
  const poll = await listen(garage);
  server.clock.advance(SECOND);
  await garage.report(state, 0, { bootId: 'again' });
  return poll;
}

/** Uses up the one wake that goes at once after a lull. */
async function startRush() {
  const { payloads } = await restart(await openGarage(server));
  await payloads;
}

async function limitTo5500W(garage, priority) {
  const body = { priority, gridLimitW: 5500 };
  await garage.api.updateCharger({ siteId: garage.siteId, body });
  await garage.obey();
}

const queuedFor = ({ siteId }) =>
  server.sql("SELECT FROM commands WHERE site_id = $1 AND state = 'queued'", [
    siteId,
  ]);

test("in a rush, a user's command and those for safety pass the routine ones", async () => {
  const [routine, tapped, slowed, paused, drained] = await Promise.all(
    range(5).map(() => openGarage(server)),
  );
  for (const garage of [slowed, paused]) await limitTo5500W(garage, 'fastest');
  await startRush();
  const waiting = await restart(routine);

  for (const [garage, cause, payload] of [
    [tapped, () => tapped.tap('start'), { action: 'start' }],
    [
      slowed,
      () => slowed.report('plugged', 0, { gridW: 3000 }),
      { action: 'start', powerW: expect.toSatisfy(watts => watts <= 2500) },
    ],
    [
      paused,
      () => paused.report('plugged', 0, { gridW: 5000 }),
      { action: 'stop' },
    ],
    [
      drained,
      () => drained.report('paused', 0, { soc: 10, batteryW: 500 }),
      { action: 'hold' },
    ],
  ]) {
    const { payloads } = await listen(garage);
    await cause();
    expect(await payloads).toMatchObject([payload]);
  }

  expect(await queuedFor(routine)).toHaveLength(1);
  vi.advanceTimersToNextTimer();
  expect(await waiting.payloads).toEqual([{ action: 'stop' }]);
});

test('a routine command stops waiting once the reserve depends on it', async () => {
  const garage = await openGarage(server);
  const report = soc => garage.report('charging', 0, { soc, batteryW: 500 });
  await garage.tap('start');
  await garage.obey();
  await startRush();

  const { payloads } = await listen(garage);
  await report(11);
  expect(await queuedFor(garage)).toHaveLength(1);
  await report(10);
  expect(await payloads).toMatchObject([{ action: 'hold' }]);
});

test('a socket that must go off for the grid limit passes them too', async () => {
  const garage = await openGarage(server);
  const { api, siteId } = garage;
  const report = gridW =>
    garage.report('paused', 0, {
      gridW,
      devices: [{ id: 'boiler', powerW: 2000, isOn: true }],
    });
  await limitTo5500W(garage, 'solar_only');
  await garage.report('paused', 0, {
    devices: [{ id: 'boiler', powerW: 0, isOn: false }],
  });
  const [{ id: deviceId }] = await api.discoverDevices({ siteId });
  const allDay = { startTime: '00:00', endTime: '23:59', days: EVERY_DAY };
  await api.addRule({
    siteId,
    body: { deviceId, trigger: 'time', action: 'on', ...allDay },
  });
  expect(await garage.obey()).toEqual(['on']);
  await report(7000);
  await startRush();

  const { payloads } = await listen(garage);
  server.clock.advance(MINUTE);
  await report(7000);
  expect(await payloads).toMatchObject([{ action: 'off' }]);
});

test('a pacer lets so many go a turn, in order and each once', () => {
  const released = [];
  const release = item => released.push(item);
  const pacer = new Pacer({ release, itemsATurn: 2, turnMs: 20 });
  for (const item of 'abcbd') pacer.add(item);
  expect(released.join('')).toBe('a');
  vi.advanceTimersByTime(20);
  expect(released.join('')).toBe('abc');
  vi.advanceTimersByTime(40);
  pacer.add('e');
  expect(released.join('')).toBe('abcde');
});
