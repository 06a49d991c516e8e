import { Readable } from 'node:stream';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readColumns, readEnergyFile } from '../../src/tables/index.ts';
import {
  ENERGY_FILES,
  FLUVIUS_HEADER,
  lines,
  readEnergy,
  rowsOf,
  streamOf,
  totalsOf,
} from './files.fixture.ts';

const joined =
  (separator, change = cell => cell) =>
  rows =>
    lines(...rows.map(row => row.map(change).join(separator)));
const asItWas = joined(';');
const swapMarks = cell =>
  /^[\d.,]+$/.test(cell)
    ? cell.replace(/[.,]/, mark => (mark === '.' ? ',' : '.'))
    : cell;
const dates = spelling => rows =>
  asItWas(rows)
    .replace(/\b(\d\d)-(\d\d)-(\d{4})/g, '$3-$2-$1')
    .replace(/(\d{4})-(\d\d)-(\d\d)T/g, '$1-$2-$3 ')
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, spelling);

const WAYS_TO_SAVE = {
  semicolons: asItWas,
  tabs: joined('\t'),
  'the other decimal mark': joined(';', swapMarks),
  'quotes and spaces': joined('; ', cell => `"${cell.replaceAll('"', '""')}"`),
  'a byte-order mark': rows => `\ufeff${asItWas(rows)}`,
  'Windows line ends': rows => asItWas(rows).replaceAll('\n', '\r\n'),
  'old Mac line ends': rows => asItWas(rows).replaceAll('\n', '\r'),
  'a title': rows => `Our "new house, 2025\n\n${asItWas(rows)}`,
  'empty rows': rows => `${asItWas(rows).replaceAll('\n', '\n\n')};;;\n  \n`,
  'columns in reverse': rows => asItWas(rows.map(row => row.toReversed())),
  'rows in reverse': ([header, ...rows]) =>
    asItWas([header, ...rows.toReversed()]),
  'itself pasted below': rows => asItWas([...rows, ...rows]),
  capitals: rows => asItWas(rows).toUpperCase().replace('BOILER', 'Boiler'),
  'dates like 20/01/2025': dates('$3/$2/$1'),
  'dates like 01/20/2025': dates('$2/$3/$1'),
  'dates like 20.01.2025': dates('$3.$2.$1'),
  'dates like 20 Jan 2025': dates('$3 Jan $1'),
};

describe.each([
  ['Noonwatt', ','],
  ['Fluvius', ';'],
  ['HomeWizard', ','],
])('a file from %s', (layout, separator) => {
  const file = ENERGY_FILES[layout];
  const rows = file
    .trim()
    .split('\n')
    .map(line => line.split(separator));

  test.each(Object.entries(WAYS_TO_SAVE))(
    'gives the same totals with %s',
    async (_, save) => {
      expect(await totalsOf(save(rows))).toEqual(await totalsOf(file));
    },
  );
});

test('the chunks in which a file arrives make no difference', async () => {
  const bytes = Buffer.from(ENERGY_FILES.Noonwatt.replace('Boiler', 'Büro €'));
  const whole = await readEnergy(bytes);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), async cut => {
      const chunks = [bytes.subarray(0, cut), bytes.subarray(cut)];
      const source = Readable.from(chunks, { objectMode: false });
      expect(await readEnergyFile(source, { timezone: 'UTC' })).toEqual(whole);
    }),
  );
});

test('the order of the rows makes no difference', async () => {
  const rows = Array.from(
    { length: 24 },
    (_, hour) => `1970-01-01 ${hour}:00,${hour}`,
  );
  const inOrder = await rowsOf(lines('start,import_wh', ...rows));
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(rows, { minLength: rows.length }),
      async shuffled => {
        const file = lines('start,import_wh', ...shuffled);
        expect(await rowsOf(file)).toEqual(inOrder);
      },
    ),
    { numRuns: 20 },
  );
});

const plain = (...rows) => lines('start_utc;import_wh', ...rows);
const hourly = (...numbers) =>
  plain(...numbers.map((text, hour) => `2025-01-20 1${hour}:00;${text}`));

describe('numbers', () => {
  test.each([
    [
      ['1.234', '0.5'],
      [1.234, 0.5],
    ],
    [
      ['1.234', '0,5'],
      [1234, 0.5],
    ],
    [
      ['1,234', '2,000,000'],
      [1234, 2_000_000],
    ],
    [
      ['1\u00a0234,567', '1,234'],
      [1234.567, 1.234],
    ],
    [
      ['1.2e3', '12 Wh', 'n/a'],
      [1200, 12, NaN],
    ],
  ])('%j are read by the one that leaves no doubt', async (texts, values) => {
    expect(Object.values(await rowsOf(hourly(...texts)))).toEqual(values);
  });

  test.each([
    [
      ['12', '1.234'],
      /Line 3: “1.234” could have a decimal mark or a thousands mark/,
    ],
    [['0.5', '0,5'], /Line 3: “0,5” has a decimal comma, but “0.5” on line 2/],
    [['1', '2 kWh'], /Line 3: “2 kWh” under “import_wh” is not a number/],
    [['#DIV/0!'], /Line 2: “#DIV\/0!” .* not a number/],
    [['1', '-5'], /Line 3: -5 under “import_wh” is below zero/],
    [['1e999'], /Line 2: .* cannot be right/],
  ])('%j are refused', async (texts, message) => {
    await expect(readEnergy(hourly(...texts))).rejects.toThrow(message);
  });
});

describe('dates', () => {
  test.each([
    ['the day first', ['12/01/2025', '13/01/2025'], '2025-01-12T00:00 1440'],
    ['the month first', ['1/12/25', '1/13/25'], '2025-01-12T00:00 1440'],
    [
      'a twelve-hour clock',
      ['Jan 12, 2025 12:00 AM', 'Jan 12, 2025 1:00 AM'],
      '2025-01-12T00:00 60',
    ],
    [
      "a spreadsheet's count of days",
      ['45669.0104166667', '45669.0208333333'],
      '2025-01-12T00:15 15',
    ],
  ])('with %s are read', async (_, stamps, first) => {
    const rows = await rowsOf(plain(...stamps.map(stamp => `${stamp};1`)));
    expect(Object.keys(rows)[0]).toBe(first);
  });

  test("in doubt go by their publisher's order only while the file is as published", async () => {
    const file = lines(
      FLUVIUS_HEADER,
      '01/02/2025;01:00;01/02/2025;01:15;;Afname Dag;1,250;kWh',
    );
    expect(await rowsOf(file)).toEqual({ '2025-02-01T00:00 15': 1250 });
    await expect(readEnergy(file.replaceAll(';', '\t'))).rejects.toThrow(
      /Line 2: “01\/02\/2025 01:00” could have the day or the month first/,
    );
  });
});

test.each([
  [
    'a day that does not exist',
    plain('2025-02-30 10:00;1'),
    /Line 2: “2025-02-30 10:00” is not a date/,
  ],
  [
    'two values for one time',
    plain('2025-01-20;1', '2025-01-20;2'),
    /Line 3: .* gives 2 .* line 2 gives 1/,
  ],
  [
    'rows by month',
    plain('2025-01-01;1', '2025-02-01;2'),
    /more than a day apart/,
  ],
  [
    'rows off the quarter-hour',
    plain('2025-01-20 10:07;1', '2025-01-20 10:22;1'),
    /Line 2: .*quarter-hour/,
  ],
  [
    'a cut-off row',
    plain('2025-01-20 10:00;1', '2025-01-20 1'),
    /Line 3: the header has 2 columns, but this row has 1/,
  ],
  [
    'a decimal comma between commas',
    lines('start_utc,import_wh', '2025-01-20,1,5'),
    /Line 2: .* this row has 3/,
  ],
  [
    'a quote left open',
    plain('2025-01-20;1', '2025-01-21;"2'),
    /Line 3: .*quote/,
  ],
  [
    'an hour that clocks skipped',
    lines('start;import_wh', '2025-03-30 02:30;5'),
    /Line 2: clocks in Europe\/Brussels skipped/,
  ],
  [
    'overlapping rows',
    lines(
      'start;end;import_wh',
      '2025-01-20;2025-01-21;1',
      '2025-01-20 12:00;2025-01-21;1',
    ),
    /Line 3: .*overlaps .* line 2/,
  ],
  [
    'a column given twice',
    lines('start;import_wh;Import (kWh)', '2025-01-20;1;1'),
    /Line 1: “Import \(kWh\)” repeats/,
  ],
  [
    'a unit that is not known',
    lines('start;import_mwh', '2025-01-20;1'),
    /Line 1: .*“import_mwh” is not understood/,
  ],
  [
    'gas',
    ENERGY_FILES.Fluvius.replace('kWh', 'm³'),
    /Line 2: “m³” should be kWh/,
  ],
  [
    'one of two counters',
    ENERGY_FILES.HomeWizard.replace('Import T2', 'Gas'),
    /“Import T2 kWh” is missing/,
  ],
  [
    'UTF-16 text',
    Buffer.from(`\ufeff${ENERGY_FILES.Noonwatt}`, 'utf16le'),
    /not UTF-8 text.*UTF-16/,
  ],
  [
    "a device's name in a Windows code page",
    Buffer.from(ENERGY_FILES.Noonwatt.replace('Boiler', 'Büro'), 'latin1'),
    /Line 1: “B.ro” is not UTF-8/,
  ],
  [
    'a thousand columns',
    lines(`start${';dryer_wh'.repeat(1000)}`),
    /Line 1: this row has more than 600 columns/,
  ],
  [
    'a header that never ends',
    `start;import_wh;${'x'.repeat(100_000)}`,
    /Line 1: .*too long/,
  ],
  [
    'a row of two months',
    lines('start;end;import_wh', '2025-01-01;2025-03-01;1'),
    /Line 2: .*more than a month/,
  ],
  ['only a header', plain(), /no values/],
  ['nothing', '', /empty/],
])('a file with %s is refused with its cause', async (_, file, message) => {
  await expect(readEnergy(file)).rejects.toThrow(message);
});

test('any table can be read by the names of its columns', async () => {
  const rows = [];
  await readColumns(
    streamOf(lines('Stays', 'Energy Wh;kind', '', '300;shared')),
    ['kind', 'energy_wh'],
    row => rows.push(row),
  );
  expect(rows).toEqual([{ cells: ['shared', '300'], line: 4 }]);
});
