import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { csvReply, type CsvRows } from '../../src/http/csv-reply.ts';

const textOf = async (rows: CsvRows) =>
  String(await buffer(csvReply('a.csv', rows).getStream()));

it('keeps text as text and numbers as numbers in a spreadsheet', async () => {
  expect(
    await textOf([
      ['=SUM(A1)', 'a;=1', 'two\nlines', 'Café, "old"', -1.5, null, false],
    ]),
  ).toBe(`\ufeff'=SUM(A1),"a;=1","two\nlines","Café, ""old""",-1.5,,false\r\n`);
});

it('writes a long file whole, with one byte-order mark', async () => {
  const numbers = Array.from({ length: 1234 }, (_, n) => n);
  expect(await textOf(numbers.map(n => [n]))).toBe(
    `\ufeff${numbers.join('\r\n')}\r\n`,
  );
});

it('keeps a file name from breaking out of its header', () => {
  expect(csvReply('Ann\'s "home"\r\n.csv', []).getHeaders().disposition).toBe(
    'attachment; filename="Ann-s-home-.csv"',
  );
});
