import { EXPORT_COLUMNS } from '@noonwatt/core/contract';
import { type Flow, FLOWS, valueAt } from '@noonwatt/core/energy';
import { type Interval, QUARTER_HOUR, toIso } from '@noonwatt/core/time';
import { simulateQuarters } from './past.ts';
import type { SiteSpec } from './site-spec.ts';

const HEADINGS = {
  plain: { ...EXPORT_COLUMNS, start: 'start_utc' },
  enphase: {
    start: 'Date/Time',
    consumptionWh: 'Energy Consumed (Wh)',
    solarWh: 'Energy Produced (Wh)',
    importWh: 'Imported from Grid (Wh)',
    exportWh: 'Exported to Grid (Wh)',
    batteryChargeWh: 'Stored in AC Batteries (Wh)',
    batteryDischargeWh: 'Discharged from AC Batteries (Wh)',
  },
} satisfies Record<string, Record<'start' | Flow, string>>;

/** A simulated site's past as a file to import, in whole Wh a quarter-hour. */
export function sampleFile(
  layout: keyof typeof HEADINGS,
  spec: SiteSpec,
  interval: Interval,
): string {
  const headings = HEADINGS[layout];
  const series = simulateQuarters(spec, interval);
  const rows = Array.from({ length: series.length }, (_, index) => [
    toIso(series.start + index * QUARTER_HOUR).replace('.000', ''),
    ...FLOWS.map(flow => Math.round(valueAt(series[flow], index))),
  ]);
  const header = [headings.start, ...FLOWS.map(flow => headings[flow])];
  return [header, ...rows].map(cells => `${cells.join()}\n`).join('');
}
