import { Readable } from 'node:stream';
import { PostcodesService } from '@noonwatt/server/postcodes/postcodes.service';
import type { Demo } from '../demo.ts';

export const PLACES = [
  { postcode: '1000', name: 'Brussels', lat: 50.85, lon: 4.35 },
  { postcode: '2000', name: 'Antwerp', lat: 51.22, lon: 4.4 },
  { postcode: '4000', name: 'Liège', lat: 50.63, lon: 5.57 },
  { postcode: '9000', name: 'Ghent', lat: 51.05, lon: 3.72 },
];

/** Leaves alone any that the developer has imported. */
export async function seedPostcodes({ server }: Demo): Promise<void> {
  const postcodes = server.get(PostcodesService);
  if ((await postcodes.listCountries()).length > 0) return;

  const regions = Array<string>(6).fill('');
  const rows = PLACES.map(({ postcode, name, lat, lon }) =>
    ['BE', postcode, name, ...regions, lat, lon].join('\t'),
  );
  await postcodes.import(Readable.from(Buffer.from(rows.join('\n'))));
}
