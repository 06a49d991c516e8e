import {
  byName,
  consumptionColumn,
  type Flow,
  FLOWS,
  METERED_FLOWS,
  QUARTER_SECONDS,
  sumKnown,
  UNKNOWN,
  unknownColumn,
  valueAt,
} from '../../energy/index.ts';
import { type Block, indexIn, seriesOf } from '../block.ts';
import type { RecordSources } from '../merge/merge.ts';
import { toFigure } from '../replies/json-numbers.ts';
import type { SiteFile } from './fit-to-site.ts';

/** A file's totals as History will show them, were it the only source. */
export function totalsOfFile(file: SiteFile): Record<Flow, number | null> {
  const { length } = file.starts;
  const flows = byName(METERED_FLOWS, flow =>
    file.absentFlows.includes(flow)
      ? undefined
      : (file.flows[flow] ?? unknownColumn(length)),
  );
  const consumptionWh = consumptionColumn(flows, length);
  for (const row of file.unevenRows) consumptionWh[row] = UNKNOWN;
  const columns = { ...file.flows, consumptionWh };
  return byName(FLOWS, flow =>
    columns[flow] ? toFigure(sumKnown(columns[flow])) : null,
  );
}

/** Counts of quarter-hours: a file's, and those of them that are there already. */
export interface Overlap {
  inFile: number;
  fromGateway: number;
  fromImports: number;
}

/** `sources` cover the same stretch as the file's block. */
export function countOverlap(file: Block, sources: RecordSources): Overlap {
  const gatewaySeconds = seriesOf(sources.gateway, 'measuredSeconds');
  const imported = new Set<number>();
  for (const block of sources.imports) {
    const at = indexIn(file, block.start);
    seriesOf(block, 'measuredSeconds').forEach((seconds, index) => {
      if (seconds > 0) imported.add(at + index);
    });
  }
  const overlap = { inFile: 0, fromGateway: 0, fromImports: 0 };
  seriesOf(file, 'measuredSeconds').forEach((seconds, index) => {
    if (!(seconds > 0)) return;
    overlap.inFile++;
    if (valueAt(gatewaySeconds, index) === QUARTER_SECONDS)
      overlap.fromGateway++;
    else if (imported.has(index)) overlap.fromImports++;
  });
  return overlap;
}
