import { isKnown } from '@noonwatt/core/energy';
import {
  DAY,
  floorTo,
  HOUR,
  type Instant,
  type Interval,
  MINUTE,
} from '@noonwatt/core/time';
import { ImportStore } from '@noonwatt/server/imports/import-store';
import { storeSimulatedHistory } from '../../harness/simulated-history.ts';
import { withBatteryAsAt } from '../../simulator/past.ts';
import type { Demo, DemoSite, ReplayedSite } from '../demo.ts';

const HISTORY_DAYS = 731;
const OUTAGE_DAYS_AGO = 66;
const OUTAGE_TIME_OF_DAY_MS = 9 * HOUR + 22 * MINUTE;
const OUTAGE_MS = 45 * HOUR;

export async function seedHistory(demo: Demo): Promise<void> {
  const { server, sites, replayed } = demo;
  await server.runJobs('roll-up');
  await Promise.all(
    sites.map(async site => {
      for (const interval of missingOf(site, server.clock.now())) {
        const spec = withBatteryAsAt(site.spec, interval.start);
        await storeSimulatedHistory(server, { ...site, spec }, interval);
      }
    }),
  );
  if (replayed) await importPast(demo, replayed);
}

/** A new site gets two years, and the home one outage in them. */
function missingOf({ key, lastSeenAt }: DemoSite, now: Instant): Interval[] {
  if (lastSeenAt !== null) return [{ start: lastSeenAt, end: now }];
  const today = floorTo(now, DAY);
  const start = today - HISTORY_DAYS * DAY;
  if (key !== 'home') return [{ start, end: now }];
  const outage = today - OUTAGE_DAYS_AGO * DAY + OUTAGE_TIME_OF_DAY_MS;
  return [
    { start, end: outage },
    { start: outage + OUTAGE_MS, end: now },
  ];
}

async function importPast(
  { server }: Demo,
  { siteId, owner, past, fileName }: ReplayedSite,
): Promise<void> {
  if (!Object.values(past.flows).some(wh => wh.some(isKnown))) return;
  const site = await owner.api.getSite({ siteId });
  await server
    .get(ImportStore)
    .store(site, past, { fileName, layout: 'Replay' });
}
