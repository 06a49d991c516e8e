import {
  DAY,
  HOUR,
  type Instant,
  instantOfWallClock,
  QUARTER_HOUR,
  type TimeZone,
  wallClockAt,
} from '@noonwatt/core/time';
import { at, columnInTurns } from '../in-turns.ts';

const COMMON_STEPS = [QUARTER_HOUR, 2 * QUARTER_HOUR, HOUR, DAY];
/** So many equal spacings in a row are a new step, and no longer gaps. */
const STEADY_RUN = 4;

/** A local day of 23 or 25 hours counts as a day. */
function spacingAfter(stamps: ArrayLike<number>, index: number): number {
  const spacing = at(stamps, index + 1) - at(stamps, index);
  return Math.abs(spacing - DAY) <= HOUR ? DAY : spacing;
}

/** Infinite for a single stamp. */
export function closestSpacing(stamps: ArrayLike<number>): number {
  let closest = Infinity;
  for (let index = 0; index < stamps.length - 1; index++) {
    closest = Math.min(closest, spacingAfter(stamps, index));
  }
  return closest;
}

function isSteady(stamps: ArrayLike<number>, index: number): boolean {
  const spacing = spacingAfter(stamps, index);
  for (let ahead = 1; ahead < STEADY_RUN; ahead++) {
    if (spacingAfter(stamps, index + ahead) !== spacing) return false;
  }
  return spacing <= DAY;
}

/**
 * The step that holds after each of the ascending stamps. A meter may change
 * its step, and a row beside a gap is no longer than its neighbours.
 */
export function stepsAfter(
  stamps: ArrayLike<number>,
  usualStep: number,
): Promise<Float64Array> {
  const closest = closestSpacing(stamps);
  let step = COMMON_STEPS.includes(closest) ? closest : usualStep;
  return columnInTurns(stamps.length, index => {
    const spacing = spacingAfter(stamps, index);
    if (spacing < step || (spacing > step && isSteady(stamps, index))) {
      step = spacing;
    }
    return step;
  });
}

/** Moves by a step. From a local midnight, a day leads to the next one. */
export function stepFrom(
  instant: Instant,
  step: number,
  zone: TimeZone,
): Instant {
  if (Math.abs(step) !== DAY) return instant + step;
  const wallClock = wallClockAt(instant, zone);
  if (wallClock % DAY !== 0) return instant + step;
  return instantOfWallClock(wallClock + step, zone);
}
