import { expect, it } from 'vitest';
import { savedRule } from '../../control/fixtures/simulation.fixture.ts';
import { winnerOver } from './rule-order.ts';

const between = (startTime: string, endTime: string) => ({
  startTime,
  endTime,
});
const MORNING = between('08:00', '10:00');

it.each([
  ['overlapping times', MORNING, between('09:00', '11:00'), true],
  [
    'times within one hour',
    between('08:00', '08:20'),
    between('08:40', '09:00'),
    true,
  ],
  [
    'a surplus rule, which can apply at any time',
    { trigger: 'surplus', thresholdW: 500 },
    MORNING,
    true,
  ],
  [
    'Saturday night and Sunday morning',
    { ...between('22:00', '09:00'), days: [6] },
    { ...MORNING, days: [0] },
    true,
  ],
  ['times that only touch', MORNING, between('10:00', '11:00'), false],
  ['other days', { ...MORNING, days: [1] }, { ...MORNING, days: [2] }, false],
  ['the same action', MORNING, { ...MORNING, action: 'on' }, false],
  ['a later rule that is off', MORNING, { ...MORNING, enabled: false }, false],
] as const)('judges a conflict of %s', (_, first, second, conflicts) => {
  const rules = [
    savedRule({ action: 'on', ...first }),
    savedRule({ action: 'off', ...second }),
  ];
  expect(rules.map(rule => winnerOver(rule, rules))).toEqual([
    conflicts ? rules[1] : undefined,
    undefined,
  ]);
});
