import {
  COMPARED_FLOWS,
  type Comparison,
  type Measure,
  MEASURES,
  type OverlaySeries,
} from '../../contract/index.ts';
import { lastDayOf } from '../../time/index.ts';
import { type Both, differenceOf, forBoth, percentChange } from '../sides.ts';
import { BILL_STEPS, type BillStepName } from './bill-steps.ts';
import { roundTo } from './rounding.ts';

export const MEASURE_NAMES: Record<Measure, string> = {
  consumption: 'Consumption',
  solar: 'Solar',
  import: 'Import',
  export: 'Export',
  batteryCharge: 'Battery in',
  batteryDischarge: 'Battery out',
  cost: 'Net cost',
};

const STEP_NAMES: Record<BillStepName, string> = {
  amount: 'Amount bought',
  prices: 'Prices',
  timing: 'Timing',
  exportRevenue: 'Export revenue',
  standingCharges: 'Standing charges',
};

const HEADINGS = [
  'section',
  'item',
  'unit',
  'period_time',
  'base_time',
  'period_compared',
  'base_compared',
  'difference',
  'percent',
  'period_measured',
  'base_measured',
];

const DECIMALS = 4;
const NOTHING = { period: null, base: null };

type Cell = string | number | null;
type Figures = Both<number | null>;

interface Line {
  section: string;
  item: string;
  unit: string;
  times?: Both<string | null>;
  compared?: Figures;
  measured?: Figures;
  difference?: number | null;
}

/** A comparison as one table, headings first, for a spreadsheet. */
export function comparisonTable(comparison: Comparison): Cell[][] {
  const whole = forBoth(
    side => `${comparison[side].from}/${lastDayOf(comparison[side])}`,
  );
  const lines = [
    ...totalLines(comparison),
    ...causeLines(comparison),
    ...timingLines(comparison),
    ...overlayLines(comparison),
  ];
  return [HEADINGS, ...lines.map(line => cellsOf({ times: whole, ...line }))];
}

function cellsOf(line: Line): Cell[] {
  const { times = NOTHING, compared = NOTHING, measured = NOTHING } = line;
  const { period, base } = compared;
  const hasPercent = period !== null && base !== null && line.unit !== '%';
  const figures = [
    period,
    base,
    line.difference ?? differenceOf(compared),
    hasPercent ? percentChange({ period, base }) : null,
    measured.period,
    measured.base,
  ];
  return [
    line.section,
    line.item,
    line.unit,
    times.period,
    times.base,
    ...figures.map(figure => figure && roundTo(figure, DECIMALS)),
  ];
}

function totalLines(comparison: Comparison): Line[] {
  const { change, currency } = comparison;
  return [
    ...COMPARED_FLOWS.map(flow => ({
      item: MEASURE_NAMES[flow],
      unit: 'Wh',
      compared: change[flow],
      measured: forBoth(side => comparison[side][`${flow}Wh`]),
    })),
    {
      item: MEASURE_NAMES.cost,
      unit: currency,
      compared: change.cost,
      measured: forBoth(side => comparison[side].cost),
    },
    { item: 'Self-consumption', unit: '%', compared: change.selfConsumption },
  ].map(line => ({ section: 'Totals', ...line }));
}

function causeLines({ parts, sources, bill, currency }: Comparison): Line[] {
  return [
    ...parts.map(part => ({
      section: 'Where it went',
      item: part.name,
      unit: 'Wh',
      compared: part,
    })),
    ...Object.entries(sources).map(([source, compared]) => ({
      section: 'Where it came from',
      item: `From ${source}`,
      unit: 'Wh',
      compared,
    })),
    ...(bill ? BILL_STEPS : []).map(step => ({
      section: 'Why the bill moved',
      item: STEP_NAMES[step],
      unit: currency,
      difference: bill?.steps[step],
    })),
  ];
}

function timingLines({ timing }: Comparison): Line[] {
  return [
    { item: 'Always-on load', compared: timing.alwaysOnW },
    {
      item: 'Highest quarter-hour',
      compared: forBoth(side => timing.peak[side]?.powerW ?? null),
    },
    ...timing.averageDayW.period.map((_, hour) => ({
      item: `Average day, hour ${hour}`,
      compared: forBoth(side => timing.averageDayW[side][hour] ?? null),
    })),
  ].map(line => ({ section: 'When', unit: 'W', ...line }));
}

function overlayLines({ overlay, parts, currency }: Comparison): Line[] {
  const { step, positions, series } = overlay;
  const hasTime = step === 'hour' || step === 'quarter';
  const linesOf = (item: string, unit: string, values: OverlaySeries): Line[] =>
    positions.map((position, index) => ({
      section: `By ${step}`,
      item,
      unit,
      times: forBoth(side => {
        const date = position[side];
        return date && hasTime ? `${date} ${position.time}` : date;
      }),
      compared: forBoth(side => values.counted[side][index] ?? null),
      measured: forBoth(side => values.measured[side][index] ?? null),
    }));
  return [
    ...MEASURES.flatMap(measure => {
      const unit = measure === 'cost' ? currency : 'Wh';
      return linesOf(MEASURE_NAMES[measure], unit, series[measure]);
    }),
    ...parts.flatMap(part => linesOf(part.name, 'Wh', part.overlay)),
  ].filter(({ measured }) => (measured?.period ?? measured?.base) != null);
}
