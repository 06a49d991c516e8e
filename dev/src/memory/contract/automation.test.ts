import {
  batteryErrors,
  deviceErrors,
  planErrors,
  ruleErrors,
} from '@noonwatt/core/contract';
import { SECOND } from '@noonwatt/core/time';
import { expect } from 'vitest';
import { BOILER, FLAT, HEAT_PUMP } from '../../simulator/sites.ts';
import { contractTests, type Subject } from './subjects.fixture.ts';

const test = contractTests();
const AT_NIGHT = {
  trigger: 'time',
  startTime: '02:00',
  endTime: '04:00',
  action: 'on',
} as const;

async function siteWithBoiler(subject: Subject) {
  const site = await subject.addSite({ ...FLAT, devices: [BOILER, HEAT_PUMP] });
  const { api, siteId } = site;
  const [found] = await api.discoverDevices({ siteId });
  const deviceId = found!.id;
  await api.addDevice({
    siteId,
    body: { id: deviceId, kind: 'socket', name: 'Boiler' },
  });
  return { ...site, deviceId };
}

test("a battery's settings and mode are read back", async subject => {
  const { api, siteId, gateway } = await subject.addSite();
  expect(await api.getBattery({ siteId })).toMatchObject({
    mode: 'auto',
    reserveSoc: 10,
    capacityKwh: null,
  });
  await expect(
    api.updateBattery({ siteId, body: { reserveSoc: 9 } }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(
    api.updateBattery({ siteId, body: { mode: 'grid_charge' } }),
  ).rejects.toEqual(batteryErrors.targetMissing());

  await api.updateBattery({
    siteId,
    body: { reserveSoc: 30, capacityKwh: 9.6 },
  });
  await api.updateBattery({
    siteId,
    body: { mode: 'grid_charge', targetSoc: 90 },
  });
  await subject.pass(10 * SECOND);
  expect(await api.getBattery({ siteId })).toMatchObject({
    mode: 'grid_charge',
    targetSoc: 90,
    reserveSoc: 30,
    capacityKwh: 9.6,
  });
  expect(gateway.house.battery?.setting).toEqual({
    action: 'grid_charge',
    targetSoc: 90,
    reserveSoc: 30,
  });
});

test('a device is discovered, added, renamed, removed and offered again', async subject => {
  const { api, siteId, deviceId } = await siteWithBoiler(subject);
  const found = await api.discoverDevices({ siteId });
  expect(found).toMatchObject([{ key: HEAT_PUMP.key }]);
  const add = (id: string) =>
    api.addDevice({ siteId, body: { id, kind: 'heat_pump', name: 'Boiler' } });
  await expect(add(deviceId)).rejects.toEqual(deviceErrors.alreadyAdded());
  await expect(add(found[0]!.id)).rejects.toEqual(deviceErrors.nameTaken());

  await api.updateDevice({ siteId, deviceId, body: { name: 'Tank' } });
  expect(await api.listDevices({ siteId })).toMatchObject([
    { name: 'Tank', kind: 'socket', isOn: false, controllable: true },
  ]);

  await api.removeDevice({ siteId, deviceId });
  expect(await api.listDevices({ siteId })).toEqual([]);
  expect(await api.discoverDevices({ siteId })).toHaveLength(2);
  await expect(api.removeDevice({ siteId, deviceId })).rejects.toEqual(
    deviceErrors.notFound(),
  );
});

test('the rule that was edited last wins, and the other is flagged', async subject => {
  const { api, siteId, deviceId } = await siteWithBoiler(subject);
  const flags = async () =>
    (await api.listRules({ siteId })).map(rule => rule.conflictsWith);
  const on = await api.addRule({ siteId, body: { deviceId, ...AT_NIGHT } });
  const off = await api.addRule({
    siteId,
    body: { deviceId, ...AT_NIGHT, action: 'off' },
  });
  expect(await flags()).toEqual([off.id, null]);
  await api.updateRule({ siteId, ruleId: on.id, body: { endTime: '05:00' } });
  expect(await flags()).toEqual([null, on.id]);
  await api.deleteRule({ siteId, ruleId: on.id });
  expect(await flags()).toEqual([null]);
  await expect(api.deleteRule({ siteId, ruleId: on.id })).rejects.toEqual(
    ruleErrors.notFound(),
  );
});

test('a rule must be whole, and suit its device', async subject => {
  const { api, siteId, deviceId } = await siteWithBoiler(subject);
  const { id: ruleId } = await api.addRule({
    siteId,
    body: { deviceId, ...AT_NIGHT },
  });
  await expect(
    api.updateRule({ siteId, ruleId, body: { trigger: 'price' } }),
  ).rejects.toEqual(ruleErrors.incomplete());
  await expect(
    api.updateRule({ siteId, ruleId, body: { action: 'boost' } }),
  ).rejects.toEqual(ruleErrors.wrongAction());
  await expect(
    api.updateRule({ siteId, ruleId, body: { thresholdW: 49 } }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(
    api.updateDevice({ siteId, deviceId, body: { kind: 'appliance_meter' } }),
  ).rejects.toEqual(deviceErrors.rulesInTheWay());
  expect(
    await api.updateRule({
      siteId,
      ruleId,
      body: { trigger: 'price', priceBelow: -0.01 },
    }),
  ).toMatchObject({ priceBelow: -0.01, startTime: null });
});

test('a block is overridden, and the override undone', async subject => {
  const { api, siteId, deviceId } = await siteWithBoiler(subject);
  await api.addRule({ siteId, body: { deviceId, ...AT_NIGHT } });
  const { blocks } = await api.getPlan({ siteId });
  const { start, end } = blocks[0]!;
  const body = {
    target: 'device',
    targetId: deviceId,
    start,
    end,
    action: 'off',
  } as const;
  await expect(
    api.overrideBlock({ siteId, body: { ...body, end: start } }),
  ).rejects.toEqual(planErrors.outsidePlan());

  const [overridden] = (await api.overrideBlock({ siteId, body })).blocks;
  expect(overridden).toMatchObject({
    start,
    end,
    action: 'off',
    overridden: true,
  });
  expect(
    (await api.undoOverride({ siteId, overrideId: overridden!.id })).blocks,
  ).toEqual(blocks);
});

test("the mode is the site's, and the forecast spans today and tomorrow", async subject => {
  const { api, siteId } = await subject.addSite();
  await api.setOptimisationMode({
    siteId,
    body: { optimisationMode: 'manual' },
  });
  expect(await api.getSite({ siteId })).toMatchObject({
    optimisationMode: 'manual',
  });
  const hours = await api.getForecast({ siteId });
  expect(hours).toHaveLength(48);
  expect(hours[24]).toMatchObject({ solarWh: 0, importPrice: null });
  expect(hours[36]!.solarWh).toBeGreaterThan(500);
});
