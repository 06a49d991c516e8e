import {
  chargerErrors,
  MAX_SCHEDULES_A_SITE,
  siteErrors,
} from '@noonwatt/core/contract';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import { startTestServer } from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { SitePlans } from '../../src/planning/site-plans.ts';
import { DayAheadPrices } from '../../src/prices/day-ahead-prices.ts';
import {
  BY_SEVEN,
  chargingTimes,
  moveToEvening,
  NIGHT_TARIFF,
  openGarage,
} from './garage.fixture.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => moveToEvening(server));
afterAll(() => server.stop());

async function plannedGarage() {
  const garage = await openGarage(server);
  const { api, siteId } = garage;
  await api.addTariff({ siteId, body: NIGHT_TARIFF });
  const { id: scheduleId } = await garage.schedule();
  await garage.obey();
  const times = async () => chargingTimes(await api.getPlan({ siteId }));
  return { ...garage, scheduleId, times };
}

/** Reads the table, because asking the API would make the plan again. */
async function storedPlan({ siteId }) {
  const [{ display }] = await server.sql(
    'SELECT display FROM plans WHERE site_id = $1',
    [siteId],
  );
  return display;
}

test('a saved schedule is in the plan at once, as its preview showed', async () => {
  const { api, siteId, times } = await plannedGarage();
  expect(await times()).toEqual(['02:00–04:00']);

  const preview = await api.previewSchedule({ siteId, body: BY_SEVEN });
  expect(chargingTimes(preview)).toEqual(['02:00–04:00']);
  expect(preview.outlook.cost).toBeCloseTo(2);
  expect(preview.outlook.costIfNow).toBeCloseTo(8);
});

test('the pause tells the gateway when to start if the link dies', async () => {
  const garage = await openGarage(server);
  await garage.api.addTariff({ siteId: garage.siteId, body: NIGHT_TARIFF });
  const { nextDueAt } = await garage.schedule();
  const [{ payload }] = await garage.poll();
  expect(
    Date.parse(nextDueAt) - Date.parse(payload.fallback.startAt),
  ).toBeGreaterThanOrEqual(2 * HOUR);
});

test('a schedule moves Fastest to solar only, and Fastest sets it aside', async () => {
  const { api, siteId, scheduleId, charger, obey } = await plannedGarage();
  await api.updateCharger({ siteId, body: { priority: 'fastest' } });
  expect((await charger()).plan.outlook).toBeNull();
  expect(await obey()).toEqual(['start']);

  await api.updateSchedule({ siteId, scheduleId, body: { enabled: false } });
  expect((await charger()).priority).toBe('fastest');
  await api.updateSchedule({ siteId, scheduleId, body: { enabled: true } });
  expect((await charger()).priority).toBe('solar_only');
  expect(await obey()).toEqual(['stop']);
});

test('an edited target counts what is already in', async () => {
  const { api, siteId, scheduleId, report, charger } = await plannedGarage();
  await api.updateSchedule({ siteId, scheduleId, body: { targetKwh: 10 } });
  await report('paused', 5000);
  await api.updateSchedule({ siteId, scheduleId, body: { targetKwh: 20 } });
  expect((await charger()).plan.outlook.remainingWh).toBe(15_000);
});

test('skipping moves the target on by a day', async () => {
  const { api, siteId, scheduleId, charger } = await plannedGarage();
  const dueAt = async () => Date.parse((await charger()).plan.outlook.dueAt);
  const before = await dueAt();
  await api.updateSchedule({ siteId, scheduleId, body: { skipNext: true } });
  expect(await dueAt()).toBe(before + DAY);
});

test('Start in a dear hour outlasts a new plan', async () => {
  const garage = await plannedGarage();
  await garage.tap('start');
  await garage.obey();
  await garage.report('charging');
  await server.get(SitePlans).renew(garage.siteId);

  expect(await garage.obey()).toEqual([]);
  expect((await garage.charger()).reason.kind).toBe('user_start');
});

test('in manual mode a block that falls due is not run', async () => {
  const { api, siteId, report, obey, charger } = await plannedGarage();
  const setMode = optimisationMode =>
    api.setOptimisationMode({ siteId, body: { optimisationMode } });
  expect(chargingTimes(await setMode('manual'))).toEqual(['02:00–04:00']);
  server.clock.advance(6 * HOUR + MINUTE);
  await report('paused');
  expect(await obey()).not.toContain('start');
  expect((await charger()).reason.kind).toBe('manual_mode');

  await setMode('auto');
  expect(await obey()).toEqual(['start']);
});

test('an override outlives replanning, and can be undone', async () => {
  const { api, siteId, times } = await plannedGarage();
  const [{ start, end }] = (await api.getPlan({ siteId })).blocks;
  const body = { target: 'charger', action: 'pause', start, end };
  await api.overrideBlock({ siteId, body });
  await api.overrideBlock({ siteId, body });
  server.clock.advance(HOUR);

  const { blocks, outlook } = await api.getPlan({ siteId });
  const overridden = blocks.filter(block => block.overridden);
  expect(overridden).toMatchObject([body]);
  expect(outlook.cost).toBeCloseTo(8);

  await api.undoOverride({ siteId, overrideId: overridden[0].id });
  expect(await times()).toEqual(['02:00–04:00']);
});

test('plans are renewed each quarter-hour while a target is due, else hourly', async () => {
  const garages = [await plannedGarage(), await openGarage(server)];
  const madeAt = garages.map(() => new Set());
  for (let quarter = 0; quarter <= 4; quarter++) {
    await server.runJobs('renew-plans');
    for (const [index, garage] of garages.entries()) {
      madeAt[index].add((await storedPlan(garage)).madeAt);
    }
    server.clock.advance(QUARTER_HOUR);
  }
  expect(madeAt.map(({ size }) => size)).toEqual([5, 2]);
});

test('day-ahead prices renew the plans of their zone', async () => {
  const garage = await openGarage(server);
  const terms = {
    importFactor: 1,
    importSurcharge: 0,
    exportFactor: 1,
    exportSurcharge: 0,
  };
  await garage.api.addTariff({
    siteId: garage.siteId,
    body: { validFrom: '2026-01-01', kind: 'dynamic', zone: 'BE', ...terms },
  });
  await garage.schedule();

  const prices = Array.from({ length: 28 }, (_, hour) => ({
    start: server.clock.now() + hour * HOUR,
    end: server.clock.now() + (hour + 1) * HOUR,
    pricePerMwh: hour === 3 || hour === 4 ? 10 : 300,
  }));
  await server.get(DayAheadPrices).store('BE', { currency: 'EUR', prices });
  await server.runJobs('announce-prices', 'renew-plans');
  expect(chargingTimes(await storedPlan(garage))).toEqual(['23:00–01:00']);
});

test('an edit whose process died before planning still takes effect', async () => {
  const { api, siteId, obey } = await openGarage(server);
  vi.spyOn(server.get(SitePlans), 'renew').mockResolvedValueOnce(undefined);
  await api.addSchedule({ siteId, body: { ...BY_SEVEN, readyBy: '21:00' } });
  expect(await obey()).toEqual([]);

  await server.restart();
  server.clock.advance(5 * SECOND);
  await server.runJobs('renew-plans');
  expect(await obey()).toEqual(['start']);
});

test('a member may choose the priority, but not the limits', async () => {
  const garage = await openGarage(server);
  const { api } = await server.addMember(garage);
  const update = body => api.updateCharger({ siteId: garage.siteId, body });
  expect((await update({ priority: 'fastest' })).priority).toBe('fastest');
  await expect(update({ gridLimitW: null })).rejects.toEqual(
    siteErrors.ownersOnly(),
  );
});

test('schedules that are added at the same time stop at the limit', async () => {
  const garage = await openGarage(server);
  const results = await Promise.allSettled(
    Array.from({ length: MAX_SCHEDULES_A_SITE + 1 }, () => garage.schedule()),
  );
  expect(results.flatMap(({ reason }) => reason ?? [])).toEqual([
    chargerErrors.tooManySchedules(),
  ]);
});
