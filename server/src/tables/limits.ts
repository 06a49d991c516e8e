import { MAX_IMPORT_YEARS } from '@noonwatt/core/contract';
import { DAY } from '@noonwatt/core/time';
import { FileError } from './file-error.ts';

/** Twenty years of quarter-hours take 1.4 million lines in the longest layout. */
export const MAX_LINES = 1_500_000;
export const MAX_LINE_LENGTH = 32_768;
/** Empty rows of another width than the table's, on which the parser is slow. */
export const MAX_STRAY_ROWS = 10_000;
/** Room for the export of a site with as many devices as it can have. */
export const MAX_COLUMNS = 600;
/** Rows times columns. Each value takes eight bytes until the file is stored. */
export const MAX_VALUES = 16_000_000;

const MAX_SPAN_MS = (MAX_IMPORT_YEARS * 365.25 + 1) * DAY;

export function checkSpan(spanMs: number, line: number): void {
  if (spanMs > MAX_SPAN_MS) {
    throw new FileError(
      `the file covers more than ${MAX_IMPORT_YEARS} years. Check this row's date, or split the file.`,
      line,
    );
  }
}
