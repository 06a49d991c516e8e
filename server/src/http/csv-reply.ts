import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Logger, StreamableFile } from '@nestjs/common';
import { CSV_FILE } from '@noonwatt/core/contract';
import { type Options, stringify } from 'csv-stringify/sync';

/** Pass numbers as numbers: text that starts with a minus is taken for a formula. */
export type CsvCell = string | number | boolean | null | undefined;
export type CsvRow = readonly CsvCell[];
export type CsvRows = Iterable<CsvRow> | AsyncIterable<CsvRow>;

const logger = new Logger('Downloads');

const ROWS_A_CHUNK = 500;

const SPREADSHEET_FORMAT: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Some spreadsheets split on these, which could start a formula mid-text.
  quoted_match: /[;\t\r\n]/,
  cast: { boolean: String },
};

async function* chunksOf(rows: CsvRows): AsyncGenerator<string> {
  let chunk: CsvRow[] = [];
  // Without the byte-order mark, Excel misreads letters outside ASCII.
  let bom = true;
  for await (const row of rows) {
    if (chunk.push(row) < ROWS_A_CHUNK) continue;
    yield stringify(chunk, { ...SPREADSHEET_FORMAT, bom });
    chunk = [];
    bom = false;
    // A long file must leave room for other requests.
    await setImmediate();
  }
  yield stringify(chunk, { ...SPREADSHEET_FORMAT, bom });
}

/** A download that reads `rows`, header first, as fast as the client takes them. */
export function csvReply(fileName: string, rows: CsvRows): StreamableFile {
  const text = Readable.from(chunksOf(rows), { objectMode: false });
  // Once a file has begun, a failure can only cut the connection.
  text.on('error', error => logger.warn('A download broke off', error));
  return new StreamableFile(text, {
    type: `${CSV_FILE}; charset=utf-8`,
    disposition: `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
  });
}
