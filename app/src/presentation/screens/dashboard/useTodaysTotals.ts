import type { Readings } from '@noonwatt/core/contract';
import { addDays, localDateAt, MINUTE } from '@noonwatt/core/time';
import { useNow, useRemote, useSite } from '../../hooks';
import { readingsStore } from '../../store/history.store';

export function useTodaysTotals(): Readings['totals'] | undefined {
  const { site, siteId } = useSite();
  const from = localDateAt(useNow(), site.timezone);
  const query = { resolution: 'day', from, to: addDays(from, 1) } as const;
  return useRemote(readingsStore, { siteId, query }, { pollMs: MINUTE }).data
    ?.totals;
}
