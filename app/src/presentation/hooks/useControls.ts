import { useIsReachable } from './useIsReachable';
import { useLive } from './useLive';

interface Controls {
  isUsable: boolean;
  /** Why not, to show beside the disabled controls. */
  reason: 'No connection' | 'Installation offline' | null;
}

/** Whether a command could reach the installation now. */
export function useControls(): Controls {
  const isReachable = useIsReachable();
  const live = useLive().data;
  if (!isReachable) return { isUsable: false, reason: 'No connection' };
  if (live?.online === false) {
    return { isUsable: false, reason: 'Installation offline' };
  }
  return { isUsable: true, reason: null };
}
