import {
  byName,
  type Column,
  consumptionColumn,
  type FileReadings,
  isKnown,
  METERED_FLOWS,
  type MeteredFlow,
  sumKnown,
  UNKNOWN,
  valueAt,
} from '../../energy/index.ts';
import { HOUR, SECOND } from '../../time/index.ts';

export interface Equipment {
  hasSolar: boolean;
  hasBattery: boolean;
}

type FlowColumns = Partial<Record<MeteredFlow, Column>>;

/** A file as it goes into one site's record. */
export interface SiteFile extends Omit<FileReadings, 'flows'> {
  flows: FlowColumns;
  /** Zero for want of equipment. Any other flow that is left out is unknown. */
  absentFlows: MeteredFlow[];
  /** Those of `flows` that were worked out from the file's consumption. */
  derivedFlows: MeteredFlow[];
  /** The rows whose flows cover different times, and so give no consumption. */
  unevenRows: Set<number>;
}

export function absentFlowsOf({
  hasSolar,
  hasBattery,
}: Equipment): MeteredFlow[] {
  const exists: Record<MeteredFlow, boolean> = {
    solarWh: hasSolar,
    importWh: true,
    exportWh: hasSolar || hasBattery,
    batteryChargeWh: hasBattery,
    batteryDischargeWh: hasBattery,
  };
  return METERED_FLOWS.filter(flow => !exists[flow]);
}

/** Settles each flow that a file lacks: zero, given by consumption, or unknown. */
export function fitToSite(file: FileReadings, site: Equipment): SiteFile {
  const flows: FlowColumns = {};
  for (const flow of METERED_FLOWS) {
    if (file.flows[flow]?.some(isKnown)) flows[flow] = file.flows[flow];
  }
  const absentFlows = absentFlowsOf(equipmentBehind(flows, site)).filter(
    flow => !flows[flow]?.every(isKnown),
  );
  const missing = METERED_FLOWS.filter(
    flow => !flows[flow] && !absentFlows.includes(flow),
  );
  const derived = flowsFromConsumption(file, flows, missing);
  return {
    ...file,
    flows: { ...flows, ...derived },
    absentFlows,
    derivedFlows: missing.filter(flow => derived[flow]),
    unevenRows: unevenRowsOf(file),
  };
}

/** An export shows them as partly measured, with every flow and no consumption. */
function unevenRowsOf(file: FileReadings): Set<number> {
  const { starts, ends, flows, measuredSeconds } = file;
  const rows = new Set<number>();
  const { consumptionWh } = flows;
  if (!consumptionWh || !measuredSeconds) return rows;
  measuredSeconds.forEach((seconds, row) => {
    const isUneven =
      seconds * SECOND < valueAt(ends, row) - valueAt(starts, row) &&
      !isKnown(valueAt(consumptionWh, row)) &&
      METERED_FLOWS.every(flow => isKnown(flows[flow]?.[row] ?? UNKNOWN));
    if (isUneven) rows.add(row);
  });
  return rows;
}

/** A file can show equipment that the site's gateway has never reported. */
function equipmentBehind(flows: FlowColumns, site: Equipment): Equipment {
  const runs = (wh: Column | undefined): boolean => !!wh && sumKnown(wh) > 0;
  const hasBattery =
    site.hasBattery ||
    runs(flows.batteryChargeWh) ||
    runs(flows.batteryDischargeWh);
  const hasSolar =
    site.hasSolar ||
    runs(flows.solarWh) ||
    (runs(flows.exportWh) && !hasBattery);
  return { hasSolar, hasBattery };
}

/** Consumption gives one missing flow, or the two directions of one meter. */
function flowsFromConsumption(
  file: FileReadings,
  flows: FlowColumns,
  missing: MeteredFlow[],
): FlowColumns {
  const { consumptionWh } = file.flows;
  if (!consumptionWh?.some(isKnown) || missing.length === 0) return {};
  const shortWh = consumptionColumn(flows, consumptionWh.length).map(
    (wh, row) => valueAt(consumptionWh, row) - wh,
  );
  const inward = (wh: number): number => Math.max(0, wh);
  const outward = (wh: number): number => Math.max(0, -wh);

  switch (missing.join()) {
    case 'solarWh':
    case 'importWh':
    case 'batteryDischargeWh':
      return byName(missing, () => shortWh);
    case 'exportWh':
    case 'batteryChargeWh':
      return byName(missing, () => shortWh.map(wh => 0 - wh));
    case 'batteryChargeWh,batteryDischargeWh':
      return {
        batteryChargeWh: shortWh.map(outward),
        batteryDischargeWh: shortWh.map(inward),
      };
    case 'importWh,exportWh': {
      // A day's balance hides the night's import behind the day's export.
      const netWh = shortWh.map((wh, row) =>
        valueAt(file.ends, row) - valueAt(file.starts, row) > HOUR
          ? UNKNOWN
          : wh,
      );
      return { importWh: netWh.map(inward), exportWh: netWh.map(outward) };
    }
    default:
      return {};
  }
}
