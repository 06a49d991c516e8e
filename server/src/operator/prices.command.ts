import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { priceZoneSchema } from '@noonwatt/core/contract';
import { countOf } from '@noonwatt/core/format';
import { toIso } from '@noonwatt/core/time';
import { Command, InvalidArgumentError } from 'commander';
import { extent, max, min, sum } from 'd3-array';
import { DayAheadPrices } from '../prices/day-ahead-prices.ts';
import { type PriceFile, readPriceFile } from '../tables/index.ts';
import { withServices } from './with-services.ts';

const STANDARD_INPUT = '-';

interface ImportOptions {
  zone: string;
  column?: string;
}

export function pricesCommand(): Command {
  const prices = new Command('prices').description('day-ahead prices');
  prices
    .command('import')
    .description("store a zone's prices, replacing any for the same time")
    .argument('[file]', 'CSV or A44 XML; - is standard input', STANDARD_INPUT)
    .requiredOption('--zone <zone>', 'the price zone, such as BE', parseZone)
    .option('--column <heading>', 'which prices, in a file with several')
    .action(importPrices);
  return prices;
}

function parseZone(text: string): string {
  const zone = priceZoneSchema.safeParse(text);
  if (zone.success) return zone.data;
  throw new InvalidArgumentError(`${zone.error.issues[0]?.message}.`);
}

async function openSource(path: string): Promise<Readable> {
  if (path === STANDARD_INPUT) return process.stdin;
  return (await open(path)).createReadStream();
}

async function importPrices(
  path: string,
  { zone, column }: ImportOptions,
): Promise<void> {
  const source = await openSource(path);
  const file = await readPriceFile(source, { column }).finally(() =>
    source.destroy(),
  );
  await withServices({ providers: [DayAheadPrices] }, services =>
    services.get(DayAheadPrices).store(zone, file),
  );
  console.log(summaryOf(zone, file));
}

/** Enough for the operator to see a wrong column or unit at a glance. */
function summaryOf(zone: string, { prices, currency }: PriceFile): string {
  const from = toIso(min(prices, price => price.start) ?? 0);
  const to = toIso(max(prices, price => price.end) ?? 0);
  const mean =
    sum(prices, ({ start, end, pricePerMwh }) => pricePerMwh * (end - start)) /
    sum(prices, ({ start, end }) => end - start);
  const [lowest, highest] = extent(prices, price => price.pricePerMwh);
  const unit = currency ? `${currency}/MWh` : 'a MWh';
  return [
    `Stored ${countOf(prices.length, 'price')} for ${zone}, from ${from} to ${to}.`,
    `Mean ${mean.toFixed(2)} ${unit}, lowest ${lowest}, highest ${highest}.`,
  ].join('\n');
}
