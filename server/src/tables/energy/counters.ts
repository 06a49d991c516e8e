import { type Column, isKnown, unknownColumn } from '@noonwatt/core/energy';
import { DAY, HOUR, SECOND } from '@noonwatt/core/time';
import { at, inTurns } from '../in-turns.ts';

/** Far above any home's connection: a jump like that is a change of meter. */
const MAX_POWER_W = 250_000;
/** A counter that stays low for longer than this many readings has restarted. */
const LONGEST_DIP = 8;

interface CounterRises {
  starts: Float64Array;
  ends: Float64Array;
  values: Column[];
  stepSeconds: Column;
}

/**
 * The energy between readings of running counters. What a counter gained over
 * missing or faulty readings is spread evenly over them, and marked as such.
 */
export async function risesOf(
  readAt: Float64Array,
  countersWh: Column[],
): Promise<CounterRises> {
  const { edges, edgeOf } = edgesOf(readAt);
  const [starts, ends] = [edges.slice(0, -1), edges.slice(1)];
  const lengthOf = (row: number): number => at(ends, row) - at(starts, row);
  const stepSeconds = starts.map((_, row) => lengthOf(row) / SECOND);

  const values: Column[] = [];
  for (const counterWh of countersWh) {
    const wh = unknownColumn(starts.length);
    const sound = soundReadings(counterWh);
    await inTurns(sound.length - 1, index => {
      const [from, to] = [at(sound, index), at(sound, index + 1)];
      const riseWh = at(counterWh, to) - at(counterWh, from);
      const spanMs = at(readAt, to) - at(readAt, from);
      if (riseWh < 0 || riseWh > (MAX_POWER_W * spanMs) / HOUR) return;
      for (let row = at(edgeOf, from); row < at(edgeOf, to); row++) {
        wh[row] = (riseWh * lengthOf(row)) / spanMs;
        if (riseWh === 0) continue;
        stepSeconds[row] = Math.max(at(stepSeconds, row), spanMs / SECOND);
      }
    });
    values.push(wh);
  }
  return { starts, ends, values, stepSeconds };
}

/** The edges of rows: each reading, and one a day through a long silence. */
function edgesOf(readAt: Float64Array): {
  edges: Float64Array;
  edgeOf: Float64Array;
} {
  const edges: number[] = [];
  const edgeOf = readAt.map(instant => {
    let last = edges.at(-1) ?? instant;
    while (instant - last > DAY + HOUR) edges.push((last += DAY));
    return edges.push(instant) - 1;
  });
  return { edges: new Float64Array(edges), edgeOf };
}

/** Which readings to go by: not the blanks, dropouts to zero, dips and spikes. */
function soundReadings(counter: Column): number[] {
  const sound: number[] = [];
  let last = -Infinity;
  counter.forEach((value, index) => {
    if (!isKnown(value) || isFaulty(counter, index, last)) return;
    sound.push(index);
    last = value;
  });
  return sound;
}

function isFaulty(counter: Column, index: number, last: number): boolean {
  const value = at(counter, index);
  if (value >= last) {
    const next = at(counter, index + 1);
    return last > 0 && last <= next && next < value && !recovers(value);
  }
  return value === 0 || recovers(last);

  function recovers(level: number): boolean {
    const following = counter.subarray(index + 1, index + 1 + LONGEST_DIP);
    return following.some(later => later >= level);
  }
}
