import { type Instant, SECOND } from '@noonwatt/core/time';
import { useEffect, useState } from 'react';
import { useConnection } from '../store/connection.store';
import { useIsVisible } from './useIsVisible';

/** The time by the server's clock, renewed while the screen is in view. */
export function useNow(everyMs = 30 * SECOND): Instant {
  const [phoneTime, setPhoneTime] = useState(Date.now);
  const isVisible = useIsVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    const tick = (): void => setPhoneTime(Date.now());
    tick();
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [isVisible, everyMs]);

  return phoneTime + useConnection(state => state.clockOffsetMs);
}
