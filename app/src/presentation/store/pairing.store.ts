import { pairingSchema, postcodeQuerySchema } from '@noonwatt/core/contract';
import { z } from 'zod';
import { api } from './api';
import { RemoteStore } from './remote/remote-store';
import { openNewSite } from './sites.store';

export const postcodeCountriesStore = new RemoteStore('listPostcodeCountries');

export const pairingFormSchema = z.discriminatedUnion('locateBy', [
  pairingSchema.extend({ locateBy: z.literal('coordinates') }),
  pairingSchema
    .omit({ lat: true, lon: true })
    .extend({ locateBy: z.literal('postcode'), ...postcodeQuerySchema.shape }),
]);
export type PairingForm = z.infer<typeof pairingFormSchema>;

export async function pairSite(form: PairingForm): Promise<void> {
  const { lat, lon } =
    form.locateBy === 'postcode'
      ? await api.findPostcode({ query: postcodeQuerySchema.parse(form) })
      : form;
  openNewSite(
    await api.pairSite({ body: pairingSchema.parse({ ...form, lat, lon }) }),
  );
}
