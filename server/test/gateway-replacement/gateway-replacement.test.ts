import { QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import { startTestServer, type TestServer } from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, expect, test } from 'vitest';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());

const TODAY = {
  resolution: 'day',
  from: '2026-06-15',
  to: '2026-06-16',
  loads: true,
} as const;

/** A device draws 1 kWh from the grid in a quarter-hour, and then stops. */
async function drawOneKwh(gateway, key) {
  const start = server.clock.now() + QUARTER_HOUR;
  server.clock.set(start + QUARTER_HOUR);
  const messages = Array.from({ length: 91 }, (_, index) => {
    const powerW = index < 90 ? 4000 : 0;
    return {
      ts: start + index * 10 * SECOND,
      gridW: powerW,
      devices: [{ id: key, powerW, isOn: true }],
    };
  });
  await gateway.send(messages);
  await server.runJobs();
  return messages;
}

async function siteWithBoiler() {
  const paired = await server.pairSite();
  const { siteId } = paired;
  const { api } = paired.owner;
  await drawOneKwh(paired.gateway, 'plug-1');
  const [{ id: deviceId }] = await api.discoverDevices({ siteId });
  await api.addDevice({
    siteId,
    body: { id: deviceId, kind: 'socket', name: 'Boiler' },
  });

  async function replace() {
    const gateway = await server.addGateway();
    await gateway.send();
    const site = await api.replaceGateway({
      siteId,
      body: { pairingCode: gateway.pairingCode },
    });
    expect(site).toMatchObject({ id: siteId, gatewaySerial: gateway.serial });
    return gateway;
  }
  async function boilerWh() {
    const { loads } = await api.getReadings({ siteId, query: TODAY });
    return loads.find(load => load.deviceId === deviceId).totalWh;
  }
  return { ...paired, api, deviceId, replace, boilerWh };
}

test("the new gateway carries on the site's history, and the old one is let go", async () => {
  const { api, siteId, gateway: old, replace } = await siteWithBoiler();
  await drawOneKwh(await replace(), 'other');
  await drawOneKwh(old, 'plug-1');

  expect((await old.send()).paired).toBe(false);
  expect(
    (await api.getReadings({ siteId, query: TODAY })).totals.importWh,
  ).toBe(2000);
});

test('a refused code changes nothing', async () => {
  const site = await siteWithBoiler();
  const { api, siteId, gateway } = site;
  const offline = await server.addGateway();
  const member = await server.addMember(site);
  for (const [caller, pairingCode, code] of [
    [api, 'AAAAAAAA', 'code_unknown'],
    [api, gateway.pairingCode, 'already_claimed'],
    [api, offline.pairingCode, 'gateway_offline'],
    [member.api, offline.pairingCode, 'owners_only'],
  ] as const) {
    await expect(
      caller.replaceGateway({ siteId, body: { pairingCode } }),
    ).rejects.toMatchObject({ code });
  }
  expect((await api.getSite({ siteId })).gatewaySerial).toBe(gateway.serial);
  expect(await api.listSilentDevices({ siteId })).toEqual([]);
});

test('a device with an old key counts as the old one only once it is matched', async () => {
  const { api, siteId, deviceId, replace, boilerWh } = await siteWithBoiler();
  const gateway = await replace();
  const [earlier] = await drawOneKwh(gateway, 'plug-1');
  expect(await boilerWh()).toBe(1000);
  expect(await api.listSilentDevices({ siteId })).toEqual([
    { id: deviceId, name: 'Boiler', kind: 'socket', lastKey: 'plug-1' },
  ]);

  const [{ id: successorId }] = await api.discoverDevices({ siteId });
  await api.carryOnDevice({ siteId, deviceId, body: { successorId } });
  expect(await boilerWh()).toBe(2000);
  expect(await api.discoverDevices({ siteId })).toEqual([]);

  // A late message has a minute from before the match worked out again.
  await gateway.send({ ...earlier, ts: earlier.ts + 5 * SECOND });
  await drawOneKwh(gateway, 'plug-1');
  expect(await boilerWh()).toBe(3000);
});

async function switchedKeys(gateway) {
  const commands = await gateway.api.fetchCommands({ query: { wait: 0 } });
  return commands.map(({ payload }) => payload.deviceKey);
}

const reportOff = (gateway, id) =>
  gateway.send({ devices: [{ id, powerW: 0, isOn: false }] });

const alwaysOn = deviceId => ({
  deviceId,
  trigger: 'time',
  startTime: '00:00',
  endTime: '23:59',
  days: [0, 1, 2, 3, 4, 5, 6],
  action: 'on',
});

test('a rule does not switch what the new gateway reports under the old key', async () => {
  const { api, siteId, deviceId, gateway, replace } = await siteWithBoiler();
  await reportOff(gateway, 'plug-1');
  await api.addRule({ siteId, body: alwaysOn(deviceId) });

  const successor = await replace();
  expect(await switchedKeys(successor)).toEqual([]);
  server.clock.advance(SECOND);
  await reportOff(successor, 'plug-1');
  expect(await switchedKeys(successor)).toEqual([]);
});

test('a rule applies again as soon as its device is matched', async () => {
  const { api, siteId, deviceId, replace } = await siteWithBoiler();
  await api.addRule({ siteId, body: alwaysOn(deviceId) });
  const gateway = await replace();
  server.clock.advance(SECOND);
  await reportOff(gateway, 'relay-7');
  await server.runJobs('renew-plans');

  const [{ id: successorId }] = await api.discoverDevices({ siteId });
  await api.carryOnDevice({ siteId, deviceId, body: { successorId } });
  await reportOff(gateway, 'relay-7');
  expect(await switchedKeys(gateway)).toEqual(['relay-7']);
});

test('a removed device is not offered for matching, but one from a file is', async () => {
  const { api, siteId, deviceId, replace } = await siteWithBoiler();
  await replace();
  await api.removeDevice({ siteId, deviceId });
  await api.importFile({
    siteId,
    query: {},
    body: 'start_utc,dryer_wh\n2025-01-20T10:00:00Z,40\n',
  });
  expect(await api.listSilentDevices({ siteId })).toMatchObject([
    { name: 'Dryer', lastKey: null },
  ]);
});

test("a device is carried on once, and only by one of its own site's", async () => {
  const [site, other] = [await siteWithBoiler(), await siteWithBoiler()];
  const { api, siteId, deviceId, gateway } = site;
  const carryOn = successorId =>
    api.carryOnDevice({ siteId, deviceId, body: { successorId } });
  await gateway.send({
    devices: ['a', 'b'].map(id => ({ id, powerW: 0, isOn: false })),
  });
  const [first, second] = await api.discoverDevices({ siteId });

  await expect(carryOn(other.deviceId)).rejects.toMatchObject({ status: 404 });
  await expect(carryOn(deviceId)).rejects.toMatchObject({
    code: 'not_a_successor',
  });
  await carryOn(first.id);
  await expect(carryOn(second.id)).rejects.toMatchObject({
    code: 'device_not_silent',
  });
});
