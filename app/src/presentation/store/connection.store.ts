import { type Instant, SECOND } from '@noonwatt/core/time';
import { create } from 'zustand';

interface Connection {
  /** False from a call that got no answer until one that does. */
  isReachable: boolean;
  isAppInFront: boolean;
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
}

/** Less than this is the time that a reply spends on its way. */
const CLOCK_TOLERANCE_MS = 2 * SECOND;

export const useConnection = create<Connection>(() => ({
  isReachable: true,
  isAppInFront: true,
  clockOffsetMs: 0,
}));

export function followServerClock(serverTime: string): void {
  const clockOffsetMs = Date.parse(serverTime) - Date.now();
  const drift = clockOffsetMs - useConnection.getState().clockOffsetMs;
  if (Math.abs(drift) > CLOCK_TOLERANCE_MS) {
    useConnection.setState({ clockOffsetMs });
  }
}

/** The time by the server's clock, since a phone's can be wrong. */
export function serverNow(): Instant {
  return Date.now() + useConnection.getState().clockOffsetMs;
}
