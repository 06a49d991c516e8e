import { MINUTE } from '../time/index.ts';

/** By then a car or a device has answered a command, and shows what it draws. */
export const SETTLED_AFTER_MS = MINUTE;
/** A smaller draw of a device is standby, and a smaller change of it is noise. */
export const NOTABLE_DRAW_W = 100;

const STEP_W = 10;
/** About one ampere. A smaller change is not worth a command. */
const DEAD_BAND_W = 200;
/** Cars draw a little more than they are told, and meters are not exact. */
const TOLERANCE = 1.15;

/** The power to command: the last one while that is near enough, and never above `capW`. */
export function steadyPowerW(
  wantedW: number,
  lastW: number | null,
  capW: number,
): number {
  const powerW = Math.min(wantedW, Math.floor(capW / STEP_W) * STEP_W);
  const lastWillDo =
    lastW !== null && lastW <= capW && Math.abs(powerW - lastW) < DEAD_BAND_W;
  return lastWillDo ? lastW : Math.round(powerW);
}

export function exceedsSetpoint(drawW: number, setpointW: number): boolean {
  return drawW > setpointW * TOLERANCE;
}
