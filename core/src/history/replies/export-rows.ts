import { deviceHeading, EXPORT_COLUMNS } from '../../contract/index.ts';
import { isKnown, UNKNOWN, valueAt } from '../../energy/index.ts';
import { CHARGER } from '../series-names.ts';
import { TABLE_COLUMNS } from '../totals/interval-totals.ts';
import type { PeriodTotals } from '../totals/period-totals.ts';
import { siteStampWriter } from './iso-writers.ts';
import { arrayOf, toFigure } from './json-numbers.ts';
import type { RecordedDevice } from './readings.ts';

/** An interval's start and end, and then its figures. Null is left blank. */
export type ExportRow = (string | number | null)[];

export function exportHeader(devices: RecordedDevice[]): string[] {
  const names = ['start', 'end', ...TABLE_COLUMNS, CHARGER] as const;
  return [
    ...names.map(name => EXPORT_COLUMNS[name]),
    ...devices.map(deviceHeading),
  ];
}

/** One row an interval. A gap has its times and no figures. */
export function exportRows(
  { timeline: { edges, zone }, table }: PeriodTotals,
  devices: RecordedDevice[],
): ExportRow[] {
  const loads = [CHARGER, ...devices.map(({ id }) => id)].map(
    name => table.loads.get(name)?.wh,
  );
  const columns = [...TABLE_COLUMNS.map(name => table.site[name]), ...loads];
  const stamps = Array.from(edges, siteStampWriter(zone));
  return arrayOf(edges.length - 1, index => {
    const hasReading =
      valueAt(table.site.measuredSeconds, index) > 0 ||
      loads.some(wh => isKnown(wh?.[index] ?? UNKNOWN));
    const row: ExportRow = stamps.slice(index, index + 2);
    for (const column of columns) {
      row.push(hasReading && column ? toFigure(valueAt(column, index)) : null);
    }
    return row;
  });
}

export function isGap(row: ExportRow): boolean {
  return !row.some(cell => typeof cell === 'number');
}
