import { commandErrors } from '@noonwatt/core/contract';
import { MINUTE, SECOND } from '@noonwatt/core/time';
import { createApiClient, startTestServer } from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { SiteEvents } from '../../src/events/site-events.ts';
import { openGarage } from './garage.fixture.ts';

let server, other;
beforeAll(async () => {
  server = await startTestServer();
  other = await server.startAnother();
});
afterAll(() => server.stop());

/** Reports every 10 s, and gives the actions of the commands that came. */
async function keepReporting(garage, durationMs, state, obeys = true) {
  const actions = [];
  for (let passed = 0; passed < durationMs; passed += 10 * SECOND) {
    server.clock.advance(10 * SECOND);
    await garage.report(state);
    for (const command of await garage.poll()) {
      actions.push(command.payload.action);
      await garage.answer(command, { ok: obeys });
    }
  }
  return actions;
}

test('a command goes from queued to sent to acknowledged, and is handed out once', async () => {
  const garage = await openGarage(server);
  const command = await garage.tap('start');
  expect(command).toMatchObject({ state: 'queued', origin: 'user' });

  expect(await garage.poll()).toMatchObject([
    { id: command.id, target: 'charger', payload: { action: 'start' } },
  ]);
  expect(await garage.poll()).toEqual([]);
  expect((await garage.command(command)).state).toBe('sent');

  await garage.answer(command);
  await garage.answer(command, { ok: false });
  expect((await garage.command(command)).state).toBe('acked');
});

test('a poll that waits on another server gets the command', async () => {
  const garage = await openGarage(server);
  const gateway = createApiClient(other.url, garage.gateway.secret);
  const first = gateway.fetchCommands({ query: { wait: 25 } });
  const second = gateway.fetchCommands({ query: { wait: 25 } });
  // The later poll ends the earlier one, and is then sure to be waiting.
  expect(await Promise.race([first, second])).toEqual([]);

  const { id } = await garage.tap('start');
  expect((await Promise.all([first, second])).flat()).toMatchObject([{ id }]);
});

test('more polls than the pool has connections can wait, and end at a restart', async () => {
  const count = server.settings.databasePoolSize + 5;
  const gateways = await Promise.all(
    Array.from({ length: count }, () => server.addGateway()),
  );
  const ended = [];
  const polls = [...gateways, ...gateways].map(({ api }) =>
    api.fetchCommands({ query: { wait: 25 } }).then(reply => ended.push(reply)),
  );
  await vi.waitFor(() => expect(ended).toHaveLength(count), 20 * SECOND);

  const garage = await openGarage(server);
  expect((await garage.tap('start')).state).toBe('queued');
  expect(ended).toHaveLength(count);

  await server.restart();
  await Promise.all(polls);
  expect(ended.flat()).toEqual([]);
});

test('without an answer in 30 s a command fails, and the earlier intent is back', async () => {
  const garage = await openGarage(server);
  const command = await garage.tap('start');
  await garage.poll();
  expect((await garage.charger()).hold).toBe('start');

  server.clock.advance(30 * SECOND);
  expect(await garage.answer(command)).toMatchObject({
    state: 'failed',
    failure: 'not_acknowledged',
  });
  expect((await garage.charger()).hold).toBeNull();
  await garage.report('charging');
  expect(await garage.obey()).toEqual(['stop']);
});

test("a user's command is not delivered after 30 s, nor an automatic one after 5 min", async () => {
  const garage = await openGarage(server);
  const command = await garage.tap('start');
  server.clock.advance(30 * SECOND);
  expect(await garage.poll()).toEqual([]);
  expect((await garage.command(command)).failure).toBe('not_delivered');

  const { api, siteId } = garage;
  await api.updateCharger({ siteId, body: { priority: 'fastest' } });
  const open = () =>
    server.sql(
      "SELECT origin FROM commands WHERE site_id = $1 AND state = 'queued'",
      [siteId],
    );
  server.clock.advance(5 * MINUTE - 1);
  await server.runJobs('tidy-commands');
  expect(await open()).toEqual([{ origin: 'automatic' }]);
  server.clock.advance(1);
  expect(await garage.poll()).toEqual([]);
  await server.runJobs('tidy-commands');
  expect(await open()).toEqual([]);
});

test("a refusal carries the gateway's reason, and leaves an earlier Stop standing", async () => {
  const garage = await openGarage(server);
  await garage.tap('stop');
  await garage.obey();
  const command = await garage.tap('start');
  await garage.poll();
  await garage.answer(command, { ok: false, reason: 'Cable not locked' });

  expect(await garage.command(command)).toMatchObject({
    failure: 'refused',
    reason: 'Cable not locked',
  });
  expect((await garage.charger()).hold).toBe('stop');
});

test('a double tap is one command, also across two servers', async () => {
  const garage = await openGarage(server);
  const elsewhere = { api: createApiClient(other.url, garage.owner.token) };
  const users = [garage.owner, elsewhere, garage.owner, elsewhere];
  const commands = await Promise.all(
    users.map(user => garage.tap('start', user)),
  );

  expect(new Set(commands.map(({ id }) => id)).size).toBe(1);
  expect(await garage.obey()).toEqual(['start']);
});

test("of two members' taps the later wins", async () => {
  const garage = await openGarage(server);
  const member = await server.addMember(garage);
  const first = await garage.tap('start');
  await garage.tap('stop', member);

  expect((await garage.command(first)).failure).toBe('replaced');
  expect(await garage.obey()).toEqual(['stop']);
  expect((await garage.charger()).hold).toBe('stop');
});

test('commands are refused without a car, with a fault, and offline', async () => {
  const garage = await openGarage(server, 'idle');
  const { api, siteId } = garage;
  await expect(garage.tap('start')).rejects.toEqual(
    commandErrors.carNotPluggedIn(),
  );
  await garage.report('fault');
  await expect(garage.tap('start')).rejects.toEqual(
    commandErrors.chargerFault(),
  );
  await expect(
    api.postCommand({
      siteId,
      body: { target: 'battery', payload: { action: 'hold' } },
    }),
  ).rejects.toEqual(commandErrors.noSuchTarget('battery'));

  await garage.report('paused');
  server.clock.advance(3 * MINUTE);
  await expect(garage.tap('start')).rejects.toEqual(
    commandErrors.installationOffline(),
  );
});

test("one site's commands are out of another's reach", async () => {
  const [garage, neighbour] = [
    await openGarage(server),
    await openGarage(server),
  ];
  const command = await garage.tap('start');

  expect(await neighbour.poll()).toEqual([]);
  await expect(neighbour.answer(command)).rejects.toEqual(
    commandErrors.notFound(),
  );
  await expect(neighbour.command(command)).rejects.toEqual(
    commandErrors.notFound(),
  );
  expect((await garage.command(command)).state).toBe('queued');
});

test('Start holds until the car is unplugged or handed back', async () => {
  const garage = await openGarage(server);
  await garage.tap('start');
  await garage.obey();
  expect(await garage.tap('auto')).toMatchObject({
    payload: { action: 'stop' },
  });
  await garage.obey();

  await garage.tap('start');
  await garage.obey();
  await garage.report('idle');
  await garage.report('plugged');
  expect(await garage.obey()).toEqual(['stop']);
  expect((await garage.charger()).hold).toBeNull();
});

test('Stop outlasts a restart of the server', async () => {
  const garage = await openGarage(server);
  await garage.api.updateCharger({
    siteId: garage.siteId,
    body: { priority: 'fastest' },
  });
  await garage.tap('stop');
  await garage.obey();

  await server.restart();
  expect(await keepReporting(garage, 30 * SECOND, 'paused')).toEqual([]);
  expect((await garage.charger()).reason).toEqual({ kind: 'user_stop' });
});

test('a charger that disobeys is left alone for 60 s, and then told once more', async () => {
  const garage = await openGarage(server);
  await garage.tap('stop');
  await garage.obey();

  expect(await keepReporting(garage, MINUTE, 'charging')).toEqual([]);
  expect(await keepReporting(garage, 4 * MINUTE, 'charging')).toEqual(['stop']);
});

test('a gateway that keeps refusing gets no stream of commands', async () => {
  const garage = await openGarage(server);
  await garage.api.updateCharger({
    siteId: garage.siteId,
    body: { priority: 'fastest' },
  });
  expect(await keepReporting(garage, 5 * MINUTE, 'paused', false)).toHaveLength(
    4,
  );
});

test('every target is told again after a reboot or an outage', async () => {
  const garage = await openGarage(server);
  const report = bootId =>
    garage.report('paused', 0, { bootId, batteryW: 0, soc: 50 });
  await report('one');
  await garage.obey();
  await report('one');
  expect(await garage.obey()).toEqual([]);

  await report('two');
  expect((await garage.obey()).sort()).toEqual(['auto', 'stop']);
  server.clock.advance(10 * MINUTE);
  await report('two');
  expect((await garage.obey()).sort()).toEqual(['auto', 'stop']);
});

test('a server that is late with a return does not repeat what another has sent since', async () => {
  const cameBackAt = server.clock.now();
  server.clock.advance(SECOND);
  const { siteId, gateway, poll } = await openGarage(server);

  const message = gateway.message({
    ts: cameBackAt,
    charger: { state: 'paused', powerW: 0, sessionWh: 0 },
  });
  await other
    .get(SiteEvents)
    .emit('messages', [{ siteId, message, cameBackAt }]);
  expect(await poll()).toEqual([]);
});

test('two servers that hear of one change issue one command', async () => {
  const { gateway, siteId, ...garage } = await openGarage(server);
  const sunny = { gridW: -3000, solarW: 3000 };
  await garage.report('paused', 0, sunny);
  server.clock.advance(MINUTE);

  const charger = { state: 'paused', powerW: 0, sessionWh: 0 };
  const apis = [gateway.api, createApiClient(other.url, gateway.secret)];
  await Promise.all(
    [...apis, ...apis, ...apis].map(api =>
      api.sendMessages({ body: gateway.message({ ...sunny, charger }) }),
    ),
  );
  await Promise.all([server.settled(), other.settled()]);

  const starts = await server.sql(
    "SELECT FROM commands WHERE site_id = $1 AND payload->>'action' = 'start'",
    [siteId],
  );
  expect(starts).toHaveLength(1);
});

test('messages that change nothing write nothing', async () => {
  const garage = await openGarage(server);
  const version = () =>
    server.sql('SELECT version FROM control_states WHERE site_id = $1', [
      garage.siteId,
    ]);
  await garage.report('paused');
  const before = await version();
  await keepReporting(garage, MINUTE, 'paused');
  expect(await version()).toEqual(before);
});
