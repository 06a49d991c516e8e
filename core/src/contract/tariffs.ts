import { z } from 'zod';
import { firstOverlappingBand } from '../tariffs/bands.ts';
import { ApiError } from './api-error.ts';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  numberBetween,
  rangeEdgeSchema,
  weekdaysSchema,
} from './fields.ts';
import type { RouteTable } from './route.ts';

export const MAX_TARIFFS_PER_SITE = 500;
export const MAX_TARIFF_BANDS = 24;
export const MAX_PRICE_POINT_DAYS = 366;

/** Wide enough for currencies with small units, such as the forint. */
const pricePerKwhSchema = numberBetween(-1000, 1000);
/** A factor also converts the market's currency to the site's. */
const factorSchema = numberBetween(0, 1000);

export const priceZoneSchema = z
  .string({ error: 'Choose a price zone' })
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9_-]{0,31}$/, 'Use a zone code like BE or DE-LU');

const bandEdgeSchema = localTimeSchema.regex(
  /:(00|15|30|45)$/,
  'Use a time on the quarter-hour',
);

const tariffBandSchema = z.object({
  /** The days on which it starts; it may run on past midnight. */
  days: weekdaysSchema.min(1, 'Choose at least one day'),
  startTime: bandEdgeSchema,
  /** The same as `startTime` means a full 24 hours. */
  endTime: bandEdgeSchema,
  importPrice: pricePerKwhSchema,
  /** Without one, the tariff's own export price applies. */
  exportPrice: pricePerKwhSchema.nullish(),
});
export type TariffBand = z.infer<typeof tariffBandSchema>;

const bandsSchema = z
  .array(tariffBandSchema)
  .min(1, 'Add at least one band')
  .max(MAX_TARIFF_BANDS, `Use at most ${MAX_TARIFF_BANDS} bands`)
  .superRefine((bands, context) => {
    const index = firstOverlappingBand(bands);
    if (index === null) return;
    context.addIssue({
      code: 'custom',
      path: [index, 'startTime'],
      message: 'These hours overlap earlier ones',
    });
  });

const sharedTerms = {
  /** Without a date, the tariff covers all history before the next one. */
  validFrom: localDateSchema.nullable().default(null),
  /** A day. */
  standingCharge: numberBetween(0, 100_000).nullish(),
};

const fixedTermsSchema = z.object({
  kind: z.literal('fixed'),
  ...sharedTerms,
  importPrice: pricePerKwhSchema,
  exportPrice: pricePerKwhSchema,
});

/** Its own prices apply outside the bands. */
const timeOfUseTermsSchema = fixedTermsSchema.extend({
  kind: z.literal('time_of_use'),
  bands: bandsSchema,
});

const dynamicTermsSchema = z.object({
  kind: z.literal('dynamic'),
  ...sharedTerms,
  zone: priceZoneSchema,
  importFactor: factorSchema,
  importSurcharge: pricePerKwhSchema,
  exportFactor: factorSchema,
  exportSurcharge: pricePerKwhSchema,
});

export const tariffTermsSchema = z.discriminatedUnion(
  'kind',
  [fixedTermsSchema, timeOfUseTermsSchema, dynamicTermsSchema],
  'Use fixed, time_of_use or dynamic',
);
export type TariffTerms = z.infer<typeof tariffTermsSchema>;
export type TariffKind = TariffTerms['kind'];

const identity = { id: idSchema, siteId: idSchema };
const tariffSchema = z.discriminatedUnion('kind', [
  fixedTermsSchema.extend(identity),
  timeOfUseTermsSchema.extend(identity),
  dynamicTermsSchema.extend(identity),
]);
export type Tariff = z.infer<typeof tariffSchema>;

const zoneTodaySchema = z.object({
  zone: z.string(),
  /** The market's, where its files name one. */
  currency: z.string().nullable(),
  /** The start of the site's present day. */
  start: instantSchema,
  /** One market price a quarter-hour of that day. */
  pricePerMwh: z.array(z.number().nullable()),
});
export type ZoneToday = z.infer<typeof zoneTodaySchema>;

const pricePointSchema = z.object({
  siteId: idSchema,
  hourStart: instantSchema,
  /** The hour's mean. Costs use the prices of its quarters. */
  importPrice: z.number(),
  exportPrice: z.number(),
  currency: z.string(),
  quarters: z.array(
    z.object({
      start: instantSchema,
      importPrice: z.number(),
      exportPrice: z.number(),
      isCheap: z.boolean(),
    }),
  ),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

const currentPriceSchema = z.object({
  serverTime: instantSchema,
  /** Null while no tariff applies. */
  tariffKind: z.enum(['fixed', 'time_of_use', 'dynamic']).nullable(),
  importPrice: z.number().nullable(),
  exportPrice: z.number().nullable(),
  /** The one that is running, or else the next, with its mean price. */
  cheapWindow: z
    .object({
      start: instantSchema,
      end: instantSchema,
      importPrice: z.number(),
    })
    .nullable(),
});
export type CurrentPrice = z.infer<typeof currentPriceSchema>;

export const tariffRoutes = {
  listTariffs: {
    method: 'GET',
    path: 'sites/:siteId/tariffs',
    access: 'member',
    summary: "The site's tariffs, oldest first",
    reply: z.array(tariffSchema),
  },
  addTariff: {
    method: 'POST',
    path: 'sites/:siteId/tariffs',
    access: 'owner',
    summary: 'Add a tariff, which applies until the next one starts',
    body: tariffTermsSchema,
    reply: tariffSchema,
  },
  replaceTariff: {
    method: 'PUT',
    path: 'sites/:siteId/tariffs/:tariffId',
    access: 'owner',
    summary: 'Correct a tariff, which reprices its past',
    body: tariffTermsSchema,
    reply: tariffSchema,
  },
  deleteTariff: {
    method: 'DELETE',
    path: 'sites/:siteId/tariffs/:tariffId',
    access: 'owner',
    summary: 'Delete a tariff',
  },
  listPriceZones: {
    method: 'GET',
    path: 'sites/:siteId/price-zones',
    access: 'member',
    summary: "The zones that have day-ahead prices, with today's",
    reply: z.array(zoneTodaySchema),
  },
  listPricePoints: {
    method: 'GET',
    path: 'sites/:siteId/prices',
    access: 'member',
    summary: "The site's all-in prices a kWh, for the hours that have one",
    query: z.object({ from: rangeEdgeSchema, to: rangeEdgeSchema }),
    reply: z.array(pricePointSchema),
  },
  getCurrentPrice: {
    method: 'GET',
    path: 'sites/:siteId/prices/current',
    access: 'member',
    summary: 'The price now, and the next cheap window',
    reply: currentPriceSchema,
  },
} as const satisfies RouteTable;

export const tariffErrors = {
  notFound: (): ApiError =>
    new ApiError(404, 'tariff_not_found', 'This tariff no longer exists.'),
  startTaken: (): ApiError =>
    new ApiError(
      409,
      'tariff_start_taken',
      'Another tariff has the same start. Choose another day, or edit that one.',
    ),
  tooMany: (): ApiError =>
    new ApiError(
      409,
      'too_many_tariffs',
      `A site can have at most ${MAX_TARIFFS_PER_SITE} tariffs.`,
    ),
  badPriceRange: (): ApiError =>
    new ApiError(
      400,
      'bad_price_range',
      `Ask for a range that ends after it starts, of at most ${MAX_PRICE_POINT_DAYS} days.`,
    ),
};
