import { isKnown, UNKNOWN } from '@noonwatt/core/energy';
import { findColumn, type Header, keyOf } from '../csv/header.ts';
import type { Row } from '../csv/rows.ts';
import { FileError, quoted } from '../file-error.ts';
import type { Layout, ValueColumn } from '../layout.ts';
import { checkSpan, MAX_VALUES } from '../limits.ts';
import { type Cell, Convention } from './convention.ts';
import { parseStamp } from './dates.ts';
import { NumberList } from './number-list.ts';
import { holdsNoValue, meaningsOfNumber, withoutUnit } from './numbers.ts';

export interface StampColumn {
  wallClocks: NumberList;
  /** NaN where the file gives none. */
  offsets: NumberList;
}

/** A table's cells as numbers, in the order of the file. */
export interface RawTable {
  lines: NumberList;
  stamps: StampColumn;
  /** Empty where rows do not say when they end. */
  ends: StampColumn;
  /** Which value column each row is for. Empty where a row is for them all. */
  registers: NumberList;
  values: NumberList[];
}

const TOTAL_ROW = /^(?:grand)?(?:total|totaal|sum|summe|gesamt)s?$/;
const TWO_DIGITS_EACH = /^\d\d\D\d\d\D\d{4}/;

/** Turns rows of text into a `RawTable`, and refuses the first bad one. */
export class RawTableBuilder {
  private readonly table: RawTable;
  private readonly dates = new Convention(['the day first', 'the month first']);
  private readonly numbers = new Convention([
    'a decimal point',
    'a decimal comma',
  ]);
  private readonly places;
  private readonly lastPlace: number;
  private readonly registerKeys: Map<string, number>;

  constructor(
    private readonly header: Header,
    private readonly layout: Layout,
    private readonly columns: ValueColumn[],
  ) {
    this.table = {
      lines: new NumberList(),
      stamps: { wallClocks: new NumberList(), offsets: new NumberList() },
      ends: { wallClocks: new NumberList(), offsets: new NumberList() },
      registers: new NumberList(),
      values: columns.map(() => new NumberList()),
    };
    this.places = {
      stamp: findColumn(header, layout.stamp),
      stampTime: findColumn(header, layout.stampTime),
      end: findColumn(header, layout.end),
      endTime: findColumn(header, layout.endTime),
      register: findColumn(header, layout.register?.column),
      constant: findColumn(header, layout.constant?.column),
      skip: findColumn(header, layout.skip?.column),
    };
    this.lastPlace = Math.max(
      ...Object.values(this.places),
      ...columns.map(column => column.place),
    );
    this.registerKeys = new Map(
      columns.flatMap(({ register = [] }, index) =>
        register.map(name => [keyOf(name), index]),
      ),
    );
  }

  add(row: Row): void {
    const { table, places } = this;
    if (this.isAside(row)) return;
    this.checkShape(row);
    this.addStamps(row);
    const register = places.register < 0 ? undefined : this.registerOf(row);
    if (register !== undefined) table.registers.push(register);
    table.values.forEach((values, index) => {
      const place = this.columns[index]?.place ?? -1;
      if ((register ?? index) === index) this.addNumber(values, row, place);
      else values.push(UNKNOWN);
    });
    table.lines.push(row.line);
    if (table.lines.length * table.values.length > MAX_VALUES) {
      throw new FileError(
        `The file has more than ${MAX_VALUES.toLocaleString('en')} values. Split it by year.`,
      );
    }
  }

  finish(): RawTable {
    const { written } = this.layout;
    const usual =
      written?.separator === this.header.separator ? written : undefined;
    const date = this.dates.inDoubt;
    if (date && !(usual?.dayFirst && TWO_DIGITS_EACH.test(date.text))) {
      throw new FileError(
        `${quoted(date.text)} could have the day or the month first, and no other row shows which. Write dates like 2026-01-31.`,
        date.line,
      );
    }
    const number = this.numbers.inDoubt;
    if (number && !(usual && number.text.includes(usual.decimalMark))) {
      throw new FileError(
        `${quoted(number.text)} could have a decimal mark or a thousands mark, and no other number shows which. Save the numbers without thousands marks, or with four decimals.`,
        number.line,
      );
    }
    if (number) this.numbers.settle(usual?.decimalMark === ',' ? 1 : 0, number);
    return this.table;
  }

  /** Totals, the header of a second file pasted below, and what the layout skips. */
  private isAside(row: Row): boolean {
    const { places } = this;
    if (this.layout.skip?.text.test(textAt(row, places.skip))) return true;
    const stamp = textAt(row, places.stamp);
    if (/^\d/.test(stamp)) return false;
    const label = keyOf(stamp || (row.cells.find(Boolean) ?? ''));
    return TOTAL_ROW.test(label) || label === this.header.keys[places.stamp];
  }

  private checkShape(row: Row): void {
    const { cells, line } = row;
    const width = this.header.keys.length;
    const overflows = cells.length > width && cells.slice(width).some(Boolean);
    if (overflows || cells.length <= this.lastPlace) {
      throw new FileError(
        `the header has ${width} columns, but this row has ${cells.length}.`,
        line,
      );
    }
    const { constant } = this.layout;
    const text = textAt(row, this.places.constant);
    if (text && constant && keyOf(text) !== keyOf(constant.text)) {
      throw new FileError(`${quoted(text)} should be ${constant.text}.`, line);
    }
  }

  private registerOf(row: Row): number {
    const text = textAt(row, this.places.register);
    const register = this.registerKeys.get(keyOf(text));
    if (register !== undefined) return register;
    throw new FileError(`${quoted(text)} is not a known register.`, row.line);
  }

  private addStamps(row: Row): void {
    const { places, table } = this;
    const { line } = row;
    const written = stampAt(row, places.stamp, places.stampTime);
    const isRange = this.layout.marks === 'range';
    const [stamp = '', end = ''] = isRange
      ? written.split(/\s[-–]\s/)
      : [written, stampAt(row, places.end, places.endTime)];
    this.addStamp(table.stamps, { text: stamp, line });
    if (isRange || places.end >= 0) {
      this.addStamp(table.ends, { text: end, line });
    }
  }

  private addStamp({ wallClocks, offsets }: StampColumn, cell: Cell): void {
    const stamp = parseStamp(cell.text);
    if (!stamp) {
      throw new FileError(
        cell.text
          ? `${quoted(cell.text)} is not a date and time like 2026-01-31 18:45.`
          : 'this row has no date. Remove it if it holds units or a note.',
        cell.line,
      );
    }
    this.dates.append(wallClocks, stamp.wallClock, cell);
    offsets.push(stamp.offsetMs);
    if (!this.dates.inDoubt) {
      const spanMs = wallClocks.get(wallClocks.length - 1) - wallClocks.get(0);
      checkSpan(Math.abs(spanMs), cell.line);
    }
  }

  private addNumber(values: NumberList, row: Row, place: number): void {
    const text = textAt(row, place);
    if (holdsNoValue(text)) {
      values.push(UNKNOWN);
      return;
    }
    const heading = this.header.headings[place] ?? '';
    let meanings = meaningsOfNumber(text);
    if (!meanings.some(isKnown)) {
      meanings = meaningsOfNumber(withoutUnit(text, heading));
    }
    if (!meanings.some(isKnown)) {
      throw new FileError(
        `${quoted(text)} under ${quoted(heading)} is not a number. Leave the cell empty if the value is unknown.`,
        row.line,
      );
    }
    this.numbers.append(values, meanings, { text, line: row.line });
  }
}

function textAt(row: Row, place: number): string {
  return place < 0 ? '' : (row.cells[place] ?? '');
}

function stampAt(row: Row, datePlace: number, timePlace: number): string {
  const [date, time] = [textAt(row, datePlace), textAt(row, timePlace)];
  return time ? `${date} ${time}` : date;
}
