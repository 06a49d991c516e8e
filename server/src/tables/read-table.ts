import { isKnown, UNKNOWN } from '@noonwatt/core/energy';
import type { TimeZone } from '@noonwatt/core/time';
import { type RawTable, RawTableBuilder } from './cells/raw-table.ts';
import {
  findColumn,
  findTable,
  type Header,
  missingColumn,
} from './csv/header.ts';
import { forEachRow, type OpenText } from './csv/rows.ts';
import { FileError, quoted } from './file-error.ts';
import { inTurns } from './in-turns.ts';
import { type TimedRows, timedRowsOf } from './intervals/timed-rows.ts';
import type { Layout, ValueColumn } from './layout.ts';

/** A kind of table, such as energy or prices, and the layouts that it comes in. */
interface TableKind<Known extends Layout, Found extends ValueColumn> {
  layouts: Known[];
  /** None if the header is not in this layout. */
  columnsIn(header: Header, layout: Known): Found[];
  unknownLayout: string;
}

export interface ReadTable<Known, Found> extends TimedRows {
  layout: Known;
  /** What each column of `values` is. */
  columns: Found[];
}

/**
 * Finds the header and its layout, turns the cells under it into numbers, and
 * gives each row its interval.
 */
export async function readTable<
  Known extends Layout,
  Found extends ValueColumn,
>(
  text: OpenText,
  kind: TableKind<Known, Found>,
  siteZone: TimeZone,
): Promise<ReadTable<Known, Found>> {
  const found = findTable(text, header => {
    for (const layout of kind.layouts.filter(known => fits(header, known))) {
      const columns = kind.columnsIn(header, layout);
      if (columns.length > 0) return { layout, columns };
    }
    return undefined;
  });
  if (!found) throw new FileError(kind.unknownLayout);

  const { header, body, match } = found;
  const builder = new RawTableBuilder(header, match.layout, match.columns);
  await forEachRow(body, header.separator, row => builder.add(row));
  const table = builder.finish();
  await checkRanges(table, match.columns, header);

  const timed = await timedRowsOf(table, match.layout, siteZone);
  if (!timed.values.some(column => column.some(isKnown))) {
    throw new FileError('The file has a header, but no values under it.');
  }
  return { ...timed, ...match };
}

function fits(header: Header, layout: Layout): boolean {
  const { stamp, stampTime, register, preamble } = layout;
  const lacks = (names?: string[]): boolean =>
    names !== undefined && findColumn(header, names) < 0;
  if (lacks(stamp) || lacks(stampTime)) return false;
  const missing = [register?.column, register?.value].find(lacks);
  if (missing) throw missingColumn(missing.join(' or '), header);
  return preamble?.test(header.preamble) ?? true;
}

async function checkRanges(
  { values, lines }: RawTable,
  columns: ValueColumn[],
  { headings }: Header,
): Promise<void> {
  for (const [index, { place, min, max }] of columns.entries()) {
    await inTurns(lines.length, row => {
      const value = values[index]?.get(row) ?? UNKNOWN;
      if (!isKnown(value) || (value >= min && value <= max)) return;
      const cause =
        value < 0 && min === 0 ? 'is below zero' : 'cannot be right';
      throw new FileError(
        `${value} under ${quoted(headings[place] ?? '')} ${cause}. Correct it, or leave the cell empty.`,
        lines.get(row),
      );
    });
  }
}
