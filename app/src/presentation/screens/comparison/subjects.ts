import {
  CAR,
  EVERYTHING_ELSE,
  MEASURE_NAMES,
  type ShownChange,
  shownChange,
  shownParts,
  SIDES,
  wholeTotals,
} from '@noonwatt/core/comparison';
import {
  type Comparison,
  type Measure,
  MEASURES,
  type OverlaySeries,
} from '@noonwatt/core/contract';
import type { FlowName, Theme } from '../../constants/theme';
import type { Better } from './change-words';

export const BETTER: Record<Measure, Better> = {
  consumption: 'less',
  solar: 'more',
  import: 'less',
  export: 'neither',
  batteryCharge: 'neither',
  batteryDischarge: 'neither',
  cost: 'less',
};

const FLOW_COLORS: Record<Exclude<Measure, 'cost'>, FlowName> = {
  consumption: 'consumption',
  solar: 'solar',
  import: 'import',
  export: 'export',
  batteryCharge: 'battery',
  batteryDischarge: 'battery',
};

/** What the overlay shows: a measure of the whole site, or one load. */
export interface Subject {
  key: string;
  name: string;
  color: string;
  better: Better;
  isMoney: boolean;
  series: OverlaySeries;
  /** Null for a load whose meter missed too much to tell. */
  change: ShownChange | null;
}

export function colorOfMeasure(measure: Measure, theme: Theme): string {
  return measure === 'cost'
    ? theme.tones.primary.solid
    : theme.flows[FLOW_COLORS[measure]];
}

/** The measures that the site had in either period. */
export function measuresOf(comparison: Comparison): Measure[] {
  return MEASURES.filter(measure => {
    const totals = wholeTotals(comparison, measure);
    const isBasic = measure === 'import' || measure === 'cost';
    return (
      measure === leadOf(comparison) ||
      SIDES.some(side => (isBasic ? totals[side] !== null : totals[side]))
    );
  });
}

function leadOf(comparison: Comparison): Measure {
  return comparison.basis?.flow ?? 'consumption';
}

function colorOfLoad(key: string, theme: Theme): string {
  const device =
    key === EVERYTHING_ELSE.key ? undefined : theme.devicePalette[1];
  return key === CAR.key
    ? theme.flows.car
    : (device ?? theme.flows.consumption);
}

/** Falls back on what the answer speaks of, when these periods lack the key. */
export function subjectOf(
  comparison: Comparison,
  key: string | undefined,
  theme: Theme,
): Subject {
  const part = shownParts(comparison).parts.find(each => each.key === key);
  const load = part ?? comparison.setAside.find(each => each.key === key);
  if (load) {
    return {
      key: load.key,
      name: load.name,
      color: colorOfLoad(load.key, theme),
      better: 'less',
      isMoney: false,
      series: load.overlay,
      change: part ? { ...part, difference: part.wh } : null,
    };
  }
  const measure =
    measuresOf(comparison).find(each => each === key) ?? leadOf(comparison);
  return {
    key: measure,
    name: MEASURE_NAMES[measure],
    color: colorOfMeasure(measure, theme),
    better: BETTER[measure],
    isMoney: measure === 'cost',
    series: comparison.overlay.series[measure],
    change: shownChange(comparison, measure),
  };
}
