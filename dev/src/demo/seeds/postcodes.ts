import { Readable } from 'node:stream';
import { PostcodesService } from '@noonwatt/server/postcodes/postcodes.service';
import { PLACES } from '../sample-data.ts';
import type { Demo } from '../demo.ts';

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
