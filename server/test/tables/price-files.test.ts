import { describe, expect, test } from 'vitest';
import {
  a44Document,
  a44Series,
  ENERGY_FILES,
  intervalName,
  lines,
  readPrices,
} from './files.fixture.ts';

async function pricesOf(file, column?) {
  const { prices } = await readPrices(file, column);
  return Object.fromEntries(
    prices.map(({ start, end, pricePerMwh }) => [
      intervalName(start, end),
      pricePerMwh,
    ]),
  );
}

describe('a plain price file', () => {
  const file = lines(
    'start_utc,be_eur_mwh,pl_pln_mwh',
    '2025-05-01T10:00:00Z,-12.50,300',
    '2025-05-01T11:00:00Z,,310',
  );

  test('gives the chosen column, without its blanks', async () => {
    expect(await pricesOf(file, 'BE_EUR_MWH')).toEqual({
      '2025-05-01T10:00 60': -12.5,
    });
    expect((await readPrices(file, 'pl')).currency).toBe('PLN');
  });

  test('names its columns when none is chosen, or a wrong one', async () => {
    await expect(readPrices(file)).rejects.toThrow(
      /several .*--column.*“be_eur_mwh”, “pl_pln_mwh”/,
    );
    await expect(readPrices(file, 'nl')).rejects.toThrow(
      /no price column “nl”/,
    );
  });

  test('may call its one column anything', async () => {
    expect(
      await readPrices(lines('start_utc,spot', '2025-05-01T10:00Z,80')),
    ).toMatchObject({
      currency: null,
      prices: [{ pricePerMwh: 80 }],
    });
  });

  test.each([
    lines('start_utc,price_eur_kwh', '2025-05-01T10:00Z,0.08'),
    ENERGY_FILES['Plain CSV'],
  ])('is not one in another unit', async other => {
    await expect(readPrices(other)).rejects.toThrow(/not in a known layout/);
  });
});

describe('a download from ENTSO-E', () => {
  test('in the older layout is placed across both clock changes', async () => {
    const file = lines(
      '"MTU (CET/CEST)","Day-ahead Price [EUR/MWh]","Currency","BZN|BE"',
      '"30.03.2025 01:00 - 30.03.2025 02:00","1.00","EUR"',
      '"30.03.2025 02:00 - 30.03.2025 03:00","",""',
      '"26.10.2025 02:00 - 26.10.2025 03:00","2.00","EUR"',
      '"26.10.2025 02:00 - 26.10.2025 03:00","3.00","EUR"',
    );
    expect(await pricesOf(file)).toEqual({
      '2025-03-30T00:00 60': 1,
      '2025-10-26T00:00 60': 2,
      '2025-10-26T01:00 60': 3,
    });
  });

  test('in the newer layout gives only the day-ahead auction', async () => {
    const range = '26/10/2025 02:45:00 (CEST) - 26/10/2025 02:00:00 (CET)';
    const file = lines(
      'MTU (CET/CEST),Sequence,Day-ahead Price (EUR/MWh),Intraday Price (EUR/MWh)',
      `${range},Sequence 2,9.00,`,
      `${range},Sequence 1,7.25,8`,
    );
    expect(await pricesOf(file)).toEqual({ '2025-10-26T00:45 15': 7.25 });
  });
});

test('a download from SMARD is read in either language', async () => {
  const german = lines(
    'Datum von;Datum bis;Belgien [€/MWh] Originalauflösungen;Österreich [€/MWh] Originalauflösungen',
    '30.03.2025 01:00;29.03.2025 02:00;-;1.020,50',
    '30.03.2025 03:00;30.03.2025 04:00;-;-0,01',
  );
  expect(await pricesOf(german, 'österreich')).toEqual({
    '2025-03-30T00:00 60': 1020.5,
    '2025-03-30T01:00 60': -0.01,
  });
  const english = lines(
    'Start date;End date;Belgium [€/MWh] Calculated resolutions',
    'Jun 2, 2025 12:00 PM;Jun 2, 2025 12:15 PM;4.10',
    'Jun 2, 2025 12:15 PM;Jun 2, 2025 12:30 PM;-',
  );
  expect(await pricesOf(english)).toEqual({ '2025-06-02T10:00 15': 4.1 });
});

describe('an A44 document', () => {
  test('repeats omitted points to the end of the period, at either step', async () => {
    const file = a44Document(
      a44Series({
        from: '2025-05-01T23:00Z',
        to: '2025-05-02T01:00Z',
        step: 'PT60M',
        points: { 1: -3.5 },
      }),
      a44Series({ points: { 1: 10, 3: 30 } }),
    );
    expect(Object.entries(await pricesOf(file))).toEqual([
      ['2025-05-01T22:00 15', 10],
      ['2025-05-01T22:15 15', 10],
      ['2025-05-01T22:30 15', 30],
      ['2025-05-01T22:45 15', 30],
      ['2025-05-01T23:00 60', -3.5],
      ['2025-05-02T00:00 60', -3.5],
    ]);
  });

  test('leaves out other auctions, and hours that it also has by the quarter', async () => {
    const tagged = (name, text) =>
      a44Series({ points: { 1: 99 }, extra: `<${name}>${text}</${name}>` });
    const file = a44Document(
      tagged('classificationSequence_AttributeInstanceComponent.position', 2),
      tagged('contract_MarketAgreement.type', 'A07'),
      a44Series({ step: 'PT60M', points: { 1: 99 } }),
      a44Series({}),
    );
    expect(Object.values(await pricesOf(file))).toEqual([50, 50, 50, 50]);
  });

  test.each([
    [
      'a price that is no number',
      a44Series({ points: { 1: 'high' } }),
      /Line 5: price.amount is “high”/,
    ],
    [
      'a position past its period',
      a44Series({ points: { 5: 1 } }),
      /Line 5: position is “5”/,
    ],
    [
      'an unknown step',
      a44Series({ step: 'P1D' }),
      /Line 4: resolution is “P1D”/,
    ],
    [
      'a period of a century',
      a44Series({ to: '2125-05-01T22:00Z' }),
      /more than 20 years/,
    ],
    [
      'two prices for one time',
      a44Series({}) + a44Series({ points: { 1: 51 } }),
      /Line 10: .* line 5/,
    ],
    ['a tag left open', '<TimeSeries>\n<Period', /Line 3: the XML is damaged/],
    ['endless nesting', '<a>'.repeat(100), /too deep/],
    ['no series', '', /no day-ahead prices/],
  ])('with %s is refused', async (_, series, message) => {
    await expect(readPrices(a44Document(series))).rejects.toThrow(message);
  });
});
