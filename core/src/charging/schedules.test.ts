import { expect, test } from 'vitest';
import { toIso } from '../time/index.ts';
import { departuresIn } from './departures.ts';
import { changeSchedule, newSchedule, scheduleAt } from './schedules.ts';

const ZONE = 'Europe/Brussels';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const FRIDAY_NOON = Date.parse('2026-03-27T11:00Z');
const SATURDAY_NOON = Date.parse('2026-03-28T11:00Z');

const schedule = (days, readyBy = '07:00') =>
  newSchedule(
    { readyBy, days, targetKwh: 20, mode: 'cheap', enabled: true },
    FRIDAY_NOON,
    ZONE,
  );

const dueTimes = (saved, from, to) =>
  departuresIn(
    [saved],
    { start: Date.parse(from), end: Date.parse(to) },
    ZONE,
  ).map(({ dueAt }) => toIso(dueAt).slice(5, 16));

test('a daily time follows the wall clock over a clock change', () => {
  expect(dueTimes(schedule(EVERY_DAY), '2026-03-28', '2026-03-30')).toEqual([
    '03-28T06:00',
    '03-29T05:00',
  ]);
});

test('a time that is skipped or repeated falls due once', () => {
  const early = schedule(EVERY_DAY, '02:30');
  expect(dueTimes(early, '2026-03-29', '2026-03-30')).toEqual(['03-29T01:30']);
  expect(dueTimes(early, '2026-10-25', '2026-10-26')).toEqual(['10-25T00:30']);
});

test('with no days it runs once, and can be switched on again', () => {
  const once = schedule([]);
  expect(dueTimes(once, '2026-03-27', '2026-04-27')).toEqual(['03-28T06:00']);
  expect(scheduleAt(once, SATURDAY_NOON, ZONE).enabled).toBe(false);

  const edited = changeSchedule(once, { targetKwh: 5 }, SATURDAY_NOON, ZONE);
  expect(edited.enabled).toBe(false);
  const again = changeSchedule(once, { enabled: true }, SATURDAY_NOON, ZONE);
  expect(again.onceOn).toBe('2026-03-29');
});

test('skipping leaves out one day, outlives an edit and can be undone', () => {
  const change = (saved, fields) =>
    changeSchedule(saved, fields, FRIDAY_NOON, ZONE);
  const skipping = change(schedule([6]), { skipNext: true });
  expect(scheduleAt(skipping, FRIDAY_NOON, ZONE)).toMatchObject({
    skippedOn: '2026-03-28',
    nextDueAt: '2026-04-04T05:00:00.000Z',
  });
  expect(scheduleAt(skipping, SATURDAY_NOON, ZONE).skippedOn).toBeNull();

  expect(change(skipping, { skipNext: true })).toEqual(skipping);
  expect(change(skipping, { targetKwh: 5 }).skippedOn).toBe('2026-03-28');
  expect(change(skipping, { days: [1] }).skippedOn).toBeNull();
  expect(change(skipping, { skipNext: false }).skippedOn).toBeNull();
});
