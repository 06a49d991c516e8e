import type { Correction, RecordedSpan } from '@noonwatt/core/contract';
import {
  type Block,
  datesTouchedBy,
  totalsOfDays,
  totalsOfRecord,
  joinBlocks,
  mergeRecord,
  type PeriodTotals,
  quartersFrom,
  recordByMinute,
  type RecordCorrection,
  recordedDaysOf,
  type RecordedDevice,
  type Timeline,
  wholeQuartersAround,
} from '@noonwatt/core/history';
import {
  ceilTo,
  floorTo,
  type Instant,
  type Interval,
  MINUTE,
  QUARTER_HOUR,
} from '@noonwatt/core/time';
import {
  simulateMinuteBlock,
  simulateQuarterBlock,
} from '../simulator/past-blocks.ts';
import type { MemorySite } from './memory-site.ts';
import { keptFor } from './memory-state.ts';

interface KeptCorrection extends RecordCorrection {
  listed: Correction;
}

/** By id, oldest first. */
export const correctionsOf = keptFor<MemorySite, Map<string, KeptCorrection>>(
  () => new Map(),
);

export function recordedDevicesOf(site: MemorySite): RecordedDevice[] {
  return site.spec.devices.map(({ key, name, kind }) => ({
    id: site.deviceId(key),
    name,
    kind,
    added: true,
    removed: false,
  }));
}

export function recordedSpansOf(
  site: MemorySite,
  now: Instant,
): RecordedSpan[] {
  const recorded = { start: site.recordedFrom, end: now };
  return now > recorded.start
    ? [datesTouchedBy(recorded, site.details.timezone)]
    : [];
}

export function recordOf(
  site: MemorySite,
  interval: Interval,
  now: Instant,
): Block {
  return corrected(site, simulate(site, interval, QUARTER_HOUR, now));
}

export function figuresOf(
  site: MemorySite,
  timeline: Timeline,
  now: Instant,
): PeriodTotals {
  const { resolution, zone } = timeline;
  if (resolution === 'minute') {
    const minutes = simulate(site, wholeQuartersAround(timeline), MINUTE, now);
    const quarters = corrected(site, quartersFrom(minutes));
    return totalsOfRecord(
      timeline,
      quarters,
      recordByMinute(quarters, minutes),
    );
  }
  const record = recordOf(site, timeline, now);
  return resolution === 'day' || resolution === 'month'
    ? totalsOfDays(timeline, recordedDaysOf(record, zone))
    : totalsOfRecord(timeline, record);
}

function corrected(site: MemorySite, gateway: Block): Block {
  const corrections = [...correctionsOf(site).values()];
  return mergeRecord({ gateway, imports: [], corrections });
}

function simulate(
  site: MemorySite,
  interval: Interval,
  stepMs: number,
  now: Instant,
): Block {
  const start = Math.max(interval.start, ceilTo(site.recordedFrom, stepMs));
  const end = Math.min(interval.end, floorTo(now, stepMs));
  const simulateBlock =
    stepMs === MINUTE ? simulateMinuteBlock : simulateQuarterBlock;
  return joinBlocks(
    interval,
    stepMs,
    end > start ? [simulateBlock(site, { start, end })] : [],
  );
}
