import { bisectLeft, bisectRight } from 'd3-array';
import {
  type Column,
  isKnown,
  QUARTER_SECONDS,
  valueAt,
} from '../../energy/index.ts';
import { type Interval, QUARTER_HOUR, SECOND } from '../../time/index.ts';
import {
  type Block,
  emptyBlock,
  indexIn,
  indexRangeIn,
  lengthOf,
  seriesOf,
  writableSeries,
} from '../block.ts';
import type { ImportedBlock, RecordSources } from '../merge/merge.ts';
import { CHARGER } from '../series-names.ts';
import type { SiteFile } from './fit-to-site.ts';

export function intervalOfFile({ starts, ends }: SiteFile): Interval {
  return { start: valueAt(starts, 0), end: valueAt(ends, ends.length - 1) };
}

export function hasReadings({ flows, chargerWh, devices }: SiteFile): boolean {
  const columns = [
    ...Object.values(flows),
    chargerWh,
    ...devices.map(({ wh }) => wh),
  ];
  return columns.some(wh => wh?.some(isKnown));
}

/**
 * A stretch of a file by quarter-hour, its longer rows spread evenly.
 * `deviceIds` names the series of the file's devices, in their order.
 */
export function spreadFile(
  file: SiteFile,
  deviceIds: string[],
  stretch: Interval,
): ImportedBlock {
  const block = emptyBlock(stretch, QUARTER_HOUR);
  const series = energySeriesOf(file, deviceIds).map(([name, rowsWh]) => ({
    rowsWh,
    quartersWh: writableSeries(block, name),
  }));
  const endRow = bisectLeft(file.starts, stretch.end);
  for (let row = bisectRight(file.ends, stretch.start); row < endRow; row++) {
    if (!series.some(({ rowsWh }) => isKnown(valueAt(rowsWh, row)))) continue;
    const interval = intervalOfRow(file, row);
    const [from, to] = indexRangeIn(block, interval);
    for (const { rowsWh, quartersWh } of series) {
      quartersWh.fill(valueAt(rowsWh, row) / quartersIn(interval), from, to);
    }
    addRowMetadata(block, file, row);
  }
  const { absentFlows, derivedFlows } = file;
  return { ...block, absentFlows, derivedFlows };
}

/** The stretch, widened to take in the whole of each file row that it cuts. */
export function wholeRowsAround({ gateway, imports }: RecordSources): Interval {
  let { start, end } = gateway;
  for (const block of imports) {
    const offsets = block.columns.get('rowOffset');
    if (!offsets) continue;
    const last = lengthOf(block) - 1;
    const lastRowMs = valueAt(seriesOf(block, 'stepSeconds'), last) * SECOND;
    const rowsStart = block.start - valueAt(offsets, 0) * QUARTER_HOUR;
    const rowsEnd =
      block.end - (valueAt(offsets, last) + 1) * QUARTER_HOUR + lastRowMs;
    // Both are unknown, and so change nothing, where no long row is cut.
    if (rowsStart < start) start = rowsStart;
    if (rowsEnd > end) end = rowsEnd;
  }
  return { start, end };
}

function energySeriesOf(
  file: SiteFile,
  deviceIds: string[],
): [string, Column][] {
  const series = Object.entries(file.flows);
  if (file.chargerWh) series.push([CHARGER, file.chargerWh]);
  file.devices.forEach(({ wh }, position) => {
    const id = deviceIds[position];
    if (id) series.push([id, wh]);
  });
  return series;
}

function addRowMetadata(block: Block, file: SiteFile, row: number): void {
  const interval = intervalOfRow(file, row);
  const [from, to] = indexRangeIn(block, interval);
  const count = quartersIn(interval);
  const rowSeconds = count * QUARTER_SECONDS;
  const measured = Math.min(
    file.measuredSeconds?.[row] || rowSeconds,
    rowSeconds,
  );
  const step = Math.max(file.stepSeconds?.[row] || rowSeconds, rowSeconds);
  writableSeries(block, 'measuredSeconds').fill(measured / count, from, to);
  writableSeries(block, 'stepSeconds').fill(step, from, to);
  if (file.unevenRows.has(row)) {
    writableSeries(block, 'unevenSeconds').fill(measured / count, from, to);
  }

  if (file.batterySoc && interval.end <= block.end) {
    writableSeries(block, 'batterySoc')[to - 1] = valueAt(file.batterySoc, row);
  }
  // A row that was itself spread from a longer step has no exact total to keep.
  if (count > 1 && step === rowSeconds) {
    const offsets = writableSeries(block, 'rowOffset');
    const first = indexIn(block, interval.start);
    for (let index = from; index < to; index++) offsets[index] = index - first;
  }
}

function intervalOfRow({ starts, ends }: SiteFile, row: number): Interval {
  return { start: valueAt(starts, row), end: valueAt(ends, row) };
}

function quartersIn({ start, end }: Interval): number {
  return (end - start) / QUARTER_HOUR;
}
