import {
  type Column,
  type FileReadings,
  isKnown,
  sumKnown,
  UNKNOWN,
} from '@noonwatt/core/energy';
import { ceilTo, floorTo, QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import { at } from './in-turns.ts';

/** Adds up rows of a few minutes to the quarter-hours that history is kept in. */
export function inQuarterHours(file: FileReadings): FileReadings {
  const { starts, ends, flows, chargerWh, devices, batterySoc } = file;
  const lengthOf = (row: number): number => at(ends, row) - at(starts, row);
  if (starts.every((_, row) => lengthOf(row) >= QUARTER_HOUR)) return file;

  const quarters = starts.map(start => floorTo(start, QUARTER_HOUR));
  const firstRows = starts
    .map((_, row) => row)
    .filter(row => row === 0 || at(quarters, row) !== at(quarters, row - 1));
  const fold = (column: Column, pick: (rows: Column) => number): Column =>
    firstRows.map((row, index) =>
      pick(column.subarray(row, firstRows[index + 1])),
    );
  const sum = (column: Column): Column => fold(column, sumKnown);

  const series = [
    ...Object.values(flows),
    chargerWh,
    ...devices.map(({ wh }) => wh),
  ];
  const measuredSeconds = starts.map((_, row) =>
    series.some(wh => wh && isKnown(at(wh, row)))
      ? file.measuredSeconds?.[row] || lengthOf(row) / SECOND
      : UNKNOWN,
  );
  return {
    starts: firstRows.map(row => at(quarters, row)),
    ends: firstRows.map(row => ceilTo(at(ends, row), QUARTER_HOUR)),
    flows: Object.fromEntries(
      Object.entries(flows).map(([flow, wh]) => [flow, sum(wh)]),
    ),
    chargerWh: chargerWh && sum(chargerWh),
    devices: devices.map(device => ({ ...device, wh: sum(device.wh) })),
    batterySoc:
      batterySoc && fold(batterySoc, rows => rows.findLast(isKnown) ?? UNKNOWN),
    measuredSeconds: sum(measuredSeconds),
  };
}
