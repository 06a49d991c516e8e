import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseNow } from 'csv-parse/sync';
import { FileError } from '../file-error.ts';
import { MAX_LINE_LENGTH, MAX_LINES, MAX_STRAY_ROWS } from '../limits.ts';

/** A few milliseconds of parsing, after which other requests get their turn. */
const SLICE_LENGTH = 8192;
const HEAD_LENGTH = 2 * MAX_LINE_LENGTH;

const DIALECT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  // Exports keep long numbers from spreadsheets by writing ="1234".
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: MAX_LINE_LENGTH,
} satisfies Options;

export interface Row {
  cells: string[];
  line: number;
}

/** A text whose beginning can be looked at before the whole is read. */
export interface OpenText {
  head: string;
  rest: Readable;
  /** The lines of the file that lie before `head`. */
  linesBefore: number;
}

/** Leaves the stream open after an error, so that its sender can be answered. */
function chunksOf(source: Readable): AsyncIterable<string> {
  return source.iterator({ destroyOnReturn: false });
}

export async function openText(source: Readable): Promise<OpenText> {
  let head = '';
  for await (const chunk of chunksOf(source.setEncoding('utf8'))) {
    head += chunk;
    if (head.length >= HEAD_LENGTH) break;
  }
  return { head: head.replace(/^\ufeff/, ''), rest: source, linesBefore: 0 };
}

export async function* slicesOf(text: OpenText): AsyncGenerator<string> {
  yield* sliced(text.head);
  for await (const chunk of chunksOf(text.rest)) yield* sliced(chunk);
}

async function* sliced(chunk: string): AsyncGenerator<string> {
  for (let start = 0; start < chunk.length; start += SLICE_LENGTH) {
    yield chunk.slice(start, start + SLICE_LENGTH);
    await nextTurn();
  }
}

/** The cells of a single line; none if it is not CSV. */
export function cellsOf(line: string, separator: string): string[] {
  try {
    const [cells = []] = parseNow(line, { ...DIALECT, delimiter: separator });
    return cells.map(tidied);
  } catch (error) {
    if (error instanceof CsvError) return [];
    throw error;
  }
}

/** The parser keeps the quotes of a cell that has a space before them. */
function tidied(cell: string): string {
  const text = cell.trim();
  return text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1) : text;
}

/** Hands over each row that has anything in it. */
export async function forEachRow(
  text: OpenText,
  separator: string,
  onRow: (row: Row) => void,
): Promise<void> {
  let lastLine = text.linesBefore;
  let firstWidth = 0;
  let strayRows = 0;
  const parser = parse({
    ...DIALECT,
    delimiter: separator,
    skip_empty_lines: true,
    on_record(record, { lines }) {
      lastLine = text.linesBefore + lines;
      const cells = record.map(tidied);
      firstWidth ||= cells.length;
      if (cells.some(Boolean)) onRow({ cells, line: lastLine });
      else if (cells.length !== firstWidth && ++strayRows > MAX_STRAY_ROWS) {
        throw new FileError('too many rows are empty. Remove them.', lastLine);
      }
      return null;
    },
  });

  // The parser's own limit counts neither empty lines nor empty cells.
  async function* withinLimits(): AsyncGenerator<string> {
    let unbrokenLength = 0;
    for await (const slice of slicesOf(text)) {
      unbrokenLength = /[\r\n]/.test(slice) ? 0 : unbrokenLength + slice.length;
      if (unbrokenLength > MAX_LINE_LENGTH) throw endlessRow(lastLine + 1);
      if (parser.info.lines > MAX_LINES) throw tooManyLines();
      yield slice;
    }
  }

  try {
    await pipeline(withinLimits, parser.resume());
  } catch (error) {
    throw error instanceof CsvError ? endlessRow(lastLine + 1) : error;
  }
}

export function endlessRow(line: number): FileError {
  return new FileError(
    'this row does not end. It is too long, or opens a quote that is never closed.',
    line,
  );
}

function tooManyLines(): FileError {
  return new FileError(
    `The file has more than ${MAX_LINES.toLocaleString('en')} lines. Split it.`,
  );
}

/** Reads a table that has no header row. */
export async function readRows(
  source: Readable,
  separator: string,
  onRow: (row: Row) => void,
): Promise<void> {
  await forEachRow(await openText(source), separator, onRow);
}
