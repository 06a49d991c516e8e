import {
  byName,
  type Column,
  consumptionColumn,
  type FileReadings,
  type Flow,
  FLOWS,
  METERED_FLOWS,
  QUARTER_SECONDS,
  sumKnown,
  UNKNOWN,
  valueAt,
} from '../energy/index.ts';
import { type Block, indexIn, seriesOf } from './block.ts';
import { toFigure } from './figures.ts';
import type { SiteFile } from './file-flows.ts';
import type { RecordSources } from './merge.ts';

/** The sums of a file's own columns, and of those that follow from them. */
export function totalsOfFile(
  readings: FileReadings,
  file: SiteFile,
): Record<Flow, number | null> {
  const isComplete = METERED_FLOWS.every(
    flow => file.flows[flow] ?? file.absentFlows.includes(flow),
  );
  const columns: Partial<Record<Flow, Column>> = {
    ...file.flows,
    consumptionWh:
      readings.flows.consumptionWh ??
      (isComplete
        ? consumptionColumn(file.flows, file.starts.length)
        : undefined),
  };
  return byName(FLOWS, flow =>
    toFigure(columns[flow] ? sumKnown(columns[flow]) : UNKNOWN),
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
