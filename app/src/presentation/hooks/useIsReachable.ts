import { useConnection } from '../store/connection.store';

/** Whether the server answered the phone's last call. */
export function useIsReachable(): boolean {
  return useConnection(state => state.isReachable);
}
