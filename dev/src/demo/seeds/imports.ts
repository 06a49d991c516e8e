import {
  addDays,
  addMonths,
  daysInterval,
  instantAt,
  localDateAt,
  startOfMonth,
  toIso,
} from '@noonwatt/core/time';
import { sampleFile } from '../../simulator/sample-files.ts';
import type { Demo, DemoSite } from '../demo.ts';

const MONTHS_IMPORTED = 3;

/** The inverter's report of the months before the gateway came. */
async function importEarlierMonths({
  owner,
  siteId,
  spec,
}: DemoSite): Promise<void> {
  const [first] = await owner.api.listRecordedDays({ siteId });
  if (!first) return;
  const from = addMonths(startOfMonth(first.from), -MONTHS_IMPORTED);
  const interval = daysInterval(from, addDays(first.from, 1), spec.timezone);
  await owner.api.importFile({
    siteId,
    query: { fileName: 'inverter-report.csv' },
    body: sampleFile('enphase', spec, interval),
  });
}

async function correctAnEvening(
  { owner, siteId, spec }: DemoSite,
  now: number,
): Promise<void> {
  const day = addDays(localDateAt(now, spec.timezone), -12);
  await owner.api.createCorrection({
    siteId,
    body: {
      from: toIso(instantAt(day, '19:00', spec.timezone)),
      to: toIso(instantAt(day, '19:15', spec.timezone)),
      target: 'importWh',
      wh: 120,
      note: 'The meter was swapped',
    },
  });
}

export async function seedImports({ newSites, server }: Demo): Promise<void> {
  const home = newSites.find(({ key }) => key === 'home');
  if (!home) return;
  await importEarlierMonths(home);
  await correctAnEvening(home, server.clock.now());
}
