import type { Readable } from 'node:stream';
import { isKnown } from '@noonwatt/core/energy';
import { findColumn, type Header, keyOf } from '../csv/header.ts';
import { openText } from '../csv/rows.ts';
import { FileError, quoted } from '../file-error.ts';
import { at } from '../in-turns.ts';
import type { ValueColumn } from '../layout.ts';
import { readTable } from '../read-table.ts';
import { readA44 } from './a44.ts';
import { MAX_PRICE_PER_MWH, type PriceFile } from './market-price.ts';
import { PRICE_LAYOUTS, type PriceLayout } from './price-layouts.ts';

interface PriceColumn extends ValueColumn {
  heading: string;
}

const UNKNOWN_LAYOUT = `This file's columns are not in a known layout. Prices are read from ENTSO-E's CSV downloads and A44 documents, from SMARD's downloads, and from a UTF-8 CSV file like this one:

start_utc,price_eur_mwh
2026-01-31T23:00:00Z,92.40`;

/**
 * Reads day-ahead prices from CSV or A44 XML, or throws a `FileError`. `column`
 * picks among several by a heading, or by the start of one.
 */
export async function readPriceFile(
  source: Readable,
  { column }: { column?: string } = {},
): Promise<PriceFile> {
  const text = await openText(source);
  if (text.head.trimStart().startsWith('<')) return readA44(text);

  const kind = {
    layouts: PRICE_LAYOUTS,
    columnsIn: (header: Header, layout: PriceLayout) =>
      pickColumn(priceColumnsIn(header, layout), column),
    unknownLayout: UNKNOWN_LAYOUT,
  };
  const table = await readTable(text, kind, 'UTC');
  const prices = Array.from(table.values[0] ?? [], (pricePerMwh, row) => ({
    start: at(table.starts, row),
    end: at(table.ends, row),
    pricePerMwh,
  }));
  return {
    layout: table.layout.name,
    currency: currencyIn(table.columns[0]?.heading ?? ''),
    prices: prices.filter(price => isKnown(price.pricePerMwh)),
  };
}

function priceColumnsIn(header: Header, layout: PriceLayout): PriceColumn[] {
  const times = [layout.stamp, layout.end].map(names =>
    findColumn(header, names),
  );
  const columns = header.headings.flatMap((heading, place) =>
    heading && !times.includes(place)
      ? { heading, place, min: -MAX_PRICE_PER_MWH, max: MAX_PRICE_PER_MWH }
      : [],
  );
  const named = columns.filter(({ heading }) => layout.prices.test(heading));
  return named.length > 0 || !layout.takesAnyHeading
    ? named
    : columns.filter(({ heading }) => !/wh\b/i.test(heading));
}

function pickColumn(columns: PriceColumn[], wanted?: string): PriceColumn[] {
  if (columns.length === 0) return [];
  const key = keyOf(wanted ?? '');
  const exact = columns.filter(({ heading }) => keyOf(heading) === key);
  const picked =
    exact.length > 0
      ? exact
      : columns.filter(({ heading }) => keyOf(heading).startsWith(key));
  if (picked.length === 1) return picked;

  const cause =
    picked.length === 0
      ? `The file has no price column ${quoted(wanted ?? '')}`
      : 'The file has several price columns';
  const choices = (picked.length === 0 ? columns : picked).map(({ heading }) =>
    quoted(heading),
  );
  throw new FileError(
    `${cause}. Pick one with --column and the start of its heading: ${choices.join(', ')}.`,
  );
}

function currencyIn(heading: string): string | null {
  if (heading.includes('€')) return 'EUR';
  const [, code] = /(?:^|[^a-z])(?!per)([a-z]{3})[_/ ]mwh/i.exec(heading) ?? [];
  return code?.toUpperCase() ?? null;
}
