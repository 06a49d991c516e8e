import { localDateAt } from '@noonwatt/core/time';
import type { Stage } from '@noonwatt/dev/chromium/stage';
import { fillRecord } from '@noonwatt/dev/harness/record';

/** A site that used 9.6 kWh a day, and 12 kWh yesterday, with that day's comparison open. */
export async function compareYesterday(stage: Stage) {
  const { owner, site, siteId } = await stage.server.pairSite();
  await fillRecord(
    stage.server,
    site,
    { start: '2026-06-01', end: '2026-06-15' },
    at => ({
      importWh: localDateAt(at, site.timezone) === '2026-06-14' ? 125 : 100,
    }),
  );
  await owner.api.addTariff({
    siteId,
    body: { kind: 'fixed', importPrice: 0.3, exportPrice: 0 },
  });
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('History', 'Hour', 'Previous day', 'Compare');
  return phone;
}
