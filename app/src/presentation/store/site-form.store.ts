import {
  pairingSchema,
  postcodeQuerySchema,
  type Site,
  siteDetailsSchema,
} from '@noonwatt/core/contract';
import { z } from 'zod';
import { api } from './api';
import { RemoteStore } from './remote/remote-store';
import { updateSite } from './sites.store';

export const postcodeCountriesStore = new RemoteStore('listPostcodeCountries');

const detailsSchema = siteDetailsSchema.omit({ currency: true });

/** A site's details, in which a postcode may stand for the coordinates. */
export const siteFormSchema = z.discriminatedUnion('locateBy', [
  detailsSchema.extend({ locateBy: z.literal('coordinates') }),
  detailsSchema
    .omit({ lat: true, lon: true })
    .extend({ locateBy: z.literal('postcode'), ...postcodeQuerySchema.shape }),
]);
type SiteForm = z.infer<typeof siteFormSchema>;

export const pairingFormSchema = siteFormSchema.and(
  pairingSchema.pick({ pairingCode: true }),
);
export type PairingForm = z.infer<typeof pairingFormSchema>;

async function detailsOf(
  form: SiteForm,
): Promise<z.infer<typeof detailsSchema>> {
  const { lat, lon } =
    form.locateBy === 'postcode'
      ? await api.findPostcode({ query: postcodeQuerySchema.parse(form) })
      : form;
  return detailsSchema.parse({ ...form, lat, lon });
}

export async function pairSite(form: PairingForm): Promise<Site> {
  const body = { ...(await detailsOf(form)), pairingCode: form.pairingCode };
  return api.pairSite({ body });
}

export async function saveSiteDetails(
  site: Site,
  form: SiteForm,
): Promise<void> {
  const { timezone, ...details } = await detailsOf(form);
  // A zone that is left out follows from the location.
  const body = timezone === site.timezone ? details : { ...details, timezone };
  await updateSite({ siteId: site.id, body });
}
