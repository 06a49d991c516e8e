import type { User } from '@noonwatt/core/contract';
import { useSession } from '../store/session.store';

/** Undefined only in the moment between signing out and leaving the screen. */
export function useUser(): User | undefined {
  return useSession(state => state.session?.user);
}
