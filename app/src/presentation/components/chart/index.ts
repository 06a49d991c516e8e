export { Chart } from './Chart';
export * from './chart-model';
export { clockTicks, dateTicks, monthTicks } from './chart-ticks';
export { type ChartAxes, useChartAxes } from './useChartAxes';
