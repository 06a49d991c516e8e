import { DAY, HOUR } from '../time/index.ts';
import type { Column } from './column.ts';
import type { Flow } from './flows.ts';
import type { DeviceKind } from './loads.ts';

/** The longest row of a file: the month in which clocks go back. */
export const LONGEST_ROW_MS = 31 * DAY + HOUR;

/**
 * What a file holds, one value a row in every column. Rows ascend, start and
 * end on quarter-hours, and may leave gaps but never overlap.
 */
export interface FileReadings {
  starts: Float64Array;
  ends: Float64Array;
  /** Without the flows that the file lacks. */
  flows: Partial<Record<Flow, Column>>;
  chargerWh?: Column;
  devices: FileDevice[];
  /** The battery's level at the end of the row, in percent. */
  batterySoc?: Column;
  /** How much of the row was measured; all of it, unless the file says. */
  measuredSeconds?: Column;
  /** The step that the row was spread from, where that is longer than the row. */
  stepSeconds?: Column;
}

export interface FileDevice {
  name: string;
  kind: DeviceKind;
  wh: Column;
}
