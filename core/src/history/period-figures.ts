import {
  combineSummaries,
  type EnergySummary,
  summarise,
} from '../energy/index.ts';
import type { Block } from './block.ts';
import { type DaySums, tabulateDays } from './days.ts';
import { toQuarterSeries } from './record.ts';
import { type Table, tabulate } from './table.ts';
import type { Timeline } from './timeline.ts';

/** All that a reply or an export says about a period. */
export interface PeriodFigures {
  timeline: Timeline;
  table: Table;
  summary: EnergySummary;
}

/** A timeline of minutes needs the record by minute too. */
export function figuresOfRecord(
  timeline: Timeline,
  quarters: Block,
  minutes?: Block,
): PeriodFigures {
  return {
    timeline,
    table: tabulate(minutes ?? quarters, timeline.edges),
    summary: summarise(toQuarterSeries(quarters), timeline.zone),
  };
}

/** Takes the days oldest first. */
export function figuresOfDays(
  timeline: Timeline,
  days: DaySums[],
): PeriodFigures {
  return {
    timeline,
    table: tabulateDays(days, timeline.edges),
    summary: combineSummaries(days.map(({ summary }) => summary)),
  };
}
