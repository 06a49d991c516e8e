import {
  correctionErrors,
  historyErrors,
  MAX_CORRECTION_DAYS,
  type NewCorrection,
} from '../../contract/index.ts';
import { sumKnown } from '../../energy/index.ts';
import {
  ceilTo,
  DAY,
  type Instant,
  QUARTER_HOUR,
  resolveRange,
  type TimeZone,
} from '../../time/index.ts';
import { type Block, seriesOf } from '../block.ts';
import { absentFlowsOf, type Equipment } from '../files/fit-to-site.ts';
import { toFigure } from '../replies/json-numbers.ts';
import { ALL_SERIES, type RecordCorrection } from './merge.ts';

/** What an owner's request does to the record, or its refusal. */
export function toRecordCorrection(
  request: NewCorrection,
  site: Equipment & { timezone: TimeZone },
  now: Instant,
): RecordCorrection {
  const { start, end } = resolveRange(request, site.timezone);
  if (end <= start) throw historyErrors.emptyRange();
  if (start % QUARTER_HOUR || end % QUARTER_HOUR)
    throw correctionErrors.offQuarter();
  if (end > ceilTo(now, QUARTER_HOUR)) throw correctionErrors.inFuture();
  if (Math.round((end - start) / DAY) > MAX_CORRECTION_DAYS)
    throw correctionErrors.tooLong();

  const { target, deviceId, wh } = request;
  const absentFlows =
    wh === null ? [] : absentFlowsOf(site).filter(flow => flow !== target);
  return { start, end, series: deviceId ?? target, wh, absentFlows };
}

/** What the record of the corrected stretch shows until the correction is made. */
export function displacedWh(
  record: Block,
  { series }: RecordCorrection,
): number | null {
  const name = series === ALL_SERIES ? 'consumptionWh' : series;
  return toFigure(sumKnown(seriesOf(record, name)));
}
