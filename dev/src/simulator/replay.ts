import {
  type Column,
  type FileReadings,
  isKnown,
  meanPowerW,
  valueAt,
} from '@noonwatt/core/energy';
import { DAY, type Instant, type Interval } from '@noonwatt/core/time';
import { bisectRight, max } from 'd3-array';
import { YEAR } from './models/climate.ts';
import type { Installation, Measurement, Outcome } from './installation.ts';

/** The whole days that move a recording over today, in the same season if it has it. */
function shiftDaysFor({ starts, ends }: FileReadings, now: Instant): number {
  const start = valueAt(starts, 0);
  const lastDay = valueAt(ends, ends.length - 1) - DAY;
  const years = Math.ceil((now - lastDay) / YEAR);
  const days = Math.round((years * YEAR) / DAY);
  return now - days * DAY >= start ? days : Math.floor((now - start) / DAY);
}

/** A recorded site, played as though it were happening now. */
export class Replay implements Installation {
  readonly shiftDays: number;
  private readonly readings: FileReadings;

  constructor(recorded: FileReadings, now: Instant) {
    this.shiftDays = shiftDaysFor(recorded, now);
    const move = (at: Instant): Instant => at + this.shiftDays * DAY;
    this.readings = {
      ...recorded,
      starts: recorded.starts.map(move),
      ends: recorded.ends.map(move),
    };
  }

  get peakSolarW(): number {
    const { solarWh } = this.readings.flows;
    return max(solarWh ?? [], (_, row) => this.powerW(solarWh, row)) ?? 0;
  }

  /** The mean power of the row that holds this moment. A blank row is silence. */
  measure(at: Instant): Measurement | undefined {
    const { starts, ends, flows, chargerWh, devices } = this.readings;
    const row = bisectRight(ends, at);
    const watts = (column?: Column): number => this.powerW(column, row);
    const gridW = watts(flows.importWh) - watts(flows.exportWh);
    const solarW = watts(flows.solarWh);
    const batteryW =
      watts(flows.batteryDischargeWh) - watts(flows.batteryChargeWh);
    const loadW = gridW + solarW + batteryW;
    if (!isKnown(loadW) || at < valueAt(starts, row)) return undefined;

    const chargerW = chargerWh ? watts(chargerWh) : NaN;
    const state = chargerW > 0 ? 'charging' : 'idle';
    return {
      gridW,
      solarW: flows.solarWh && solarW,
      loadW,
      batteryW: flows.batteryChargeWh && batteryW,
      devices: devices
        .map(({ name, wh }) => ({
          id: name,
          powerW: watts(wh),
          isOn: watts(wh) > 0,
        }))
        .filter(device => isKnown(device.powerW)),
      charger: isKnown(chargerW)
        ? { state, powerW: chargerW, sessionWh: 0 }
        : undefined,
    };
  }

  /** The moved rows that end within an interval. */
  rowsEndingIn({ start, end }: Interval): FileReadings {
    const { starts, ends, flows, chargerWh, devices } = this.readings;
    const cut = (column: Column): Column =>
      column.subarray(bisectRight(ends, start), bisectRight(ends, end));
    return {
      starts: cut(starts),
      ends: cut(ends),
      flows: Object.fromEntries(
        Object.entries(flows).map(([flow, wh]) => [flow, cut(wh)]),
      ),
      chargerWh: chargerWh && cut(chargerWh),
      devices: devices.map(device => ({ ...device, wh: cut(device.wh) })),
    };
  }

  obey(): Outcome {
    return { ok: false, reason: 'A recording cannot be controlled.' };
  }

  private powerW(column: Column | undefined, row: number): number {
    if (!column) return 0;
    const { starts, ends } = this.readings;
    const durationMs = valueAt(ends, row) - valueAt(starts, row);
    return meanPowerW(valueAt(column, row), durationMs);
  }
}
