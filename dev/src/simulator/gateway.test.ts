import { HOUR, MINUTE, SECOND, toIso } from '@noonwatt/core/time';
import { expect, test } from 'vitest';
import { SimulatedGateway } from './gateway.ts';
import { House } from './house.ts';
import { HOME } from './sites.ts';

const START = Date.parse('2026-01-10T00:00Z');

function setUp(clockErrorMs = 0) {
  const server = { now: START, paired: true, batches: [], acks: [], queue: [] };
  const gateway = new SimulatedGateway({
    serial: 'NW-1',
    house: new House(HOME),
    clock: { now: () => server.now + clockErrorMs },
    link: {
      send: async batch => {
        server.batches.push(batch);
        return { serverTime: toIso(server.now), paired: server.paired };
      },
      poll: async () => server.queue.splice(0),
      acknowledge: async (_, result) => server.acks.push(result),
    },
  });
  gateway.house.charger!.plugIn();
  const pass = (ms: number) => {
    server.now += ms;
    return gateway.step();
  };
  const command = (target: string, payload: object) => {
    const expiresAt = toIso(server.now + 30 * SECOND);
    server.queue.push({ id: 'id', target, payload, expiresAt });
    return gateway.step();
  };
  const newest = () =>
    server.batches.flat().reduce((a, b) => (a.ts > b.ts ? a : b));
  return { server, gateway, pass, command, newest };
}

test('after an outage the newest message goes first, then batches of 500', async () => {
  const { server, gateway, pass } = setUp();
  gateway.linkUp = false;
  await pass(HOUR);
  expect(server.batches).toEqual([]);

  gateway.linkUp = true;
  await pass(HOUR);
  expect(server.batches.map(batch => batch.length)).toEqual([1, 500, 220]);
  expect(server.batches[0][0].ts).toBe(toIso(server.now));
});

test('it reports as soon as the car has followed a command', async () => {
  const { server, gateway, command, newest } = setUp();
  await command('charger', { action: 'stop' });
  expect(server.acks).toEqual([{ ok: true }]);
  expect(newest().charger.state).toBe('charging');

  server.now += 3 * SECOND;
  await gateway.work();
  expect(newest().charger.state).toBe('paused');
});

test('a command held past its expiry is neither obeyed nor acknowledged', async () => {
  const { server, gateway, pass, command, newest } = setUp();
  gateway.ackDelayMs = 40 * SECOND;
  await command('charger', { action: 'stop' });
  await pass(MINUTE);
  await pass(MINUTE);

  expect(server.acks).toEqual([]);
  expect(newest().charger.state).toBe('charging');
});

test('a command whose acknowledgement is lost is still obeyed', async () => {
  const { server, gateway, pass, command, newest } = setUp();
  gateway.acksToLose = 1;
  await command('charger', { action: 'stop' });
  await pass(MINUTE);

  expect(server.acks).toEqual([]);
  expect(newest().charger.state).toBe('paused');
});

test('a meter refuses to be switched', async () => {
  const { server, command } = setUp();
  await command('device', { action: 'off', deviceKey: 'dryer' });
  expect(server.acks).toMatchObject([{ ok: false }]);
});

test('after 15 minutes without the server every target falls back', async () => {
  const { gateway, pass, command } = setUp();
  const { battery, charger } = gateway.house;
  const boiler = gateway.house.device('boiler')!;
  const fallback = { startAt: toIso(START + HOUR) };
  await command('charger', { action: 'stop', fallback });
  await command('battery', { action: 'hold', reserveSoc: 40 });
  await command('device', {
    action: 'on',
    deviceKey: 'boiler',
    fallback: 'off',
  });
  gateway.linkUp = false;

  await pass(14 * MINUTE);
  expect([battery!.setting.action, boiler.action]).toEqual(['hold', 'on']);
  await pass(2 * MINUTE);
  expect(battery!.setting).toEqual({ action: 'auto', reserveSoc: 40 });
  expect([charger!.setting.action, boiler.action]).toEqual(['stop', 'off']);
  await pass(44 * MINUTE);
  expect(charger!.setting.action).toBe('start');
});

test("a user's own Stop outlasts a dead link", async () => {
  const { gateway, pass, command } = setUp();
  await command('charger', { action: 'stop' });
  gateway.linkUp = false;
  await pass(8 * HOUR);
  expect(gateway.house.charger!.setting.action).toBe('stop');
});

test('a reboot loses the commands and shows in the boot id', async () => {
  const { gateway, pass, command, newest } = setUp();
  await command('charger', { action: 'stop' });
  const { bootId } = newest();
  gateway.reboot();
  await pass(MINUTE);

  expect(newest().bootId).not.toBe(bootId);
  expect(newest().charger.state).toBe('charging');
});

test('told that it has no site, it drops its commands', async () => {
  const { server, gateway, pass, command } = setUp();
  await command('charger', { action: 'stop' });
  server.paired = false;
  await pass(MINUTE);
  expect(gateway.house.charger!.setting.action).toBe('start');
});

test("a wrong clock is set by the server's", async () => {
  const { server, gateway, pass } = setUp(5 * HOUR);
  await gateway.step();
  await pass(10 * SECOND);
  expect(server.batches.at(-1)[0].ts).toBe(toIso(server.now));
});
