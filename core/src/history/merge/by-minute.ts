import { range } from 'd3-array';
import {
  columnOf,
  isKnown,
  knownOr,
  METERED_FLOWS,
  UNKNOWN,
  valueAt,
} from '../../energy/index.ts';
import { MINUTE, SECOND } from '../../time/index.ts';
import { type Block, emptyBlock, lengthOf, seriesOf } from '../block.ts';
import { addConsumption } from '../record-views.ts';
import { MINUTES_A_QUARTER, quartersFrom } from '../samples.ts';
import { DERIVED_SERIES } from '../series-names.ts';

interface MinuteFacts {
  /** The gateway's value for the minute. */
  measured: number;
  /** The record's value for the minute's quarter-hour. */
  recorded: number;
  /** Whether that is the gateway's own. */
  isOwn: boolean;
  /** Whether some flow of the quarter-hour comes from a file or a correction. */
  isOverridden: boolean;
}

type MinuteRule = (facts: MinuteFacts) => number;

const energyOfMinute: MinuteRule = ({
  measured,
  recorded,
  isOwn,
  isOverridden,
}) => {
  if (!isOwn) return recorded / MINUTES_A_QUARTER;
  // Beside a spread flow, a hole here would drop that flow from consumption.
  return isOverridden ? knownOr(measured, 0) : measured;
};

const METADATA_RULES: Record<string, MinuteRule> = {
  batterySoc: ({ measured, recorded }) =>
    isKnown(recorded) ? measured : UNKNOWN,
  stepSeconds: ({ recorded, isOverridden }) =>
    isOverridden ? recorded : MINUTE / SECOND,
  measuredSeconds: ({ measured, recorded, isOwn, isOverridden }) =>
    isOwn && !isOverridden
      ? knownOr(measured, 0)
      : recorded / MINUTES_A_QUARTER,
};

/**
 * The record by minute: the gateway's minutes where the record stands on them,
 * and its own quarter-hours, spread evenly, where it does not.
 */
export function recordByMinute(record: Block, minutes: Block): Block {
  const gateway = quartersFrom(minutes);
  const overridden = overriddenQuarters(record, gateway);
  const result = emptyBlock(minutes, MINUTE);
  for (const [name, recordedValues] of record.columns) {
    if (DERIVED_SERIES.includes(name)) continue;
    const rule = METADATA_RULES[name] ?? energyOfMinute;
    const measuredValues = seriesOf(minutes, name);
    const gatewayValues = seriesOf(gateway, name);
    const column = columnOf(lengthOf(minutes), minute => {
      const quarter = Math.floor(minute / MINUTES_A_QUARTER);
      const recorded = valueAt(recordedValues, quarter);
      return rule({
        measured: valueAt(measuredValues, minute),
        recorded,
        isOwn: recorded === gatewayValues[quarter],
        isOverridden: overridden[quarter] === true,
      });
    });
    result.columns.set(name, column);
  }
  addConsumption(result);
  seriesOf(record, 'consumptionWh').forEach((wh, quarter) => {
    if (isKnown(wh)) return;
    const from = quarter * MINUTES_A_QUARTER;
    seriesOf(result, 'consumptionWh').fill(
      UNKNOWN,
      from,
      from + MINUTES_A_QUARTER,
    );
  });
  return result;
}

function overriddenQuarters(record: Block, gateway: Block): boolean[] {
  const flows = METERED_FLOWS.map(flow => ({
    recorded: seriesOf(record, flow),
    measured: seriesOf(gateway, flow),
  }));
  return range(lengthOf(record)).map(quarter =>
    flows.some(
      ({ recorded, measured }) =>
        isKnown(valueAt(recorded, quarter)) &&
        recorded[quarter] !== measured[quarter],
    ),
  );
}
