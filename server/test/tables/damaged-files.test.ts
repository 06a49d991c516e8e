import { Readable } from 'node:stream';
import { QUARTER_HOUR } from '@noonwatt/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readGeoNames } from '../../src/postcodes/geonames-file.ts';
import { FileError, readEnergyFile } from '../../src/tables/index.ts';
import {
  a44Document,
  a44Series,
  ENERGY_FILES,
  lines,
  readEnergy,
  readPrices,
} from './files.fixture.ts';

const PRICE_FILES = [
  a44Document(a44Series({ points: { 1: 10, 3: 30 } })),
  lines('start_utc,price', '2025-05-01T10:00Z,80', '2025-05-01T10:15Z,-1.5'),
  lines(
    'MTU (CET/CEST),Day-ahead Price [EUR/MWh]',
    '26.10.2025 02:00 - 26.10.2025 03:00,2.00',
  ),
];

const scrap = fc.oneof(
  fc.uint8Array({ maxLength: 4 }),
  fc
    .constantFrom(...'0123456789', '"', '\n', ';', ',', '-', '<', 'e99', '')
    .map(text => Buffer.from(text)),
);

const damaged = files =>
  fc
    .tuple(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.noBias(fc.nat(9999)), fc.nat(2), scrap), {
        minLength: 1,
        maxLength: 3,
      }),
    )
    .map(([file, edits]) =>
      edits.reduce((bytes, [place, removed, inserted]) => {
        const at = place % bytes.length;
        return Buffer.concat([
          bytes.subarray(0, at),
          inserted,
          bytes.subarray(at + removed),
        ]);
      }, Buffer.from(file)),
    );

function expectOrdered(starts, ends) {
  starts.forEach((start, row) => {
    expect([start % QUARTER_HOUR, ends[row] % QUARTER_HOUR]).toEqual([0, 0]);
    expect(ends[row]).toBeGreaterThan(start);
    expect(start).toBeGreaterThanOrEqual(ends[row - 1] ?? 0);
  });
}

const expectExplained = error => expect(error).toBeInstanceOf(FileError);

test('a damaged energy file is read into ordered rows, or refused in words', async () => {
  await fc.assert(
    fc.asyncProperty(damaged(Object.values(ENERGY_FILES)), async bytes => {
      await readEnergy(bytes).then(
        ({ readings }) => expectOrdered(readings.starts, readings.ends),
        expectExplained,
      );
    }),
    { numRuns: 1000 },
  );
});

test('a damaged price file is read into ordered rows, or refused in words', async () => {
  await fc.assert(
    fc.asyncProperty(damaged(PRICE_FILES), async bytes => {
      await readPrices(bytes).then(
        ({ prices }) =>
          expectOrdered(
            prices.map(({ start }) => start),
            prices.map(({ end }) => end),
          ),
        expectExplained,
      );
    }),
    { numRuns: 500 },
  );
});

test('a damaged postcode file is read into places on earth, or refused in words', async () => {
  const file = lines(
    'BE\t9000\tGent\t\t\t\t\t\t\t51.05\t3.7167\t4',
    'BE\t4000\tLiège\t\t\t\t\t\t\t50.6337\t5.5675\t4',
  );
  await fc.assert(
    fc.asyncProperty(damaged([file]), async bytes => {
      await readGeoNames(Readable.from([bytes])).then(places => {
        for (const { lat, lon } of places) {
          expect(Math.abs(lat)).toBeLessThanOrEqual(90);
          expect(Math.abs(lon)).toBeLessThanOrEqual(180);
        }
      }, expectExplained);
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['an endless cell', 'x', /does not end/],
  ['endless empty cells', ',', /does not end/],
  ['endless stray separators', ',\n,,\n', /too many rows are empty/],
  ['endless empty lines', '\n', /more than 1,500,000 lines/],
  [
    'more than twenty years',
    '2025-01-01,1\n2004-01-01,1\n',
    /Line 3: .*20 years/,
  ],
])(
  'a stream with %s is refused without being read to its end',
  async (_, text, message) => {
    function* endless() {
      yield 'start_utc,import_wh\n';
      for (;;) yield text.repeat(10_000);
    }
    const source = Readable.from(endless(), { objectMode: false });
    await expect(readEnergyFile(source, { timezone: 'UTC' })).rejects.toThrow(
      message,
    );
  },
);
