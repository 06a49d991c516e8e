import { comparisonErrors, tariffErrors } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { expect } from 'vitest';
import { FIXED_TARIFF, NIGHT_TARIFF } from '../../demo/tariffs.ts';
import { FLAT, HOME_CHARGER } from '../../simulator/sites.ts';
import { contractTests } from './subjects.fixture.ts';

const test = contractTests();

test('tariffs are listed by start, corrected and deleted', async subject => {
  const { api, siteId } = await subject.addSite();
  const later = await api.addTariff({
    siteId,
    body: { ...NIGHT_TARIFF, validFrom: '2026-03-01' },
  });
  const first = await api.addTariff({ siteId, body: FIXED_TARIFF });
  expect(await api.listTariffs({ siteId })).toEqual([first, later]);

  const ids = { siteId, tariffId: later.id };
  await expect(
    api.replaceTariff({ ...ids, body: NIGHT_TARIFF }),
  ).rejects.toEqual(tariffErrors.startTaken());
  await api.deleteTariff(ids);
  await expect(api.deleteTariff(ids)).rejects.toEqual(tariffErrors.notFound());
  await api.replaceTariff({ siteId, tariffId: first.id, body: NIGHT_TARIFF });
  expect(await api.listTariffs({ siteId })).toEqual([
    { ...first, ...NIGHT_TARIFF },
  ]);
});

test('prices and cheap time follow from the tariff', async subject => {
  const { api, siteId } = await subject.addSite();
  expect(await api.getCurrentPrice({ siteId })).toMatchObject({
    tariffKind: null,
    importPrice: null,
  });

  await api.addTariff({ siteId, body: NIGHT_TARIFF });
  expect(await api.getCurrentPrice({ siteId })).toMatchObject({
    importPrice: NIGHT_TARIFF.importPrice,
    cheapWindow: {
      start: '2026-06-15T20:00:00.000Z',
      end: '2026-06-16T05:00:00.000Z',
    },
  });
  const pointsTo = (to: string) =>
    api.listPricePoints({ siteId, query: { from: '2026-03-29', to } });
  expect(await pointsTo('2026-03-30')).toHaveLength(23);
  await expect(pointsTo('2028-01-01')).rejects.toEqual(
    tariffErrors.badPriceRange(),
  );
});

test('a year before the record has twelve unknown months', async subject => {
  const { api, siteId } = await subject.addSite();
  await api.addTariff({ siteId, body: FIXED_TARIFF });
  const savings = await api.getSavings({ siteId, query: { year: 2025 } });
  expect(savings.months).toHaveLength(12);
  expect(savings).toMatchObject({
    hasTariff: true,
    total: { consumptionWh: null, savings: null, standingCharges: 0 },
  });
});

test('empty days share no time, and unequal periods are refused', async subject => {
  const { api, siteId } = await subject.addSite();
  const query = {
    from: '2026-05-05',
    to: '2026-05-06',
    baseFrom: '2026-05-04',
    baseTo: '2026-05-05',
  };
  expect(await api.getComparison({ siteId, query })).toMatchObject({
    basis: null,
    change: { consumption: { wh: null, percent: null } },
  });
  expect(await api.exportComparison({ siteId, query })).toContain(
    'Totals,Consumption,Wh',
  );
  await expect(
    api.getComparison({ siteId, query: { ...query, to: '2026-05-07' } }),
  ).rejects.toEqual(comparisonErrors.unequalLengths());
});

test("a year's savings hold those of its charging sessions", async subject => {
  const { api, siteId } = await subject.addSite(
    { ...FLAT, charger: HOME_CHARGER },
    house => house.charger.plugIn(),
  );
  await api.addTariff({ siteId, body: FIXED_TARIFF });
  await subject.pass(16 * MINUTE);

  const [{ saving }] = await api.listChargeSessions({ siteId, query: {} });
  const { total } = await api.getSavings({ siteId, query: { year: 2026 } });
  expect(saving).not.toBeNull();
  expect(total.chargingSavings).toBe(saving);
});
