import type { Readings, RequestOf } from '@noonwatt/core/contract';
import { useEffect, useEffectEvent } from 'react';
import { type Remote, useRemote, useSite } from '../../hooks';
import {
  readingsStore,
  RUNNING_PERIOD_POLL_MS,
} from '../../store/history.store';
import {
  type HistoryView,
  isKept,
  type Lens,
  neighbourOf,
  type RecordExtent,
  windowOf,
} from './history-view';

/** A view's readings. The period before is fetched next, as most steps go there. */
export function useReadings(
  view: HistoryView,
  lens: Lens,
  extent: RecordExtent,
): Remote<Readings> {
  const { siteId } = useSite();
  const requestFor = (wanted: HistoryView): RequestOf<'getReadings'> => ({
    siteId,
    query: {
      ...windowOf(wanted, extent).range,
      ...(lens === 'devices' && { loads: true }),
    },
  });

  const pollMs = windowOf(view, extent).isRunning
    ? RUNNING_PERIOD_POLL_MS
    : undefined;
  const readings = useRemote(
    readingsStore,
    isKept(view, extent) ? requestFor(view) : null,
    { pollMs },
  );

  const fetchEarlier = useEffectEvent(() => {
    const earlier = neighbourOf(view, -1, extent);
    if (earlier) void readingsStore.load(requestFor(earlier));
  });
  useEffect(() => {
    if (!readings.data) return undefined;
    // In a task of its own, so that the graph is drawn first.
    const timer = setTimeout(() => fetchEarlier());
    return () => clearTimeout(timer);
  }, [readings.data]);

  return readings;
}
