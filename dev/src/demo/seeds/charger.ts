import type { RequestOf, SiteType } from '@noonwatt/core/contract';
import { DAY } from '@noonwatt/core/time';
import { SessionEntity } from '@noonwatt/server/charger/session.entity';
import { Database } from '@noonwatt/server/database/database';
import { pastSessions } from '../../simulator/past-sessions.ts';
import type { Demo, DemoSite } from '../demo.ts';

/** A little less than the demo's history, so that every session has its record. */
const PAST_MS = 720 * DAY;

const SCHEDULES: Record<SiteType, RequestOf<'addSchedule'>['body'][]> = {
  home: [
    { readyBy: '07:00', days: [1, 2, 3, 4, 5], targetKwh: 30, mode: 'either' },
    { readyBy: '16:00', days: [6], targetKwh: 20, mode: 'solar' },
  ],
  business: [
    { readyBy: '17:00', days: [1, 2, 3, 4, 5], targetKwh: 25, mode: 'solar' },
  ],
};

async function setUp({
  siteId,
  owner: { api },
  spec,
}: DemoSite): Promise<void> {
  if (!spec.charger) return;
  const { minPowerW, maxPowerW } = spec.charger;
  await api.updateCharger({ siteId, body: { minPowerW, maxPowerW } });
  for (const body of SCHEDULES[spec.type])
    await api.addSchedule({ siteId, body });
}

export async function seedCharger({
  server,
  sites,
  newSites,
}: Demo): Promise<void> {
  for (const site of newSites) await setUp(site);
  const end = server.clock.now();
  const sessions = sites.flatMap(({ siteId, spec, lastSeenAt }) =>
    pastSessions(spec, { start: lastSeenAt ?? end - PAST_MS, end }).map(
      stay => ({ ...stay, siteId }),
    ),
  );
  await server
    .get(Database)
    .transaction(manager => manager.insert(SessionEntity, sessions));
}
