import { MAX_READING_POINTS, type Resolution } from '@noonwatt/core/contract';
import {
  type Interval,
  QUARTER_HOUR,
  type TimeZone,
  toIso,
} from '@noonwatt/core/time';
import { type Remote, useRemote, useSite, useTheme } from '../../hooks';
import { devicesStore } from '../../store/devices.store';
import { readingsStore } from '../../store/history.store';
import { flowsOf } from '../../constants/flow-looks';
import { isWholeDays } from './correction-words';

export interface RecordedReading {
  /** As the form names it. */
  value: string;
  label: string;
  color: string;
  wh: number | null;
}

function resolutionFor(stretch: Interval, zone: TimeZone): Resolution {
  if (isWholeDays(stretch, zone)) return 'day';
  const quarters = (stretch.end - stretch.start) / QUARTER_HOUR;
  return quarters <= MAX_READING_POINTS ? 'quarter' : 'hour';
}

/** The readings that can be corrected, each with what a stretch holds now. */
export function useRecorded(stretch: Interval): {
  remote: Remote<unknown>;
  readings: RecordedReading[];
} {
  const { site, siteId } = useSite();
  const { flows, colors } = useTheme();
  const query = {
    resolution: resolutionFor(stretch, site.timezone),
    from: toIso(stretch.start),
    to: toIso(stretch.end),
    loads: true,
  };
  const remote = useRemote(
    readingsStore,
    stretch.start < stretch.end ? { siteId, query } : null,
  );
  const { totals, loads = [] } = remote.data ?? {};
  const metered = loads.filter(
    load => load.kind === 'charger' || load.deviceId,
  );
  const devices = useRemote(devicesStore, { siteId }, {}).data ?? [];

  const ofSite = flowsOf(site, totals)
    .filter(({ flow }) => flow !== 'consumptionWh')
    .map(({ flow, label, color }) => ({
      value: flow,
      label,
      color: flows[color],
      wh: totals?.[flow] ?? null,
    }));
  // The reply leaves out a load that has no reading in the stretch.
  const missing = [
    ...(site.hasCharger ? [{ deviceId: null, name: 'Car' }] : []),
    ...devices.map(({ id, name }) => ({ deviceId: id, name })),
  ]
    .filter(load => !metered.some(({ deviceId }) => deviceId === load.deviceId))
    .map(load => ({ ...load, totalWh: null }));
  const ofLoads = [...metered, ...missing].map(
    ({ deviceId, name, totalWh }) => ({
      value: deviceId ? `device:${deviceId}` : 'chargerWh',
      label: name,
      color: deviceId ? colors.outline : flows.car,
      wh: totalWh,
    }),
  );
  return { remote, readings: [...ofSite, ...ofLoads] };
}
