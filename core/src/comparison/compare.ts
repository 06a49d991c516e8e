import {
  COMPARED_FLOWS,
  type ComparedFlow,
  type Comparison,
  MEASURES,
} from '../contract/index.ts';
import {
  byName,
  FLOWS,
  knownOrNull,
  type QuarterSeriesWithLoads,
  selfConsumptionPercent,
  SOURCE_PARTS,
  sourceColumns,
  type SourcePart,
} from '../energy/index.ts';
import type { Pricing } from '../tariffs/index.ts';
import { type Instant, startOfDay, type TimeZone } from '../time/index.ts';
import { billOf } from './breakdown/bill.ts';
import {
  byPosition,
  gridOf,
  positionsOf,
  toOverlaySeries,
} from './breakdown/overlay.ts';
import { partsOf } from './breakdown/parts.ts';
import { timingOf } from './breakdown/timing.ts';
import { basisOf } from './pairing/basis.ts';
import { tally } from './pairing/column-loops.ts';
import {
  changeOf,
  energyChangeOf,
  type Figure,
  fairFigureOf,
  type Pairing,
  pairingOf,
} from './pairing/fairness.ts';
import type { ComparedPeriods } from './periods.ts';
import { type Both, differenceOf, forBoth } from './sides.ts';

/** What the answer speaks of. A meter's or inverter's file lacks the first. */
const LEADS = ['consumption', 'import', 'solar', 'export'] as const;

interface ComparisonInput {
  site: { timezone: TimeZone; currency: string };
  periods: ComparedPeriods;
  /** Each over exactly its period's days. */
  records: Both<QuarterSeriesWithLoads>;
  pricing: Both<Pricing>;
  /** By id. A device that is not among them counts as everything else. */
  deviceNames: Map<string, string>;
  now: Instant;
}

/** Pairs two periods' records up, and breaks their difference down. */
export function compare(input: ComparisonInput): Comparison {
  const { site, periods, records, pricing, now } = input;
  const hasEnded = forBoth(
    side => startOfDay(periods[side].to, site.timezone) <= now,
  );
  const pairing = pairingOf(periods, {
    records,
    haveEnded: hasEnded.period && hasEnded.base,
    zone: site.timezone,
  });
  const flows = byName(COMPARED_FLOWS, flow => {
    const columns = forBoth(side => records[side][`${flow}Wh`]);
    return fairFigureOf(pairing, columns);
  });
  const leadFlow = leadOf(flows);
  const lead = flows[leadFlow];
  const sources = sourcesOf(pairing);
  const { cost, bill } = billOf(pairing, pricing);
  const costChange = changeOf(pairing, cost);
  const measures = { ...flows, cost };
  const grid = gridOf(pairing, periods.step);

  return {
    ...forBoth(side => ({
      ...periods[side],
      hasEnded: hasEnded[side],
      ...byName(FLOWS, flow => knownOrNull(tally(records[side][flow]).sum)),
      cost: knownOrNull(tally(cost.measured[side]).sum),
    })),
    currency: site.currency,
    hasTariff: pricing.period.tariffs.length > 0,
    basis: basisOf(pairing, leadFlow, lead),
    change: {
      ...byName(COMPARED_FLOWS, flow => energyChangeOf(pairing, flows[flow])),
      cost: { amount: differenceOf(costChange), ...costChange },
      selfConsumption: selfConsumptionChange(sources),
    },
    overlay: {
      step: periods.step,
      positions: positionsOf(pairing, grid, lead, now),
      series: byName(MEASURES, name =>
        toOverlaySeries(byPosition(grid, measures[name])),
      ),
    },
    ...partsOf(pairing, grid, flows.consumption, input.deviceNames),
    sources: {
      solar: energyChangeOf(pairing, sources.fromSolarWh),
      battery: energyChangeOf(pairing, sources.fromBatteryWh),
      grid: energyChangeOf(pairing, sources.fromGridWh),
    },
    timing: timingOf(pairing, flows, lead),
    bill,
  };
}

/** The first that is known for at least half as long as the best-known one. */
function leadOf(flows: Record<ComparedFlow, Figure>): ComparedFlow {
  const most = Math.max(...LEADS.map(flow => flows[flow].countedPairs));
  return LEADS.find(flow => flows[flow].countedPairs >= most / 2) ?? LEADS[0];
}

function sourcesOf(pairing: Pairing): Record<SourcePart, Figure> {
  const split = forBoth(side => sourceColumns(pairing.records[side]));
  return byName(SOURCE_PARTS, part => {
    const columns = forBoth(side => split[side][part]);
    return fairFigureOf(pairing, columns);
  });
}

function selfConsumptionChange(
  sources: Record<SourcePart, Figure>,
): Comparison['change']['selfConsumption'] {
  const percent = forBoth(side =>
    knownOrNull(
      selfConsumptionPercent({
        solarKeptWh: tally(sources.solarKeptWh.counted[side]).sum,
        solarExportWh: tally(sources.solarExportWh.counted[side]).sum,
      }),
    ),
  );
  return { ...percent, points: differenceOf(percent) };
}
