import type { Correction } from '@noonwatt/core/contract';
import { formatDateRange, type Formats } from '@noonwatt/core/format';
import {
  type Interval,
  localDateAt,
  localTimeAt,
  type TimeZone,
} from '@noonwatt/core/time';
import { FLOW_LOOKS } from '../../constants/flow-looks';

export const EVERYTHING = 'All readings';

export function isWholeDays({ start, end }: Interval, zone: TimeZone): boolean {
  return [start, end].every(edge => localTimeAt(edge, zone) === '00:00');
}

/** `3–9 Mar 2026`, `3 Mar 2026, 14:00–14:15`, or both ends in full. */
export function stretchName(
  stretch: Interval,
  zone: TimeZone,
  format: Formats,
): string {
  const { start, end } = stretch;
  const [first, last] = [localDateAt(start, zone), localDateAt(end - 1, zone)];
  if (isWholeDays(stretch, zone)) return formatDateRange(first, last);
  return first === last
    ? `${format.date(start)}, ${format.timeRange(start, end)}`
    : `${format.dateTime(start)} – ${format.dateTime(end)}`;
}

export function targetName({ target, deviceName }: Correction): string {
  if (target === 'device') return deviceName ?? 'A device';
  if (target === 'chargerWh') return 'Car';
  return FLOW_LOOKS.find(({ flow }) => flow === target)?.label ?? EVERYTHING;
}

export function energyOrUnknown(wh: number | null, format: Formats): string {
  return wh === null ? 'Unknown' : format.energy(wh);
}
