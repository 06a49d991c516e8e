import type { Readings } from '@noonwatt/core/contract';
import { addDays, MINUTE } from '@noonwatt/core/time';
import { useToday } from '../../components/calendar';
import { useRemote, useSite } from '../../hooks';
import { readingsStore } from '../../store/history.store';

export function useTodaysTotals(): Readings['totals'] | undefined {
  const { siteId } = useSite();
  const from = useToday();
  const query = { resolution: 'day', from, to: addDays(from, 1) } as const;
  return useRemote(readingsStore, { siteId, query }, { pollMs: MINUTE }).data
    ?.totals;
}
