import type { Readable } from 'node:stream';
import { FileError } from '../file-error.ts';
import { MAX_COLUMNS, MAX_LINE_LENGTH } from '../limits.ts';
import {
  cellsOf,
  endlessRow,
  forEachRow,
  type OpenText,
  openText,
  type Row,
} from './rows.ts';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down a title and notes may push the header. */
const LINES_SEARCHED = 50;

export interface Header {
  headings: string[];
  /** The `keyOf` each heading. */
  keys: string[];
  separator: string;
  line: number;
  /** The title and notes above it. */
  preamble: string;
}

interface Table<Match> {
  header: Header;
  match: Match;
  body: OpenText;
}

/** What is left of a name without its case, spacing, punctuation and accents. */
export function keyOf(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Where the column with one of these names stands, or −1. */
export function findColumn(header: Header, names: string[] = []): number {
  const keys = names.map(keyOf);
  return header.keys.findIndex(key => keys.includes(key));
}

export function missingColumn(name: string, header: Header): FileError {
  return new FileError(`the column “${name}” is missing.`, header.line);
}

function notPlainText(): FileError {
  return new FileError(
    'The file is not UTF-8 text. It may be a workbook, an archive or UTF-16. Save it as “CSV UTF-8”.',
  );
}

function tooManyColumns(line: number): FileError {
  return new FileError(
    `this row has more than ${MAX_COLUMNS} columns. Remove those that are not needed.`,
    line,
  );
}

/** Finds the first line that, cut at one of the usual separators, is a header. */
export function findTable<Match>(
  text: OpenText,
  recognise: (header: Header) => Match | undefined,
): Table<Match> | undefined {
  if (!text.head.trim()) throw new FileError('The file is empty.');
  const lines = text.head.split(/(?<=\n|\r(?!\n))/, LINES_SEARCHED);
  let preamble = '';
  for (const [index, candidate] of lines.entries()) {
    if (candidate.includes('\0')) throw notPlainText();
    const line = index + 1;
    if (candidate.length > MAX_LINE_LENGTH) throw endlessRow(line);
    for (const separator of SEPARATORS) {
      const headings = cellsOf(candidate, separator);
      if (headings.length > MAX_COLUMNS) throw tooManyColumns(line);
      const keys = headings.map(keyOf);
      const header = { headings, keys, separator, line, preamble };
      const match = recognise(header);
      if (match === undefined) continue;
      const head = text.head.slice(preamble.length + candidate.length);
      return { header, match, body: { ...text, head, linesBefore: line } };
    }
    preamble += candidate;
  }
  return undefined;
}

/** Reads the named columns of a table. A row's cells come in their order. */
export async function readColumns(
  source: Readable,
  names: string[],
  onRow: (row: Row) => void,
): Promise<void> {
  const table = findTable(await openText(source), header => {
    const places = names.map(name => findColumn(header, [name]));
    return places.includes(-1) ? undefined : places;
  });
  if (!table) {
    throw new FileError(`The file needs the columns ${names.join(', ')}.`);
  }
  await forEachRow(table.body, table.header.separator, ({ cells, line }) =>
    onRow({ cells: table.match.map(place => cells[place] ?? ''), line }),
  );
}
