import { z } from 'zod';
import type { RouteTable } from './route.ts';

/** Null where nothing was measured or nothing had a price. */
const figureSchema = z.number().nullable();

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
  currency: z.string(),
  hasTariff: z.boolean(),
  /** All twelve, each named like `2026-03`. */
  months: z.array(savingsFiguresSchema.extend({ month: z.string() })),
  total: savingsFiguresSchema,
});
export type YearSavings = z.infer<typeof yearSavingsSchema>;

export const savingsRoutes = {
  getSavings: {
    method: 'GET',
    path: 'sites/:siteId/savings',
    access: 'member',
    summary: 'Costs and savings for each month of a year, and their total',
    query: z.object({ year: yearSchema }),
    reply: yearSavingsSchema,
  },
} as const satisfies RouteTable;
