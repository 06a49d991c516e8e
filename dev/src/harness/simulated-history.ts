import { MAX_MESSAGE_AGE_MS } from '@noonwatt/core/contract';
import { sliceBlock, spansOf } from '@noonwatt/core/history';
import {
  ceilTo,
  DAY,
  floorTo,
  HOUR,
  type Interval,
  MINUTE,
} from '@noonwatt/core/time';
import { BlockStore } from '@noonwatt/server/history/record/block-store';
import { DayCache } from '@noonwatt/server/history/record/day-cache';
import { RecordLocks } from '@noonwatt/server/history/record/record-locks';
import { RollUp } from '@noonwatt/server/history/roll-up/roll-up';
import {
  type IdentifiedSite,
  simulateMinuteBlock,
  simulateQuarterBlock,
} from '../simulator/past-blocks.ts';
import type { SiteSpec } from '../simulator/site-spec.ts';
import type { TestServer } from './test-server.ts';

const DAYS_A_WRITE = 128;

type StoredSite = IdentifiedSite & { siteId: string };

/**
 * Leaves the record as it would be had the site's gateway reported throughout,
 * far quicker than messages could. The gateway has reported its devices once.
 */
export async function storeSimulatedHistory(
  server: TestServer,
  { siteId, spec }: { siteId: string; spec: SiteSpec },
  interval: Interval,
): Promise<void> {
  const site = { siteId, spec, deviceId: await deviceIdsOf(server, siteId) };
  const start = floorTo(interval.start, MINUTE);
  const end = floorTo(interval.end, MINUTE);
  const firstWithMinutes = server.clock.now() - MAX_MESSAGE_AGE_MS - DAY;
  const oldDays = {
    start: ceilTo(start, DAY),
    end: floorTo(Math.min(end, firstWithMinutes), DAY),
  };
  if (oldDays.end <= oldDays.start)
    return storeMinutes(server, site, { start, end });

  await storeMinutes(server, site, { start, end: oldDays.start });
  await storeSealedDays(server, site, oldDays);
  await storeMinutes(server, site, { start: oldDays.end, end });
}

async function storeMinutes(
  server: TestServer,
  site: StoredSite,
  interval: Interval,
): Promise<void> {
  if (interval.end <= interval.start) return;
  const { siteId } = site;
  const minutes = simulateMinuteBlock(site, interval);
  const runs = spansOf(interval, HOUR).map(hour => ({
    siteId,
    ...sliceBlock(minutes, hour),
  }));
  await server
    .get(RecordLocks)
    .withSite(siteId, (locked, manager) =>
      server.get(RollUp).store([locked], runs, manager),
    );
}

async function storeSealedDays(
  server: TestServer,
  site: StoredSite,
  interval: Interval,
): Promise<void> {
  const { siteId } = site;
  const quarters = simulateQuarterBlock(site, interval);
  await server.get(RecordLocks).withSite(siteId, async (locked, manager) => {
    for (const days of spansOf(interval, DAYS_A_WRITE * DAY)) {
      const block = { siteId, ...sliceBlock(quarters, days) };
      await server.get(BlockStore).save('sealed_blocks', [block], manager);
    }
    await server.get(DayCache).rebuildAround(locked, interval, manager);
  });
}

async function deviceIdsOf(
  server: TestServer,
  siteId: string,
): Promise<(key: string) => string> {
  const devices = await server.sql<{ key: string; id: string }>(
    'SELECT key, id FROM devices WHERE site_id = $1',
    [siteId],
  );
  const ids = new Map(devices.map(({ key, id }) => [key, id]));
  return key => {
    const id = ids.get(key);
    if (!id) throw new Error(`The gateway has not reported ${key} yet`);
    return id;
  };
}
