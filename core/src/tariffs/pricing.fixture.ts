import type { TariffBand, TariffTerms } from '../contract/index.ts';
import {
  byName,
  columnOf,
  consumptionOf,
  METERED_FLOWS,
  type MeteredEnergy,
  type QuarterSeriesWithLoads,
} from '../energy/index.ts';
import {
  type Interval,
  QUARTER_HOUR,
  toIso,
  wallClockReader,
} from '../time/index.ts';
import type { Pricing } from './pricing.ts';

export const ZONE = 'Europe/Brussels';
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export interface Moment {
  date: string;
  time: string;
  index: number;
}

export interface Quarter extends Partial<MeteredEnergy> {
  measuredSeconds?: number;
  stepSeconds?: number;
  chargerWh?: number;
  devices?: Record<string, number>;
}

/** Describes each quarter-hour. Null is a gap; a flow that is left out is zero. */
export type Usage = (moment: Moment) => Quarter | null;

function momentsOf({ start, end }: Interval): Moment[] {
  const wallClockAt = wallClockReader(ZONE);
  return Array.from({ length: (end - start) / QUARTER_HOUR }, (_, index) => {
    const shown = toIso(wallClockAt(start + index * QUARTER_HOUR));
    return { date: shown.slice(0, 10), time: shown.slice(11, 16), index };
  });
}

export function recordOf(
  interval: Interval,
  usage: Usage,
): QuarterSeriesWithLoads {
  const quarters = momentsOf(interval).map(usage);
  const column = (pick: (quarter: Quarter) => number | undefined) =>
    columnOf(
      quarters.length,
      at => (quarters[at] && pick(quarters[at])) ?? NaN,
    );
  const devices = new Set(
    quarters.flatMap(quarter => Object.keys(quarter?.devices ?? {})),
  );
  return {
    start: interval.start,
    length: quarters.length,
    ...byName(METERED_FLOWS, flow => column(quarter => quarter[flow] ?? 0)),
    consumptionWh: column(quarter =>
      consumptionOf(byName(METERED_FLOWS, flow => quarter[flow] ?? 0)),
    ),
    measuredSeconds: column(quarter => quarter.measuredSeconds ?? 900).map(
      seconds => seconds || 0,
    ),
    stepSeconds: column(quarter => quarter.stepSeconds ?? 900),
    chargerWh: column(quarter => quarter.chargerWh),
    deviceWh: new Map(
      [...devices].map(id => [id, column(quarter => quarter.devices?.[id])]),
    ),
  };
}

export function fixed(
  importPrice: number,
  exportPrice = 0,
  terms = {},
): TariffTerms {
  return { kind: 'fixed', validFrom: null, importPrice, exportPrice, ...terms };
}

export function band(
  startTime: string,
  endTime: string,
  importPrice: number,
  days = EVERY_DAY,
): TariffBand {
  return { days, startTime, endTime, importPrice };
}

export function timeOfUse(
  importPrice: number,
  bands: TariffBand[],
  terms = {},
): TariffTerms {
  return {
    kind: 'time_of_use',
    validFrom: null,
    importPrice,
    exportPrice: 0,
    bands,
    ...terms,
  };
}

export function dynamic(terms = {}): TariffTerms {
  return {
    kind: 'dynamic',
    validFrom: null,
    zone: 'BE',
    importFactor: 1,
    importSurcharge: 0,
    exportFactor: 1,
    exportSurcharge: 0,
    ...terms,
  };
}

export function pricingOf(...tariffs: TariffTerms[]): Pricing {
  return { timezone: ZONE, tariffs, markets: new Map() };
}

export function marketPricing(
  interval: Interval,
  pricePerMwh: (moment: Moment) => number,
  tariff = dynamic(),
): Pricing {
  const market = {
    start: interval.start,
    pricePerMwh: Float64Array.from(momentsOf(interval), pricePerMwh),
  };
  return { ...pricingOf(tariff), markets: new Map([['BE', market]]) };
}
