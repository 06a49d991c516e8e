import {
  type Column,
  type FileReadings,
  FLOWS,
  isKnown,
  sumKnown,
  UNKNOWN,
} from '@noonwatt/core/energy';
import { ceilTo, floorTo, QUARTER_HOUR, SECOND } from '@noonwatt/core/time';
import { at, columnInTurns, inTurns } from '../in-turns.ts';

/** Adds up rows of a few minutes to the quarter-hours that history is kept in. */
export async function inQuarterHours(
  file: FileReadings,
): Promise<FileReadings> {
  const { starts, ends, chargerWh, batterySoc } = file;
  if (starts.every((start, row) => at(ends, row) - start >= QUARTER_HOUR))
    return file;

  const quarterOf = (row: number): number =>
    floorTo(at(starts, row), QUARTER_HOUR);
  const firstRows: number[] = [];
  await inTurns(starts.length, row => {
    if (row === 0 || quarterOf(row) !== quarterOf(row - 1)) firstRows.push(row);
  });
  const eachQuarter = (
    valueOf: (from: number, to?: number) => number,
  ): Promise<Column> =>
    columnInTurns(firstRows.length, index =>
      valueOf(at(firstRows, index), firstRows[index + 1]),
    );
  const sum = (column: Column): Promise<Column> =>
    eachQuarter((from, to) => sumKnown(column, from, to));
  const last = (column: Column): Promise<Column> =>
    eachQuarter(
      (from, to) => column.subarray(from, to).findLast(isKnown) ?? UNKNOWN,
    );

  const quarters: FileReadings = {
    starts: await eachQuarter(quarterOf),
    ends: await eachQuarter(row => ceilTo(at(ends, row), QUARTER_HOUR)),
    flows: {},
    chargerWh: chargerWh && (await sum(chargerWh)),
    devices: [],
    batterySoc: batterySoc && (await last(batterySoc)),
    measuredSeconds: await sum(await measuredSecondsOf(file)),
  };
  for (const flow of FLOWS) {
    if (file.flows[flow]) quarters.flows[flow] = await sum(file.flows[flow]);
  }
  for (const device of file.devices) {
    quarters.devices.push({ ...device, wh: await sum(device.wh) });
  }
  return quarters;
}

function measuredSecondsOf(file: FileReadings): Promise<Column> {
  const { starts, ends, flows, chargerWh, devices } = file;
  const series = [
    ...Object.values(flows),
    chargerWh,
    ...devices.map(({ wh }) => wh),
  ];
  return columnInTurns(starts.length, row =>
    series.some(wh => wh && isKnown(at(wh, row)))
      ? file.measuredSeconds?.[row] ||
        (at(ends, row) - at(starts, row)) / SECOND
      : UNKNOWN,
  );
}
