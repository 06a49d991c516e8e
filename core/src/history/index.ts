export {
  type Block,
  emptyBlock,
  joinBlocks,
  lengthOf,
  overwrite,
  sliceBlock,
  spansOf,
  splitBlock,
} from './block.ts';
export {
  type Equipment,
  fitToSite,
  type SiteFile,
} from './files/fit-to-site.ts';
export { countOverlap, type Overlap, totalsOfFile } from './files/preview.ts';
export {
  hasReadings,
  intervalOfFile,
  spreadFile,
  wholeRowsAround,
} from './files/spread.ts';
export { recordByMinute } from './merge/by-minute.ts';
export { displacedWh, toRecordCorrection } from './merge/corrections.ts';
export {
  mergeRecord,
  type RecordCorrection,
  type RecordSources,
} from './merge/merge.ts';
export {
  toQuarterSeries,
  toQuarterSeriesWithLoads,
  wholeQuartersAround,
} from './record-views.ts';
export { datesTouchedBy, planExport } from './replies/export-plan.ts';
export {
  exportHeader,
  type ExportRow,
  exportRows,
  isGap,
} from './replies/export-rows.ts';
export {
  checkDeviceValues,
  type RecordedDevice,
  toLoadReadings,
  toReadings,
} from './replies/readings.ts';
export {
  minutesFrom,
  quartersFrom,
  type Sample,
  SAMPLE_HOLD_MS,
  staleStretches,
} from './samples.ts';
export { CHARGER, isDevice, isLoad, SITE_SERIES } from './series-names.ts';
export {
  type DaySums,
  type LoadTotal,
  type RecordedDay,
  recordedDaysOf,
} from './totals/day-sums.ts';
export {
  type PeriodTotals,
  totalsOfDays,
  totalsOfRecord,
} from './totals/period-totals.ts';
export {
  splitAtWholeDays,
  type Timeline,
  timelineOf,
} from './totals/timeline.ts';
