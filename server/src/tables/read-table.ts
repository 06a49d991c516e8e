import { isKnown } from '@noonwatt/core/energy';
import type { TimeZone } from '@noonwatt/core/time';
import { FileError, quoted } from './file-error.ts';
import { findColumn, findTable, type Header, missingColumn } from './header.ts';
import type { Layout, ValueColumn } from './layout.ts';
import { type RawTable, RawTableBuilder } from './raw-table.ts';
import { forEachRow, type OpenText } from './rows.ts';
import { type Timeline, timelineOf } from './timeline.ts';

/** A kind of table, such as energy or prices, and the layouts that it comes in. */
interface TableKind<Known extends Layout, Found extends ValueColumn> {
  layouts: Known[];
  /** None if the header is not in this layout. */
  columnsIn(header: Header, layout: Known): Found[];
  unknownLayout: string;
}

export interface ReadTable<Known, Found> extends Timeline {
  layout: Known;
  /** What each column of `values` is. */
  columns: Found[];
}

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
  checkRanges(table, match.columns, header);

  const timeline = await timelineOf(table, match.layout, siteZone);
  if (!timeline.values.some(column => column.some(isKnown))) {
    throw new FileError('The file has a header, but no values under it.');
  }
  return { ...timeline, ...match };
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

function checkRanges(
  { values, lines }: RawTable,
  columns: ValueColumn[],
  { headings }: Header,
): void {
  columns.forEach(({ place, min, max }, index) => {
    const column = values[index] ?? [];
    const row = column.findIndex(value => value < min || value > max);
    const value = column[row];
    if (value === undefined) return;
    const cause = value < 0 && min === 0 ? 'is below zero' : 'cannot be right';
    throw new FileError(
      `${value} under ${quoted(headings[place] ?? '')} ${cause}. Correct it, or leave the cell empty.`,
      lines[row],
    );
  });
}
