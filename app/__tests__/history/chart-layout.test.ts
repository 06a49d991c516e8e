import { HOUR } from '@noonwatt/core/time';
import { layOutChart } from '../../src/presentation/components/chart/chart-layout';
import { stackSeries } from '../../src/presentation/components/chart/chart-scales';
import { clockTicks } from '../../src/presentation/components/chart/chart-ticks';

const axis = { format: String, unitFor: () => ({ label: 'kWh', size: 1000 }) };
const series = (values, more = {}) => ({
  key: 'key',
  label: 'Label',
  color: 'red',
  mark: 'bar',
  values,
  ...more,
});
const layOut = (all, more = {}) =>
  layOutChart(
    {
      length: all[0].values.length,
      series: all,
      axis,
      ticks: [],
      titleAt: String,
      ...more,
    },
    { width: 300, height: 200 },
  );

describe('the chart', () => {
  it('stacks sources up and outflows down, and leaves a line alone', () => {
    const stacked = stackSeries(
      [
        series([3]),
        series([2]),
        series([1], { below: true }),
        series([4], { mark: 'line' }),
      ],
      1,
    );
    expect(stacked.map(({ spans }) => spans[0])).toEqual([
      [0, 3],
      [3, 5],
      [-1, 0],
      [0, 4],
    ]);
  });

  it('ends its axis on round values', () => {
    const { scale } = layOut([series([3720]), series([810], { below: true })]);
    expect(scale.ticks.map(({ value }) => value)).toEqual([-1, 0, 1, 2, 3, 4]);
  });

  it.each([
    [
      [3, -2],
      [80, 20],
    ],
    [
      [3, 2],
      [0.3, -0.1],
    ],
  ])('gives %j and %j on a second axis one zero line', (first, second) => {
    const { scale, secondScale } = layOut(
      [series(first), series(second, { mark: 'line', onSecondAxis: true })],
      { secondAxis: axis },
    );
    expect(scale.y(0)).toBeLessThan(200);
    expect(secondScale.y(0)).toBe(scale.y(0));
  });

  it('breaks a line at a gap and not at zero', () => {
    const strokes = values =>
      layOut([series(values, { mark: 'line' })]).shapes[0].path.match(/M/g)
        .length;
    expect(strokes([1, 1, null, 1, 1])).toBe(2);
    expect(strokes([1, 1, 0, 1, 1])).toBe(1);
  });

  it('marks gaps and partly measured time, and not zero or the future', () => {
    const layout = layOut([series([0, null, null, 1, null])], {
      coverage: [1, 0, 0, 0.5, null],
    });
    expect(layout.gapsPath).toBe('M60.00,0.00H180.00V200.00H60.00Z');
    expect(layout.partlyMeasuredPath).toBe(
      'M180.00,0.00H240.00V200.00H180.00Z',
    );
  });

  it('drops labels that would collide', () => {
    const ticks = Array.from({ length: 30 }, (_, at) => ({
      at,
      label: '28 Feb',
    }));
    expect(layOut([series(Array(30).fill(1))], { ticks }).ticks).toHaveLength(
      6,
    );
  });

  it("puts clock ticks where the site's clock has them on a 23-hour day", () => {
    expect(
      clockTicks(Date.parse('2025-03-30T00:00Z'), HOUR, 23, 'Europe/London'),
    ).toEqual([
      { at: 0, label: '00:00' },
      { at: 5, label: '06:00' },
      { at: 11, label: '12:00' },
      { at: 17, label: '18:00' },
    ]);
  });
});
