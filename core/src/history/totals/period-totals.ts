import {
  combineSummaries,
  type EnergySummary,
  summarise,
} from '../../energy/index.ts';
import type { Block } from '../block.ts';
import { toQuarterSeries } from '../record-views.ts';
import { type DaySums, tabulateDays } from './day-sums.ts';
import { type IntervalTotals, tabulate } from './interval-totals.ts';
import type { Timeline } from './timeline.ts';

/** All that a reply or an export says about a period. */
export interface PeriodTotals {
  timeline: Timeline;
  table: IntervalTotals;
  summary: EnergySummary;
}

/** A timeline of minutes needs the record by minute too. */
export function totalsOfRecord(
  timeline: Timeline,
  quarters: Block,
  minutes?: Block,
): PeriodTotals {
  return {
    timeline,
    table: tabulate(minutes ?? quarters, timeline.edges),
    summary: summarise(toQuarterSeries(quarters), timeline.zone),
  };
}

/** Takes the days oldest first. */
export function totalsOfDays(
  timeline: Timeline,
  days: DaySums[],
): PeriodTotals {
  return {
    timeline,
    table: tabulateDays(days, timeline.edges),
    summary: combineSummaries(days.map(({ summary }) => summary)),
  };
}
