import type { Readable } from 'node:stream';
import { PLAIN_LAYOUT_EXAMPLE } from '@noonwatt/core/contract';
import {
  addKnown,
  type Column,
  type FileReadings,
  FLOWS,
  UNKNOWN,
} from '@noonwatt/core/energy';
import { listOf } from '@noonwatt/core/format';
import {
  ceilTo,
  HOUR,
  type Instant,
  QUARTER_HOUR,
  type TimeZone,
} from '@noonwatt/core/time';
import { openText } from '../csv/rows.ts';
import { FileError } from '../file-error.ts';
import { at, inTurns } from '../in-turns.ts';
import { type ReadTable, readTable } from '../read-table.ts';
import { risesOf } from './counters.ts';
import {
  type EnergyColumn,
  energyColumnsIn,
  type Series,
} from './energy-columns.ts';
import { ENERGY_LAYOUTS, type EnergyLayout } from './energy-layouts.ts';
import { inQuarterHours } from './short-rows.ts';

type EnergyTable = ReadTable<EnergyLayout, EnergyColumn>;

export interface EnergyFile {
  /** What the file was taken for. */
  layout: string;
  readings: FileReadings;
}

interface EnergyFileOptions {
  /** The site's zone, for files in local time that do not say which. */
  timezone: TimeZone;
  /** With it, energy in the future is refused. */
  now?: Instant;
}

const PUBLISHERS = new Set(
  ENERGY_LAYOUTS.filter(layout => layout.flows).map(layout => layout.name),
);

const ENERGY_TABLES = {
  layouts: ENERGY_LAYOUTS,
  columnsIn: energyColumnsIn,
  unknownLayout: `This file's columns are not in a known layout. Noonwatt reads its own exports, and CSV files from ${listOf([...PUBLISHERS])}. Save any other as a UTF-8 CSV file like this one, with the columns that you have:\n\n${PLAIN_LAYOUT_EXAMPLE}`,
};

/** Reads a meter's, an inverter's or our own file, or throws a `FileError`. */
export async function readEnergyFile(
  source: Readable,
  { timezone, now = Infinity }: EnergyFileOptions,
): Promise<EnergyFile> {
  const text = await openText(source);
  const table = untilNow(await readTable(text, ENERGY_TABLES, timezone), now);
  await convertToWh(table);
  const rises =
    table.layout.marks === 'reading'
      ? await risesOf(table.starts, table.values)
      : undefined;
  const readings = readingsOf({ ...table, ...rises });
  readings.stepSeconds ??= rises?.stepSeconds;
  if (table.layout.outagesAsZeros) await blankOutages(readings);
  if (readings.starts.length === 0) {
    throw new FileError('The file covers no time that has passed.');
  }
  return {
    layout: table.layout.name,
    readings: await inQuarterHours(readings),
  };
}

/** A report of the running month has empty rows for the days to come. */
function untilNow(table: EnergyTable, now: Instant): EnergyTable {
  const limit = ceilTo(now + 1, QUARTER_HOUR);
  const count = table.starts.findLastIndex(start => start < limit) + 1;
  table.values.forEach((column, index) => {
    const future = column.subarray(count).findIndex(Boolean);
    if (future < 0 || !table.columns[index]?.unit) return;
    throw new FileError(
      "this row's time is in the future. Check its date.",
      table.lines[count + future],
    );
  });
  const ends = table.ends.slice(0, count);
  if (at(ends, count - 1) > limit) ends[count - 1] = limit;
  return {
    ...table,
    starts: table.starts.subarray(0, count),
    ends,
    values: table.values.map(column => column.subarray(0, count)),
  };
}

/** Without a consumption meter, a row of zeros is only a night. */
async function blankOutages({ flows, starts }: FileReadings): Promise<void> {
  if (!flows.consumptionWh?.some(Boolean)) return;
  const columns = Object.values(flows);
  await inTurns(starts.length, row => {
    if (columns.some(wh => wh[row])) return;
    for (const wh of columns) wh[row] = UNKNOWN;
  });
}

async function convertToWh(table: EnergyTable): Promise<void> {
  const hoursOf = (row: number): number =>
    (at(table.ends, row) - at(table.starts, row)) / HOUR;
  for (const [index, column] of table.values.entries()) {
    const unit = table.columns[index]?.unit;
    if (unit !== 'kWh' && unit !== 'W') continue;
    await inTurns(column.length, row => {
      const wh = at(column, row) * (unit === 'kWh' ? 1000 : hoursOf(row));
      // In binary, 1.005 × 1000 falls just short of 1005.
      column[row] = Math.round(wh * 1e6) / 1e6;
    });
  }
}

function readingsOf(table: EnergyTable): FileReadings {
  const { starts, ends, columns, values } = table;
  // Registers take turns, while counters side by side are all needed.
  const add = table.layout.register
    ? addKnown
    : (a: number, b: number) => a + b;
  const sumOf = (series: Series): Column | undefined => {
    const parts = values.filter((_, index) => columns[index]?.holds === series);
    if (parts.length === 0) return undefined;
    return parts.reduce((sum, part) =>
      sum.map((wh, row) => add(wh, at(part, row))),
    );
  };

  const flows: FileReadings['flows'] = {};
  for (const flow of FLOWS) {
    const wh = sumOf(flow);
    if (wh) flows[flow] = wh;
  }
  return {
    starts,
    ends,
    flows,
    chargerWh: sumOf('chargerWh'),
    devices: values.flatMap((wh, index) => {
      const holds = columns[index]?.holds;
      return typeof holds === 'object' ? { ...holds, wh } : [];
    }),
    batterySoc: sumOf('batterySoc'),
    measuredSeconds: sumOf('measuredSeconds'),
    stepSeconds: sumOf('stepSeconds'),
  };
}
