import type { TariffTerms } from '@noonwatt/core/contract';
import { MARKET } from '../simulator/market.ts';

export const FIXED_TARIFF = {
  kind: 'fixed',
  validFrom: null,
  importPrice: 0.3125,
  exportPrice: 0.045,
  standingCharge: 0.38,
} satisfies TariffTerms;

export const NIGHT_TARIFF = {
  ...FIXED_TARIFF,
  kind: 'time_of_use',
  bands: [
    {
      days: [0, 1, 2, 3, 4, 5, 6],
      startTime: '22:00',
      endTime: '07:00',
      importPrice: 0.219,
    },
  ],
} satisfies TariffTerms;

export const DYNAMIC_TARIFF = {
  kind: 'dynamic',
  validFrom: null,
  zone: MARKET.zone,
  importFactor: 1.06,
  importSurcharge: 0.14,
  exportFactor: 1,
  exportSurcharge: -0.01,
  standingCharge: 0.42,
} satisfies TariffTerms;
