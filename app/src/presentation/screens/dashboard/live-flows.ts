import type { Live } from '@noonwatt/core/contract';
import { splitSources } from '@noonwatt/core/energy';
import { type Formats, listOf } from '@noonwatt/core/format';

/** Watts, each in one direction, and zero where nothing worth showing flows. */
export interface LiveFlows {
  solarW: number;
  importW: number;
  exportW: number;
  chargeW: number;
  dischargeW: number;
  carW: number;
}

/** A balanced site's meters still wander by a few watts. */
const NOISE_W = 25;
/** A source that gives less of what is used is not named. */
const SMALLEST_NAMED_SHARE = 0.05;

export function liveFlowsOf(live: Live): LiveFlows {
  const along = (sign: 1 | -1, watts: number | null = null): number =>
    watts !== null && sign * watts >= NOISE_W ? sign * watts : 0;
  return {
    solarW: along(1, live.solarW),
    importW: along(1, live.gridW),
    exportW: along(-1, live.gridW),
    chargeW: along(-1, live.batteryW),
    dischargeW: along(1, live.batteryW),
    carW: along(1, live.charger?.powerW),
  };
}

/** What feeds the site, largest first. Power splits just as energy does. */
function sourcesOf(flows: LiveFlows): { name: string; share: number }[] {
  const { fromSolarWh, fromBatteryWh, fromGridWh } = splitSources({
    solarWh: flows.solarW,
    importWh: flows.importW,
    exportWh: flows.exportW,
    batteryChargeWh: flows.chargeW,
    batteryDischargeWh: flows.dischargeW,
  });
  const used = fromSolarWh + fromBatteryWh + fromGridWh;
  return [
    { name: 'solar', share: fromSolarWh / used },
    { name: 'the battery', share: fromBatteryWh / used },
    { name: 'the grid', share: fromGridWh / used },
  ]
    .filter(({ share }) => share >= SMALLEST_NAMED_SHARE)
    .sort((a, b) => b.share - a.share);
}

function mainExchange(flows: LiveFlows, format: Formats): string | undefined {
  const { importW, exportW, chargeW } = flows;
  if (exportW > chargeW) return `exporting ${format.power(exportW)}`;
  if (chargeW > 0) return 'charging the battery';
  return importW > 0 ? `importing ${format.power(importW)}` : undefined;
}

/**
 * What is happening now: "Running on solar, exporting 1.2 kW". The detail keeps to
 * one line, so that the tiles under it stay put from one reading to the next.
 */
export function describeFlows(
  flows: LiveFlows,
  format: Formats,
): { title: string; detail?: string } {
  const sources = sourcesOf(flows);
  const running =
    sources.length > 0
      ? `Running on ${listOf(sources.map(({ name }) => name))}`
      : 'Using next to nothing';
  const [largest] = sources;
  const share =
    largest &&
    `${format.percent(100 * largest.share)} comes from ${largest.name}.`;
  return {
    title: [running, mainExchange(flows, format)].filter(Boolean).join(', '),
    detail:
      flows.carW > 0 ? `The car takes ${format.power(flows.carW)}.` : share,
  };
}
