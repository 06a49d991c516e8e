import type { Instant } from '@noonwatt/core/time';
import { create } from 'zustand';
import type { Address } from './saved-replies';

/** What is known of one request. A failure leaves the earlier data in place. */
export interface Entry extends Address {
  data?: unknown;
  updatedAt?: Instant;
  error?: unknown;
}

interface Load extends Address {
  done: Promise<void>;
}

/** By key, longest unchanged first. */
export const useReplies = create<ReadonlyMap<string, Entry>>(() => new Map());

/** The one load of each key whose reply may still land. */
export const currentLoads = new Map<string, Load>();

export function putEntry(entry: Entry): void {
  const entries = new Map(useReplies.getState());
  entries.delete(entry.key);
  useReplies.setState(entries.set(entry.key, entry), true);
}

export function abandonLoads(matches: (address: Address) => boolean): void {
  for (const load of currentLoads.values()) {
    if (matches(load)) currentLoads.delete(load.key);
  }
}

export function dropEntries(matches: (address: Address) => boolean): void {
  abandonLoads(matches);
  const kept = [...useReplies.getState()].filter(
    ([, entry]) => !matches(entry),
  );
  useReplies.setState(new Map(kept), true);
}
