import { Readable } from 'node:stream';
import { DAY, HOUR, toIso } from '@noonwatt/core/time';
import { readEnergyFile } from '@noonwatt/server/tables/index';
import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { Replay } from './replay.ts';

const NOW = Date.parse('2027-03-10T12:20Z');

async function replayOf(from: string, days: number, cellsAt = {}) {
  const rows = range(days * 24).map(hour => {
    const start = toIso(Date.parse(from) + hour * HOUR);
    return `${start},${cellsAt[start.slice(0, 13)] ?? '0,100,0'}`;
  });
  const file = ['start_utc,solar_wh,import_wh,export_wh', ...rows].join('\n');
  const { readings } = await readEnergyFile(Readable.from(Buffer.from(file)), {
    timezone: 'UTC',
  });
  return new Replay(readings, NOW);
}

test('it plays the row of the same date and hour, and is silent in a blank one', async () => {
  const replay = await replayOf('2019-03-01', 20, {
    '2019-03-10T12': '3000,50,2200',
    '2019-03-10T13': ',,',
  });

  expect(replay.measure(NOW)).toEqual({
    solarW: 3000,
    gridW: -2150,
    loadW: 850,
    devices: [],
  });
  expect(replay.measure(NOW + HOUR)).toBeUndefined();
  expect(replay.measure(NOW + 30 * DAY)).toBeUndefined();
});

test('its past stops at the last row that is over', async () => {
  const replay = await replayOf('2019-03-01', 20);
  const { starts, ends } = replay.rowsEndingIn({ start: 0, end: NOW });

  expect(toIso(starts[0])).toBe('2027-03-01T00:00:00.000Z');
  expect(toIso(ends.at(-1))).toBe('2027-03-10T12:00:00.000Z');
});

test('a recording without this season plays from its first day', async () => {
  const replay = await replayOf('2019-08-01', 3, { '2019-08-01T12': '0,7,0' });
  expect(replay.measure(NOW)?.gridW).toBe(7);
});
