import { z } from 'zod';
import { idSchema } from './fields.ts';
import type { RouteTable } from './route.ts';

/** Null where nothing was measured or nothing had a price. */
const figureSchema = z.number().nullable();

const monthSchema = z
  .string()
  .regex(/^(19[7-9]\d|2[01]\d\d)-(0[1-9]|1[0-2])$/, 'Use a month like 2026-03');

const USE_A_YEAR = 'Use a year from 1970 to 2199';
const yearSchema = z.coerce
  .number<number>(USE_A_YEAR)
  .int(USE_A_YEAR)
  .min(1970, USE_A_YEAR)
  .max(2199, USE_A_YEAR);

const savingsFiguresSchema = z.object({
  consumptionWh: figureSchema,
  solarWh: figureSchema,
  importWh: figureSchema,
  exportWh: figureSchema,
  selfConsumptionPercent: figureSchema,
  /** What the consumption would have cost had all of it been imported. */
  baselineCost: figureSchema,
  importCost: figureSchema,
  exportRevenue: figureSchema,
  savings: figureSchema,
  /** No part of `savings`: they are due with or without solar. */
  standingCharges: z.number(),
  /** Against charging the car at once. No part of `savings` either. */
  chargingSavings: figureSchema,
  /** Import and export that had no price. */
  unpricedWh: z.number(),
  unpricedConsumptionWh: z.number(),
});
export type SavingsFigures = z.infer<typeof savingsFiguresSchema>;

const yearSavingsSchema = z.object({
  year: z.int(),
  /** The year in which the site's history begins. */
  firstYear: z.int().nullable(),
  currency: z.string(),
  hasTariff: z.boolean(),
  months: z.array(savingsFiguresSchema.extend({ month: monthSchema })),
  total: savingsFiguresSchema,
});
export type YearSavings = z.infer<typeof yearSavingsSchema>;

const monthEnergySchema = savingsFiguresSchema.pick({
  consumptionWh: true,
  solarWh: true,
  importWh: true,
  exportWh: true,
});
export type MonthEnergy = z.infer<typeof monthEnergySchema>;

const monthTotalsSchema = z.object({
  month: monthSchema,
  sites: z.array(monthEnergySchema.extend({ siteId: idSchema })),
  total: monthEnergySchema,
});
export type MonthTotals = z.infer<typeof monthTotalsSchema>;

export const savingsRoutes = {
  getSavings: {
    method: 'GET',
    path: 'sites/:siteId/savings',
    access: 'member',
    summary: 'Costs and savings for each month of a year, and their total',
    query: z.object({ year: yearSchema }),
    reply: yearSavingsSchema,
  },
  getMonthTotals: {
    method: 'GET',
    path: 'month-totals',
    access: 'user',
    summary: "A month's energy at each of the user's sites, and its sum",
    query: z.object({ month: monthSchema }),
    reply: monthTotalsSchema,
  },
} as const satisfies RouteTable;
