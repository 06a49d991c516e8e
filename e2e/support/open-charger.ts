import type { ChargerPriority } from '@noonwatt/core/contract';
import type { Stage } from '@noonwatt/dev/chromium/stage';
import { FLAT, HOME_CHARGER } from '@noonwatt/dev/simulator/sites';

const CHEAP_FROM_ONE_TO_FOUR = {
  validFrom: '2026-01-01',
  kind: 'time_of_use',
  importPrice: 0.4,
  exportPrice: 0.05,
  bands: [
    {
      days: [0, 1, 2, 3, 4, 5, 6],
      startTime: '01:00',
      endTime: '04:00',
      importPrice: 0.1,
    },
  ],
};

/** The Charger screen of a flat without solar, with its car plugged in. */
export async function openCharger(
  stage: Stage,
  priority: ChargerPriority = 'solar_only',
) {
  const site = await stage.addSite({ ...FLAT, charger: HOME_CHARGER });
  const { owner, siteId, house } = site;
  await owner.api.addTariff({ siteId, body: CHEAP_FROM_ONE_TO_FOUR });
  await owner.api.updateCharger({ siteId, body: { priority } });
  await stage.pass();
  house.charger!.plugIn();
  await stage.pass();
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('Charger');
  return { ...site, phone };
}
