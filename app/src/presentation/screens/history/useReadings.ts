import type { Readings, RequestOf } from '@noonwatt/core/contract';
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
  const requestFor = (
    wanted: HistoryView | undefined,
  ): RequestOf<'getReadings'> | null =>
    wanted && isKept(wanted, extent)
      ? {
          siteId,
          query: {
            ...windowOf(wanted, extent).range,
            ...(lens === 'devices' && { loads: true }),
          },
        }
      : null;

  const pollMs = windowOf(view, extent).isRunning
    ? RUNNING_PERIOD_POLL_MS
    : undefined;
  const readings = useRemote(readingsStore, requestFor(view), { pollMs });
  useRemote(
    readingsStore,
    readings.data ? requestFor(neighbourOf(view, -1, extent)) : null,
  );
  return readings;
}
