import { chargerErrors, commandErrors } from '@noonwatt/core/contract';
import { MINUTE, SECOND } from '@noonwatt/core/time';
import { expect } from 'vitest';
import { FLAT, HOME_CHARGER } from '../../simulator/sites.ts';
import { contractTests } from './subjects.fixture.ts';

const test = contractTests();

const addGarage = subject =>
  subject.addSite({ ...FLAT, charger: HOME_CHARGER }, house =>
    house.charger.plugIn(),
  );
const STOP = { target: 'charger', payload: { action: 'stop' } };

test('a command is pending until its acknowledgement, however late', async subject => {
  const { api, siteId, gateway } = await addGarage(subject);
  gateway.ackDelayMs = 5 * SECOND;
  const { id: commandId, state } = await api.postCommand({
    siteId,
    body: STOP,
  });
  const stateNow = async () =>
    (await api.getCommand({ siteId, commandId })).state;
  expect(state).toBe('queued');
  expect((await api.postCommand({ siteId, body: STOP })).id).toBe(commandId);

  await subject.pass(0);
  expect(await stateNow()).toBe('sent');
  await subject.pass(10 * SECOND);
  expect(await stateNow()).toBe('acked');
  await subject.pass(10 * SECOND);
  expect(await api.getCharger({ siteId })).toMatchObject({
    state: 'paused',
    hold: 'stop',
    reason: { kind: 'user_stop' },
  });
});

test('a command fails after 30 s, and is refused offline', async subject => {
  const { api, siteId, gateway } = await addGarage(subject);
  gateway.linkUp = false;
  const { id: commandId } = await api.postCommand({ siteId, body: STOP });
  subject.clock.advance(30 * SECOND);
  expect(await api.getCommand({ siteId, commandId })).toMatchObject({
    state: 'failed',
    failure: 'not_delivered',
  });
  expect((await api.getCharger({ siteId })).hold).toBeNull();

  subject.clock.advance(2 * MINUTE);
  await expect(api.postCommand({ siteId, body: STOP })).rejects.toEqual(
    commandErrors.installationOffline(),
  );
});

test('schedules are previewed, saved, changed and deleted', async subject => {
  const { api, siteId } = await addGarage(subject);
  const body = { readyBy: '07:00', targetKwh: 20, mode: 'cheap' };
  const { outlook } = await api.previewSchedule({ siteId, body });
  expect(outlook).toMatchObject({ targetWh: 20_000, onTime: true });
  expect(await api.listSchedules({ siteId })).toEqual([]);

  const { id: scheduleId } = await api.addSchedule({ siteId, body });
  await api.updateSchedule({ siteId, scheduleId, body: { targetKwh: 9 } });
  expect(await api.listSchedules({ siteId })).toMatchObject([
    { targetKwh: 9, nextDueAt: outlook.dueAt },
  ]);
  expect(await api.getCharger({ siteId })).toMatchObject({
    priority: 'solar_only',
    plan: { outlook: { scheduleId, targetWh: 9000 } },
  });

  await api.deleteSchedule({ siteId, scheduleId });
  await expect(api.deleteSchedule({ siteId, scheduleId })).rejects.toEqual(
    chargerErrors.scheduleNotFound(),
  );
});

test('settings are read back, and a charge shows as a session', async subject => {
  const { api, siteId } = await addGarage(subject);
  await expect(
    api.updateCharger({ siteId, body: { minPowerW: 9000 } }),
  ).rejects.toEqual(chargerErrors.powerRange());
  await api.updateCharger({ siteId, body: { maxPowerW: 11_000 } });
  await subject.pass(20 * SECOND);

  const charger = await api.getCharger({ siteId });
  expect(charger).toMatchObject({ maxPowerW: 11_000, powerConfirmed: true });
  expect(await api.listChargeSessions({ siteId, query: {} })).toEqual([
    charger.session,
  ]);
  expect(await api.exportChargeSessions({ siteId, query: {} })).toContain(
    'Energy (kWh)',
  );
});
