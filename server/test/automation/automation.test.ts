import {
  deviceErrors,
  MAX_RULES_A_DEVICE,
  ruleErrors,
  siteErrors,
} from '@noonwatt/core/contract';
import { localTimeAt, MINUTE } from '@noonwatt/core/time';
import { startTestServer, type TestServer } from '@noonwatt/dev/harness/index';
import {
  pairSimulatedSite,
  passTime,
} from '@noonwatt/dev/simulator/simulated-site';
import { BOILER, FLAT, HOME_BATTERY } from '@noonwatt/dev/simulator/sites';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

const ON_SURPLUS = {
  trigger: 'surplus',
  thresholdW: 1500,
  action: 'on',
} as const;
const between = (
  startTime: string,
  endTime: string,
  action: 'on' | 'off' = 'on',
) => ({ trigger: 'time', startTime, endTime, action }) as const;

let server: TestServer;
let day = 15;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(() =>
  server.clock.set(Date.parse(`2026-06-${++day}T12:00:00+02:00`)),
);

async function simulate(
  parts: object,
  forced: { solarW?: number; loadW: number },
) {
  const site = await pairSimulatedSite(
    server,
    { ...FLAT, ...parts },
    { prepare: house => (house.forced = forced) },
  );
  const passUntil = async (time: string) => {
    let minutes = 0;
    while (
      localTimeAt(server.clock.now() + minutes * MINUTE, FLAT.timezone) !== time
    )
      minutes++;
    await passTime(server, [site.gateway], minutes * MINUTE);
  };
  return { ...site, api: site.owner.api, passUntil };
}

async function withBoiler() {
  const site = await simulate(
    { devices: [BOILER] },
    { solarW: 2000, loadW: 0 },
  );
  const { api, siteId, house, passUntil } = site;
  const [found] = await api.discoverDevices({ siteId });
  const deviceId = found!.id;
  await api.addDevice({
    siteId,
    body: { id: deviceId, kind: 'socket', name: 'Boiler' },
  });
  return {
    ...site,
    deviceId,
    addRule: (
      terms: typeof ON_SURPLUS | ReturnType<typeof between>,
      maxRuntimeMin?: number,
    ) => api.addRule({ siteId, body: { deviceId, ...terms, maxRuntimeMin } }),
    boilerAt: (time: string) =>
      passUntil(time).then(() => house.device(BOILER.key)?.action),
  };
}

test('a maximum runtime ends a rule, also across a restart', async () => {
  const { api, siteId, addRule, boilerAt } = await withBoiler();
  await addRule(ON_SURPLUS, 20);
  expect(await boilerAt('12:19')).toBe('on');
  await server.restart();
  expect(await boilerAt('12:21')).toBe('off');
  const [boiler] = await api.listDevices({ siteId });
  expect(boiler).toMatchObject({
    isOn: false,
    reason: { kind: 'runtime_used' },
  });
  expect(boiler!.todayWh).toBeCloseTo(600, -1);
});

test('the later of two conflicting rules has its way while both apply', async () => {
  const { addRule, boilerAt } = await withBoiler();
  await addRule(ON_SURPLUS);
  await addRule(between('12:12', '12:24', 'off'));
  expect(await boilerAt('12:11')).toBe('on');
  expect(await boilerAt('12:23')).toBe('off');
  expect(await boilerAt('12:24')).toBe('on');
});

test('an override outlives replanning, until it is undone', async () => {
  const { api, siteId, deviceId, addRule, boilerAt } = await withBoiler();
  const rule = await addRule(between('12:05', '13:00'));
  const { start, end } = (await api.getPlan({ siteId })).blocks[0]!;
  await api.overrideBlock({
    siteId,
    body: { target: 'device', targetId: deviceId, start, end, action: 'off' },
  });
  await api.updateRule({ siteId, ruleId: rule.id, body: { endTime: '14:00' } });
  expect(await boilerAt('12:15')).toBe('off');

  const { blocks } = await api.getPlan({ siteId });
  expect(blocks.slice(0, 2)).toMatchObject([
    { overridden: true, end },
    { action: 'on', start: end },
  ]);
  await api.undoOverride({ siteId, overrideId: blocks[0]!.id });
  expect(await boilerAt('12:16')).toBe('on');
});

test('removing a device undoes its rules and overrides, and keeps its history', async () => {
  const { api, siteId, deviceId, addRule, boilerAt } = await withBoiler();
  await addRule(between('12:00', '13:00'));
  const { start, end } = (await api.getPlan({ siteId })).blocks[1]!;
  await api.overrideBlock({
    siteId,
    body: { target: 'device', targetId: deviceId, start, end, action: 'on' },
  });
  expect(await boilerAt('12:12')).toBe('on');

  await api.removeDevice({ siteId, deviceId });
  expect(await boilerAt('12:13')).toBe('off');
  expect((await api.getPlan({ siteId })).blocks).toEqual([]);
  const query = {
    resolution: 'day',
    from: '2026-06-01',
    to: '2026-07-01',
    deviceId,
  } as const;
  const { device } = await api.getReadings({ siteId, query });
  expect(device).toMatchObject({
    name: 'Boiler',
    removed: true,
    totalWh: expect.closeTo(360, -1),
  });
});

test("manual mode shows the battery's plan, and only automatic runs it", async () => {
  const { api, siteId, house, passUntil } = await simulate(
    { battery: { ...HOME_BATTERY, soc: 10 } },
    { loadW: 1000 },
  );
  const band = {
    days: [0, 1, 2, 3, 4, 5, 6],
    startTime: '12:00',
    endTime: '13:00',
    importPrice: 0.1,
  };
  await api.setOptimisationMode({
    siteId,
    body: { optimisationMode: 'manual' },
  });
  await api.updateBattery({
    siteId,
    body: { capacityKwh: 10, maxPowerW: 5000 },
  });
  await api.addTariff({
    siteId,
    body: {
      kind: 'time_of_use',
      validFrom: '2026-01-01',
      importPrice: 0.4,
      exportPrice: 0,
      bands: [band],
    },
  });

  await passUntil('12:12');
  expect((await api.getPlan({ siteId })).blocks[0]).toMatchObject({
    action: 'grid_charge',
    reason: 'cheap_time',
  });
  expect(house.battery?.soc).toBe(10);

  await api.setOptimisationMode({ siteId, body: { optimisationMode: 'auto' } });
  await passUntil('12:24');
  expect(house.battery?.soc).toBeCloseTo(19.5, 0);
});

test("a member sets the reserve, and only an owner the battery's size", async () => {
  const site = await simulate({ battery: HOME_BATTERY }, { loadW: 0 });
  const { siteId } = site;
  const { api } = await server.addMember(site);
  await expect(
    api.updateBattery({ siteId, body: { capacityKwh: 5, reserveSoc: 50 } }),
  ).rejects.toEqual(siteErrors.ownersOnly());
  expect(
    await api.updateBattery({ siteId, body: { reserveSoc: 25 } }),
  ).toMatchObject({ reserveSoc: 25, capacityKwh: null });
});

test('a mode that cannot reach the gateway changes nothing', async () => {
  const { api, siteId } = await simulate(
    { battery: HOME_BATTERY },
    { loadW: 0 },
  );
  server.clock.advance(3 * MINUTE);
  await expect(
    api.updateBattery({ siteId, body: { mode: 'hold', reserveSoc: 50 } }),
  ).rejects.toMatchObject({ code: 'installation_offline' });
  expect(await api.getBattery({ siteId })).toMatchObject({
    mode: 'auto',
    reserveSoc: 10,
  });
});

test("one site's devices and rules are unknown to another", async () => {
  const { deviceId, addRule } = await withBoiler();
  const { id: ruleId } = await addRule(ON_SURPLUS);
  const { api, siteId } = await withBoiler();
  await expect(
    api.addRule({ siteId, body: { deviceId, ...ON_SURPLUS } }),
  ).rejects.toEqual(deviceErrors.notFound());
  await expect(api.removeDevice({ siteId, deviceId })).rejects.toEqual(
    deviceErrors.notFound(),
  );
  await expect(api.updateRule({ siteId, ruleId, body: {} })).rejects.toEqual(
    ruleErrors.notFound(),
  );
  await expect(api.deleteRule({ siteId, ruleId })).rejects.toEqual(
    ruleErrors.notFound(),
  );
});

test('rules that are added at the same moment keep to the limit', async () => {
  const { api, siteId, addRule } = await withBoiler();
  const tries = await Promise.allSettled(
    Array.from({ length: MAX_RULES_A_DEVICE + 1 }, () => addRule(ON_SURPLUS)),
  );
  expect(tries.filter(({ status }) => status === 'rejected')).toEqual([
    { status: 'rejected', reason: ruleErrors.tooMany() },
  ]);
  expect(await api.listRules({ siteId })).toHaveLength(MAX_RULES_A_DEVICE);
});

test('a rule for a device that is only reported adds it, and switches it', async () => {
  const { api, siteId, house, passUntil } = await simulate(
    { devices: [BOILER] },
    { solarW: 2000, loadW: 0 },
  );
  const { devices } = await api.getLive({ siteId });
  await api.addRule({
    siteId,
    body: { deviceId: devices[0]!.id, ...ON_SURPLUS },
  });
  await passUntil('12:01');
  expect(house.device(BOILER.key)?.action).toBe('on');
  expect(await api.listDevices({ siteId })).toMatchObject([
    { kind: 'socket', name: BOILER.key },
  ]);
});

test('a removed device takes no override and no rule', async () => {
  const { api, siteId, deviceId, addRule } = await withBoiler();
  await addRule(between('13:00', '14:00'));
  const { start, end } = (await api.getPlan({ siteId })).blocks[0]!;
  await api.removeDevice({ siteId, deviceId });
  await expect(
    api.overrideBlock({
      siteId,
      body: { target: 'device', targetId: deviceId, start, end, action: 'on' },
    }),
  ).rejects.toEqual(deviceErrors.notFound());
  await expect(addRule(ON_SURPLUS)).rejects.toEqual(deviceErrors.notFound());
});

test('a battery that reports no level gets its reserve, and cannot be charged to one', async () => {
  const { owner, siteId, gateway } = await server.pairSite();
  const change = (body: object) => owner.api.updateBattery({ siteId, body });
  await gateway.send({ batteryW: 500 });
  expect(await change({ reserveSoc: 30 })).toMatchObject({
    soc: null,
    powerW: 500,
    reason: { kind: 'self_use' },
  });
  expect(await gateway.api.fetchCommands({ query: {} })).toMatchObject([
    { payload: { action: 'auto', reserveSoc: 30 } },
  ]);
  await expect(
    change({ mode: 'grid_charge', targetSoc: 80 }),
  ).rejects.toMatchObject({ code: 'battery_level_unknown' });
  expect(await change({ mode: 'hold' })).toMatchObject({ mode: 'hold' });
});

test('a command that was purged while the server was down holds up no other', async () => {
  const { owner, siteId, gateway } = await server.pairSite();
  await gateway.send({ batteryW: 0, soc: 50 });
  await owner.api.updateBattery({ siteId, body: { mode: 'hold' } });
  await server.sql('DELETE FROM commands WHERE site_id = $1', [siteId]);
  await gateway.send({ batteryW: 0, soc: 50 });
  expect(await gateway.api.fetchCommands({ query: {} })).toMatchObject([
    { payload: { action: 'auto' } },
  ]);
});

test('a new site is controlled on the defaults before its first plan', async () => {
  const { gateway } = await server.pairSite();
  await gateway.send({
    charger: { state: 'plugged', powerW: 0, sessionWh: 0 },
  });
  expect(await gateway.api.fetchCommands({ query: {} })).toMatchObject([
    { target: 'charger', payload: { action: 'start' } },
  ]);
});
