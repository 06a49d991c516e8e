import { open } from 'node:fs/promises';
import { countOf } from '@noonwatt/core/format';
import { Command } from 'commander';
import { PostcodesModule } from '../postcodes/postcodes.module.ts';
import { PostcodesService } from '../postcodes/postcodes.service.ts';
import { withServices } from './with-services.ts';

async function importPostcodes(path: string): Promise<void> {
  const file = await open(path);
  const { count, countries } = await withServices(
    { imports: [PostcodesModule] },
    services => services.get(PostcodesService).import(file.createReadStream()),
  );
  console.log(
    `Imported ${countOf(count, 'postcode')} for ${countries.join(', ')}.`,
  );
}

export function postcodesCommand(): Command {
  const postcodes = new Command('postcodes').description(
    'the postcodes by which users can place a site',
  );
  postcodes
    .command('import <file>')
    .description("replace a country's postcodes from a GeoNames file")
    .action(importPostcodes);
  return postcodes;
}
