import type {
  JsonRouteName,
  ReplyOf,
  RequestOf,
} from '@noonwatt/core/contract';
import { type Instant, SECOND } from '@noonwatt/core/time';
import { useCallback, useEffect, useMemo } from 'react';
import { NetworkError } from '../../domain';
import { useIsReachable } from './useIsReachable';
import type { RemoteStore } from '../store/remote/remote-store';
import { useReplies } from '../store/remote/replies';
import { useIsVisible } from './useIsVisible';

export interface Remote<Data> {
  /** The last reply to this very request, possibly from the file cache. */
  data: Data | undefined;
  /** Why the latest try failed, if it did. */
  error: unknown;
  updatedAt: Instant | undefined;
  refresh: () => Promise<void>;
}

const OFFLINE_RETRY_MS = 10 * SECOND;

/** What loads each thing on screen, with that thing's key. */
const visibleLoaders = new Map<() => Promise<void>, string>();

/** Asks again for everything on screen. */
export async function refreshVisible(): Promise<void> {
  await Promise.all([...visibleLoaders.keys()].map(load => load()));
}

/**
 * Shows what was seen before at once, and asks again whenever the screen comes
 * into view. A null request asks for nothing.
 */
export function useRemote<Name extends JsonRouteName>(
  store: RemoteStore<Name>,
  request: NoInfer<RequestOf<Name>> | null,
  { pollMs }: { pollMs?: number } = store.options,
): Remote<ReplyOf<Name>> {
  const key = request === null ? '' : store.keyOf(request);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key spells out the request
  const wanted = useMemo(() => request, [key]);
  const entry = useReplies(entries => entries.get(key));
  const isVisible = useIsVisible();
  const isReachable = useIsReachable();

  const refresh = useCallback(async () => {
    if (wanted !== null) await store.load(wanted);
  }, [store, wanted]);

  useEffect(
    () => (wanted === null ? undefined : store.hold(wanted)),
    [store, wanted],
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    const isKeptFresh = [...visibleLoaders.values()].includes(key);
    if (!isKeptFresh) void refresh();
    visibleLoaders.set(refresh, key);
    return () => void visibleLoaders.delete(refresh);
  }, [isVisible, refresh, key]);

  // What was dropped while it is on screen, or on its way, is asked for again.
  const isMissing = entry === undefined;
  useEffect(() => {
    if (isVisible && isMissing) void refresh();
  }, [isVisible, isMissing, refresh]);

  const isCutOff = !isReachable || entry?.error instanceof NetworkError;
  const waitMs = isCutOff ? OFFLINE_RETRY_MS : pollMs;
  // Each outcome is a new entry, which starts the wait for the next try.
  useEffect(() => {
    if (!isVisible || !waitMs) return undefined;
    const timer = setTimeout(() => {
      // Another part of the screen may just have asked for the same.
      if (useReplies.getState().get(key) === entry) void refresh();
    }, waitMs);
    return () => clearTimeout(timer);
  }, [isVisible, waitMs, refresh, key, entry]);

  return useMemo(
    () => ({
      // Only this route's store writes under this key.
      data: entry?.data as ReplyOf<Name> | undefined,
      error: entry?.error,
      updatedAt: entry?.updatedAt,
      refresh,
    }),
    [entry, refresh],
  );
}
