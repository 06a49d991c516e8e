import type { TimeZone } from '@noonwatt/core/time';

/** How one publisher lays out a table. Columns go by any of their headings. */
export interface Layout {
  name: string;
  stamp: string[];
  /** The time of day, where `stamp` holds only the date. */
  stampTime?: string[];
  /** Without it, a row's length follows from the spacing of the rows. */
  end?: string[];
  endTime?: string[];
  /**
   * What a stamp marks: an edge of its row, both edges as `start - end`, some
   * moment of its local day, or the moment at which counters were read.
   */
  marks: 'start' | 'end' | 'range' | 'day' | 'reading';
  /** The zone of stamps that carry no offset. Without it, the site's. */
  zone?: TimeZone;
  /** A row's length where too few rows show it. */
  usualStep: number;
  /** Without these, rows take from a minute to a day. */
  shortestStep?: number;
  longestStep?: number;
  /** Where a row holds one `value`, and a `column` says of which register. */
  register?: { column: string[]; value: string[] };
  /** A column that must say the same in every row. */
  constant?: { column: string[]; text: string };
  /** Rows to leave out. */
  skip?: { column: string[]; text: RegExp };
  /** What the lines above the header must say. */
  preamble?: RegExp;
  /**
   * How the publisher writes. It decides `1,234` or `01/02/2026` only in a file
   * that gives no clue of its own and still has the publisher's separator.
   */
  written?: { separator: string; decimalMark: '.' | ','; dayFirst?: true };
}

/** A column of numbers that a layout has found in a header. */
export interface ValueColumn {
  place: number;
  /** Only rows of this register count, by any of its names. */
  register?: string[];
  min: number;
  max: number;
}
