import type { Readable } from 'node:stream';
import {
  type Place,
  postcodeQuerySchema,
  siteDetailsSchema,
  textUpTo,
} from '@noonwatt/core/contract';
import { sum } from 'd3-array';
import { FileError, readRows } from '../tables/index.ts';
import { normalisePostcode, type PostcodeEntity } from './postcode.entity.ts';

const LAT_COLUMN = 9;
const LON_COLUMN = 10;
const MAX_PLACES_NAMED = 3;

const rowSchema = postcodeQuerySchema.extend({
  name: textUpTo(200),
  lat: siteDetailsSchema.shape.lat,
  lon: siteDetailsSchema.shape.lon,
});

const FIELD_NAMES: Record<string, string> = {
  country: 'country code',
  postcode: 'postcode',
  name: 'place name',
  lat: 'latitude',
  lon: 'longitude',
};

function readRow(cells: string[], line: number): PostcodeEntity {
  const [country, postcode, name] = cells;
  const { data, error } = rowSchema.safeParse({
    country,
    postcode,
    name: name || postcode,
    lat: Number(cells[LAT_COLUMN] || NaN),
    lon: Number(cells[LON_COLUMN] || NaN),
  });
  if (data) return { ...data, postcode: normalisePostcode(data.postcode) };
  const field = FIELD_NAMES[String(error.issues[0]?.path[0])];
  throw new FileError(
    `The ${field} is missing or wrong. Use GeoNames' tab-separated postal code file, unzipped.`,
    line,
  );
}

/** A postcode that covers several places lies at their centre. */
function centreOf(places: Place[]): Place {
  const names = [...new Set(places.map(({ name }) => name))];
  const meanOf = (axis: 'lat' | 'lon'): number =>
    Number((sum(places, place => place[axis]) / places.length).toFixed(4));
  return {
    name: names.slice(0, MAX_PLACES_NAMED).join(', '),
    lat: meanOf('lat'),
    lon: meanOf('lon'),
  };
}

/** Reads GeoNames' postal code format, which has one row a place. */
export async function readGeoNames(file: Readable): Promise<PostcodeEntity[]> {
  const byPostcode = new Map<string, [PostcodeEntity, ...PostcodeEntity[]]>();
  await readRows(file, '\t', ({ cells, line }) => {
    // GeoNames lists some places that it has not located.
    if (cells[LAT_COLUMN] === '' && cells[LON_COLUMN] === '') return;
    const row = readRow(cells, line);
    const key = row.country + row.postcode;
    const places = byPostcode.get(key);
    if (places) places.push(row);
    else byPostcode.set(key, [row]);
  });
  if (byPostcode.size === 0)
    throw new FileError('The file holds no postcodes.');
  return [...byPostcode.values()].map(rows => ({
    ...rows[0],
    ...centreOf(rows),
  }));
}
