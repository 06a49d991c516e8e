import { Readable } from 'node:stream';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { PostcodesService } from '../../src/postcodes/postcodes.service.ts';

const row = (
  country: string,
  postcode: string,
  name: string,
  lat: unknown,
  lon: unknown,
) => [country, postcode, name, '', '', '', '', '', '', lat, lon, ''].join('\t');
const load = (...rows: string[]) =>
  server
    .get(PostcodesService)
    .import(Readable.from([Buffer.from(rows.join('\r\n'))]));
const find = (country: string, postcode: string) =>
  user.api.findPostcode({ query: { country, postcode } });

let server: TestServer;
let user: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signUp();
  await load(
    row('BE', '4000', 'Liège', 50.6, 5.5),
    '',
    row('BE', '4000', 'Glain', 50.8, 5.7),
    row('BE', '4001', 'Nowhere', '', ''),
    row('GB', 'E1', 'Whitechapel', 51.52, -0.06),
    row('GB', 'E16', 'Canning Town', 51.51, 0.03),
    row('NL', '1012', 'Amsterdam', 52.37, 4.9),
    row('LU', 'L-1111', 'Luxembourg', 49.61, 6.13),
  );
});
afterAll(() => server.stop());

it('lists the countries that were loaded', async () => {
  expect(await user.api.listPostcodeCountries()).toEqual([
    { code: 'BE', name: 'Belgium' },
    { code: 'LU', name: 'Luxembourg' },
    { code: 'NL', name: 'Netherlands' },
    { code: 'GB', name: 'United Kingdom' },
  ]);
});

it('places a postcode at the centre of its places', async () => {
  expect(await find('be', ' 4000 ')).toEqual({
    name: 'Liège, Glain',
    lat: 50.7,
    lon: 5.6,
  });
  await expect(find('BE', '4001')).rejects.toMatchObject({
    code: 'postcode_unknown',
  });
});

it.each([
  ['GB', 'e1 6an', 'Whitechapel'],
  ['GB', 'e16an', 'Whitechapel'],
  ['GB', 'E161AB', 'Canning Town'],
  ['NL', '1012AB', 'Amsterdam'],
  ['BE', 'B-4000', 'Liège, Glain'],
  ['LU', 'L-1111', 'Luxembourg'],
])('finds %s %s as people type it', async (country, typed, name) => {
  expect((await find(country, typed)).name).toBe(name);
});

it('names the line of a bad row, and changes nothing', async () => {
  await expect(
    load(
      row('BE', '1000', 'Brussels', 50.8, 4.3),
      row('BE', '2000', 'Antwerp', 'north', 4.4),
    ),
  ).rejects.toThrow('Line 2: The latitude');
  await expect(load('')).rejects.toThrow('no postcodes');
  expect((await find('BE', '4000')).lat).toBe(50.7);
});

it('replaces only the countries in a new file', async () => {
  await load(row('BE', '9000', 'Gent', 51.05, 3.72));
  await expect(find('BE', '4000')).rejects.toMatchObject({ status: 404 });
  expect((await find('GB', 'E16')).name).toBe('Canning Town');
});
