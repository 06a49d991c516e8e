import { expect } from 'vitest';
import { BOILER, FLAT } from '../../simulator/sites.ts';
import { contractTests } from './subjects.fixture.ts';

const test = contractTests();
const body = 'start_utc,import_wh\n2025-01-20T10:00:00Z,250\n';

test('an import is listed until it is undone, and a preview never', async subject => {
  const { api, siteId } = await subject.addSite(FLAT);
  const preview = await api.importFile({
    siteId,
    query: { preview: true },
    body,
  });
  expect(preview).toMatchObject({
    layout: 'Plain CSV',
    stepMinutes: 15,
    gatewayShare: 0,
  });
  expect(await api.listImports({ siteId })).toEqual([]);

  const stored = await api.importFile({
    siteId,
    query: { fileName: 'meter & co.csv' },
    body,
  });
  expect(await api.listImports({ siteId })).toEqual([
    { ...stored, fileName: 'meter & co.csv' },
  ]);

  const undo = () => api.undoImport({ siteId, importId: stored.id });
  await undo();
  expect(await api.listImports({ siteId })).toEqual([]);
  await expect(undo()).rejects.toMatchObject({ code: 'import_not_found' });
});

test('a replaced gateway leaves the site and its devices in place', async subject => {
  const { api, siteId } = await subject.addSite({ ...FLAT, devices: [BOILER] });
  const before = await api.getSite({ siteId });
  const [{ id }] = await api.discoverDevices({ siteId });
  await api.addDevice({ siteId, body: { id, kind: 'socket', name: 'Boiler' } });
  expect(await api.listSilentDevices({ siteId })).toEqual([]);
  await expect(
    api.carryOnDevice({ siteId, deviceId: id, body: { successorId: id } }),
  ).rejects.toMatchObject({ code: 'device_not_silent' });

  const pairingCode = await subject.addGateway({ isOnline: true });
  const replace = () => api.replaceGateway({ siteId, body: { pairingCode } });
  expect((await replace()).gatewaySerial).not.toBe(before.gatewaySerial);
  expect(await api.listSilentDevices({ siteId })).toEqual([
    { id, kind: 'socket', name: 'Boiler', lastKey: 'boiler' },
  ]);
  await expect(replace()).rejects.toMatchObject({ code: 'already_claimed' });
});
