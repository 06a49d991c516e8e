import { range } from 'd3-array';
import {
  describeChange,
  toneOfChange,
} from '../../src/presentation/screens/comparison/change-words';
import { datesInWords } from '../../src/presentation/screens/comparison/overlay/overlay-frame';
import { marksByPosition } from '../../src/presentation/screens/comparison/overlay/overlay-series';
import { foldRows } from '../../src/presentation/screens/comparison/sections/fold-rows';
import { format, plain } from '../support/formats';

test.each([
  [-2000, 'less', 'good'],
  [-2000, 'more', 'bad'],
  [2000, 'more', 'good'],
  [2000, 'neither', 'text'],
  [1, 'less', 'text'],
])(
  'a change of %d Wh, where %s is better, has the tone %s',
  (wh, better, tone) => {
    expect(toneOfChange(format.signed(wh, format.energy), better)).toBe(tone);
  },
);

test('a change has a percentage only if its base allows one', () => {
  const money = { isMoney: true };
  expect(describeChange({ difference: -3, percent: -25 }, money, format)).toBe(
    '−€3.00 (−25%)',
  );
  expect(describeChange({ difference: 3, percent: null }, money, format)).toBe(
    '+€3.00',
  );
});

test.each([
  ['2026-03-04', '2026-02-04', 'Wed 4 Mar against Wed 4 Feb'],
  ['2026-03-04', '2025-03-04', 'Wed 4 Mar against Tue 4 Mar'],
  ['2026-03-31', null, 'Tue 31 Mar'],
])('%s against %s reads "%s"', (period, base, words) => {
  expect(datesInWords({ period, base })).toBe(words);
});

test('the difference under the finger counts only shared time, and says so', () => {
  const series = {
    measured: { period: [2000, 5000, 1000], base: [1000, 1000, null] },
    counted: { period: [2000, 1500, null], base: [1000, 1000, null] },
  };
  const { noteAt } = marksByPosition(
    { series },
    { names: {}, colors: {} },
    format,
  );
  expect(plain(noteAt(0))).toBe('+1 kWh (+100%)');
  expect(plain(noteAt(1))).toBe('+0.5 kWh (+50%) in the time both share');
  expect(noteAt(2)).toBeUndefined();
});

test('a long list folds, loses nothing, and never hides just one row', () => {
  expect(foldRows(range(9), false).folded).toEqual([]);
  expect(foldRows(range(10), false)).toEqual({
    listed: range(8),
    folded: [8, 9],
  });
  expect(foldRows(range(50), true).listed).toHaveLength(50);
});
