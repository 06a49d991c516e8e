import { randomUUID } from 'node:crypto';
import {
  correctionErrors,
  deviceErrors,
  historyErrors,
} from '@noonwatt/core/contract';
import { expect } from 'vitest';
import { contractTests } from './subjects.fixture.ts';

const test = contractTests();
const JANUARY = {
  resolution: 'day',
  from: '2026-01-01',
  to: '2026-02-01',
} as const;

test('a period before the site began has its intervals, all unknown', async subject => {
  const { api, siteId } = await subject.addSite();
  const readings = await api.getReadings({ siteId, query: JANUARY });
  expect(readings.ts[0]).toBe('2025-12-31T23:00:00.000Z');
  expect(readings.importWh).toEqual(Array(31).fill(null));

  const lines = (await api.exportReadings({ siteId, query: JANUARY }))
    .trim()
    .split('\n');
  expect(lines).toHaveLength(32);
  expect(lines[1]).toMatch(
    /^2026-01-01T00:00:00\+01:00,2026-01-02T00:00:00\+01:00,,/,
  );
});

test('old minutes and unknown devices are refused', async subject => {
  const { api, siteId } = await subject.addSite();
  await expect(
    api.getReadings({ siteId, query: { ...JANUARY, resolution: 'minute' } }),
  ).rejects.toEqual(historyErrors.minutesGone());
  await expect(
    api.getReadings({ siteId, query: { ...JANUARY, deviceId: randomUUID() } }),
  ).rejects.toEqual(deviceErrors.notFound());
});

test('a correction shows in the readings and the list until it is undone', async subject => {
  const { api, siteId } = await subject.addSite();
  const importWh = async () =>
    (await api.getReadings({ siteId, query: JANUARY })).totals.importWh;
  const correction = await api.createCorrection({
    siteId,
    body: {
      from: '2026-01-10',
      to: '2026-01-11',
      target: 'importWh',
      wh: 9000,
    },
  });
  expect(await api.listCorrections({ siteId })).toEqual([correction]);
  expect(await importWh()).toBe(9000);

  const undo = () =>
    api.undoCorrection({ siteId, correctionId: correction.id });
  await undo();
  expect(await importWh()).toBeNull();
  await expect(undo()).rejects.toEqual(correctionErrors.notFound());
});
