import { z } from 'zod';
import { isTimeZone } from '../time/index.ts';
import { ApiError } from './api-error.ts';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  numberBetween,
  textUpTo,
} from './fields.ts';
import { pairingCodeSchema } from './gateways.ts';
import type { RouteTable } from './route.ts';

export const DEFAULT_CURRENCY = 'EUR';

const siteTypeSchema = z.enum(['home', 'business'], 'Choose home or business');
export type SiteType = z.infer<typeof siteTypeSchema>;

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const optimisationModeSchema = z.enum(['auto', 'manual']);
export type OptimisationMode = z.infer<typeof optimisationModeSchema>;

const BAD_CURRENCY = 'Use a currency code like EUR';
const currencySchema = z
  .string({ error: BAD_CURRENCY })
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, BAD_CURRENCY);

const BAD_ZONE = 'Use a time zone like Europe/Brussels';

/** What an owner says about a site. */
export const siteDetailsSchema = z.object({
  name: textUpTo(40),
  type: siteTypeSchema,
  lat: numberBetween(-90, 90),
  lon: numberBetween(-180, 180),
  /** 0 for a site without solar panels. */
  pvKwp: numberBetween(0, 1000),
  tilt: numberBetween(0, 90),
  /** 180 is south. */
  azimuth: numberBetween(0, 359),
  /** When left out, it follows from the location. */
  timezone: z
    .string({ error: BAD_ZONE })
    .refine(isTimeZone, BAD_ZONE)
    .optional(),
  currency: currencySchema.optional(),
});

export const pairingSchema = siteDetailsSchema.extend({
  pairingCode: pairingCodeSchema,
});

export const siteSchema = siteDetailsSchema.required().extend({
  id: idSchema,
  optimisationMode: optimisationModeSchema,
  createdAt: instantSchema,
  /** The caller's. */
  role: roleSchema,
  /** Panels were entered, or the gateway has reported some yield. */
  hasSolar: z.boolean(),
  /** True from the first message that mentions one. */
  hasBattery: z.boolean(),
  hasCharger: z.boolean(),
  /** Null once the operator has released the site's gateway. */
  gatewaySerial: z.string().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

const knownOrNot = z.number().nullable();

const siteListItemSchema = siteSchema.extend({
  online: z.boolean(),
  lastSeenAt: instantSchema.nullable(),
  /** Above zero is import. Null while the site is offline. */
  gridW: knownOrNot,
  /** Only when the list was asked for with a `month`. */
  totals: z
    .object({
      consumptionWh: knownOrNot,
      solarWh: knownOrNot,
      importWh: knownOrNot,
      exportWh: knownOrNot,
    })
    .optional(),
});
export type SiteListItem = z.infer<typeof siteListItemSchema>;

export const postcodeQuerySchema = z.object({
  country: z
    .string({ error: 'Choose a country' })
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Choose a country'),
  postcode: textUpTo(20),
});

const placeSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const siteErrors = {
  notFound: () =>
    new ApiError(
      404,
      'site_not_found',
      'This site does not exist, or you no longer have access to it.',
    ),
  ownersOnly: () =>
    new ApiError(403, 'owners_only', "Only the site's owner can do this."),
  postcodeUnknown: () =>
    new ApiError(
      404,
      'postcode_unknown',
      'We do not know that postcode. Check it, or enter coordinates.',
    ),
};

export const siteRoutes = {
  listSites: {
    method: 'GET',
    path: 'sites',
    access: 'user',
    summary: "The caller's sites, by name",
    /** `month` is any day of the month whose totals are wanted. */
    query: z.object({ month: localDateSchema.optional() }),
    reply: z.array(siteListItemSchema),
  },
  pairSite: {
    method: 'POST',
    path: 'sites',
    access: 'user',
    summary: 'Claim a gateway and create its site',
    body: pairingSchema,
    reply: siteSchema,
  },
  getSite: {
    method: 'GET',
    path: 'sites/:siteId',
    access: 'member',
    summary: 'One site',
    reply: siteSchema,
  },
  updateSite: {
    method: 'PATCH',
    path: 'sites/:siteId',
    access: 'owner',
    summary: "Change a site's details or currency",
    body: siteDetailsSchema.partial(),
    reply: siteSchema,
  },
  deleteSite: {
    method: 'DELETE',
    path: 'sites/:siteId',
    access: 'owner',
    summary: 'Delete a site with all its data, and free its gateway',
  },
  listPostcodeCountries: {
    method: 'GET',
    path: 'postcodes/countries',
    access: 'user',
    summary: 'The countries whose postcodes the operator has loaded',
    reply: z.array(z.object({ code: z.string(), name: z.string() })),
  },
  findPostcode: {
    method: 'GET',
    path: 'postcodes',
    access: 'user',
    summary: 'Where a postcode lies',
    query: postcodeQuerySchema,
    reply: placeSchema,
  },
} as const satisfies RouteTable;
