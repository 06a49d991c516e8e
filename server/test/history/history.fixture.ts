import type { ReadingsQuery, Resolution } from '@noonwatt/core/contract';
import type { Flow } from '@noonwatt/core/energy';
import { QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import {
  type MessageFields,
  type PairedSite,
  startTestServer,
  type TestServer,
  type TestUser,
} from '@noonwatt/dev/harness/index';
import {
  fillRecord,
  type RowEnergy,
  type Rows,
} from '@noonwatt/dev/harness/record';
import { range } from 'd3-array';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { ImportStore } from '../../src/imports/import-store.ts';

export const NOW = '2026-06-15T10:00:00Z';

type SiteDetails = Parameters<TestServer['pairSite']>[1];

/** One server for a test file, whose clock is back at `NOW` for each test. */
export function useHistoryServer() {
  let owner: TestUser;
  const world = {
    server: undefined as unknown as TestServer,
    async newSite(details?: SiteDetails, user = owner) {
      return withHistoryCalls(
        world.server,
        await world.server.pairSite(user, details),
      );
    },
  };
  beforeAll(async () => {
    world.server = await startTestServer({ now: NOW });
    owner = await world.server.signUp();
  });
  beforeEach(() => world.server.clock.set(NOW));
  afterAll(() => world.server.stop());
  return world;
}

export type HistorySite = ReturnType<typeof withHistoryCalls>;

function withHistoryCalls(server: TestServer, paired: PairedSite) {
  const { siteId, site, owner, gateway } = paired;
  return {
    ...paired,
    api: owner.api,
    read: (
      resolution: Resolution,
      from: string,
      to: string,
      more: Partial<ReadingsQuery> = {},
    ) =>
      owner.api.getReadings({
        siteId,
        query: { resolution, from, to, ...more },
      }),
    fill: (rows: Rows, rowAt: (start: number) => RowEnergy | null) =>
      fillRecord(server, site, rows, rowAt),
    async report(messages: MessageFields[]) {
      await gateway.sendAll(messages);
      await server.runJobs('roll-up');
    },
    async store(file: ReturnType<typeof fileOf>) {
      const label = { fileName: null, layout: 'Test' };
      return server
        .get(ImportStore)
        .store(await owner.api.getSite({ siteId }), file, label);
    },
  };
}

/** The same report every 30 s, which leaves no gap. */
export function steady(
  from: string,
  to: string,
  fields: MessageFields,
): MessageFields[] {
  return range(Date.parse(from), Date.parse(to), 30 * SECOND).map(ts => ({
    ...fields,
    ts,
  }));
}

export function fileOf(
  from: string,
  flows: Partial<Record<Flow, number[]>>,
  stepMs = QUARTER_HOUR,
) {
  const columns = Object.entries(flows).map(
    ([flow, wh]) => [flow, Float64Array.from(wh)] as const,
  );
  const starts = columns[0]![1].map(
    (_wh, row) => Date.parse(from) + row * stepMs,
  );
  return {
    starts,
    ends: starts.map(start => start + stepMs),
    flows: Object.fromEntries(columns),
    devices: [],
  };
}
