import {
  byName,
  type Column,
  columnOf,
  type FileReadings,
  METERED_FLOWS,
  type MeteredEnergy,
  UNKNOWN,
} from '@noonwatt/core/energy';
import {
  type Instant,
  QUARTER_HOUR,
  resolveRange,
  toIso,
} from '@noonwatt/core/time';
import { RecordReader } from '@noonwatt/server/history/reading/record-reader';
import type { RecordSite } from '@noonwatt/server/history/record/stretch';
import { ImportStore } from '@noonwatt/server/imports/import-store';
import type { TestServer } from './test-server.ts';

/** One row's Wh. A flow that is left out is zero, and such a load is unknown. */
export interface RowEnergy extends Partial<MeteredEnergy> {
  chargerWh?: number;
  /** By name. A device that the site lacks is created, as a removed one. */
  devices?: Record<string, number>;
  measuredSeconds?: number;
}

export interface Rows {
  /** An instant, its ISO 8601 text, or a date in the site's zone. */
  start: Instant | string;
  end: Instant | string;
  stepMs?: number;
}

/**
 * Gives a site a history, as an import. `rowAt` returns null for a gap. Resolves
 * to the ids of the site's devices, by name.
 */
export async function fillRecord(
  server: Pick<TestServer, 'get'>,
  site: RecordSite,
  { stepMs = QUARTER_HOUR, ...rows }: Rows,
  rowAt: (start: Instant) => RowEnergy | null,
): Promise<Record<string, string>> {
  const asText = (edge: Instant | string): string =>
    typeof edge === 'string' ? edge : toIso(edge);
  const range = { from: asText(rows.start), to: asText(rows.end) };
  const { start, end } = resolveRange(range, site.timezone);
  const starts = columnOf(
    Math.ceil((end - start) / stepMs),
    row => start + row * stepMs,
  );
  await server.get(ImportStore).store(
    { id: site.id, hasSolar: true, hasBattery: true },
    toFile(
      starts,
      stepMs,
      Array.from(starts, at => rowAt(at)),
    ),
    { fileName: 'history.csv', layout: 'Noonwatt' },
  );
  const devices = await server.get(RecordReader).devices(site.id);
  return Object.fromEntries(devices.map(({ name, id }) => [name, id]));
}

function toFile(
  starts: Column,
  stepMs: number,
  rows: (RowEnergy | null)[],
): FileReadings {
  const column = (pick: (row: RowEnergy) => number | undefined): Column =>
    Float64Array.from(rows, row => (row && pick(row)) ?? UNKNOWN);
  const names = new Set(rows.flatMap(row => Object.keys(row?.devices ?? {})));
  return {
    starts,
    ends: starts.map(start => start + stepMs),
    flows: byName(METERED_FLOWS, flow => column(row => row[flow] ?? 0)),
    chargerWh: column(row => row.chargerWh),
    measuredSeconds: column(row => row.measuredSeconds),
    devices: [...names].map(name => ({
      name,
      kind: 'appliance_meter',
      wh: column(row => row.devices?.[name]),
    })),
  };
}
