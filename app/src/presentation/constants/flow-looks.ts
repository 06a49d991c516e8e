import type { Readings, Site } from '@noonwatt/core/contract';
import type { Flow } from '@noonwatt/core/energy';
import type { FlowName } from './theme';

interface FlowLook {
  flow: Flow;
  label: string;
  color: FlowName;
  /** Energy that the site did not use, drawn below the axis. */
  isOutflow?: boolean;
}

/** In the order in which they stack, from the axis outward. */
export const FLOW_LOOKS: readonly FlowLook[] = [
  { flow: 'consumptionWh', label: 'Consumption', color: 'consumption' },
  { flow: 'solarWh', label: 'Solar', color: 'solar' },
  { flow: 'batteryDischargeWh', label: 'From battery', color: 'battery' },
  { flow: 'importWh', label: 'Import', color: 'import' },
  {
    flow: 'batteryChargeWh',
    label: 'To battery',
    color: 'battery',
    isOutflow: true,
  },
  { flow: 'exportWh', label: 'Export', color: 'export', isOutflow: true },
];

/** What the site has today, and whatever else it had in this period. */
export function flowsOf(site: Site, totals?: Readings['totals']): FlowLook[] {
  const isFitted: Partial<Record<FlowName, boolean>> = {
    solar: site.hasSolar,
    battery: site.hasBattery,
    export: site.hasSolar || site.hasBattery,
  };
  return FLOW_LOOKS.filter(
    ({ flow, color }) => (isFitted[color] ?? true) || Boolean(totals?.[flow]),
  );
}
