import type { LoadReadings, Readings } from '@noonwatt/core/contract';
import { countOf } from '@noonwatt/core/format';
import { sum } from 'd3-array';
import type { ChartSeries } from '../../components/chart';
import type { Theme } from '../../constants/theme';
import { plotted } from './flow-series';

export interface ColouredLoad extends LoadReadings {
  key: string;
  color: string;
  /** One of the small devices that share a colour, when there are many. */
  isMinor: boolean;
}

/** The largest devices get colours by id, so that stepping on rarely swaps them. */
export function colourLoads(
  loads: readonly LoadReadings[],
  { devicePalette, flows, colors, tones }: Theme,
): ColouredLoad[] {
  const largestIds = loads
    .flatMap(({ deviceId }) => deviceId ?? [])
    .slice(0, devicePalette.length)
    .sort();
  const byKind = {
    charger: flows.car,
    device: tones.neutral.text,
    other: colors.outline,
    mismatch: tones.bad.text,
  };

  return loads.map(load => {
    const ownColor =
      load.deviceId && devicePalette[largestIds.indexOf(load.deviceId)];
    return {
      ...load,
      key: load.deviceId ?? load.kind,
      color: ownColor || byKind[load.kind],
      isMinor: load.kind === 'device' && !ownColor,
    };
  });
}

export function minorLabel(minor: readonly ColouredLoad[]): string {
  return countOf(minor.length, 'smaller device');
}

export function loadSeries(
  readings: Readings | undefined,
  theme: Theme,
): ChartSeries[] {
  const loads = colourLoads(readings?.loads ?? [], theme);
  const minor = loads.filter(({ isMinor }) => isMinor);

  return loads.flatMap(({ key, name, color, wh, isMinor }) => {
    if (!isMinor) return { key, label: name, color, ...plotted(readings, wh) };
    if (key !== minor[0]?.key) return [];
    const together = wh.map((_, index) => {
      const known = minor.flatMap(load => load.wh[index] ?? []);
      return known.length > 0 ? sum(known) : null;
    });
    return {
      key: 'minor',
      label: minorLabel(minor),
      color,
      ...plotted(readings, together),
    };
  });
}
