import type { PeriodSummary, Readings } from '@noonwatt/core/contract';
import {
  capitalise,
  formatDayFrom,
  formatPeriod,
  type Formats,
} from '@noonwatt/core/format';
import { localDateAt } from '@noonwatt/core/time';
import { greatest, sum } from 'd3-array';
import {
  type HistoryView,
  type Lens,
  type RecordExtent,
  windowOf,
} from './history-view';
import { clockRange } from '../../components/chart/readings-frame';

export interface Answer {
  headline: string;
  detail: string;
}

export function titleOf(view: HistoryView, extent: RecordExtent): string {
  if (view.span === 'all') return 'All time';
  const { period, interval } = windowOf(view, extent);
  if (period.unit !== 'day') return formatPeriod(period);
  const day = capitalise(
    formatDayFrom(period.from, localDateAt(extent.now, extent.zone)),
  );
  if (view.span === 'hour')
    return `${day}, ${clockRange(interval, extent.zone)}`;
  return /\d/.test(day) ? formatPeriod(period) : day;
}

/** A part as a percentage, unless either is unknown or there is no whole. */
export function percentOf(
  part: number | null,
  whole: number | null,
): number | null {
  return part === null || !whole || whole < 0 ? null : (100 * part) / whole;
}

/** The consumption whose source is known. */
export function sourcedWh({
  fromSolarWh,
  fromBatteryWh,
  fromGridWh,
}: PeriodSummary): number {
  return sum([fromSolarWh, fromBatteryWh, fromGridWh]);
}

function aboutSolar({ totals, summary }: Readings, format: Formats): string {
  const share = (wh: number | null): string =>
    format.percent(percentOf(wh, sourcedWh(summary)));
  const made = totals.solarWh
    ? `Solar made ${format.energy(totals.solarWh)}`
    : '';
  if (sourcedWh(summary) <= 0) return made && `${made}.`;
  if (made)
    return `${made} and covered ${share(summary.fromSolarWh)} directly.`;
  return `${summary.fromBatteryWh ? share(summary.fromGridWh) : 'All'} of it came from the grid.`;
}

function aboutDevices({ loads = [] }: Readings, format: Formats): string {
  const metered = loads.filter(
    ({ kind }) => kind === 'charger' || kind === 'device',
  );
  const largest = greatest(metered, ({ totalWh }) => totalWh ?? 0);
  if (!largest) return 'No device had a meter of its own.';
  if (!largest.totalWh) return 'None of it went to a metered device.';
  return `${largest.name} took the most: ${format.energy(largest.totalWh)}.`;
}

/** For a record that lacks some flow, as a meter's or an inverter's file does. */
function withoutConsumption({ totals }: Readings, format: Formats): Answer {
  const detail = 'Consumption is unknown: not every flow was recorded.';
  if (totals.importWh !== null)
    return {
      headline: `You imported ${format.energy(totals.importWh)}`,
      detail,
    };
  if (totals.solarWh !== null)
    return { headline: `Solar made ${format.energy(totals.solarWh)}`, detail };
  return {
    headline: 'Nothing was measured',
    detail: 'The record has no readings for this period.',
  };
}

export function answerFor(
  readings: Readings,
  lens: Lens,
  isRunning: boolean,
  format: Formats,
): Answer {
  const { consumptionWh } = readings.totals;
  if (consumptionWh === null) return withoutConsumption(readings, format);
  return {
    headline: `You used ${format.energy(consumptionWh)}${isRunning ? ' so far' : ''}`,
    detail: (lens === 'flows' ? aboutSolar : aboutDevices)(readings, format),
  };
}
