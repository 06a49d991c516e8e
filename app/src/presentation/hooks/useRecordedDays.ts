import type { RecordedSpan } from '@noonwatt/core/contract';
import {
  type LocalDate,
  overlapsPeriod,
  type Period,
} from '@noonwatt/core/time';
import { useMemo } from 'react';
import { recordedDaysStore } from '../store/history.store';
import { type Remote, useRemote } from './useRemote';
import { useSite } from './useSite';

export interface RecordedDays {
  remote: Remote<RecordedSpan[]>;
  /** The oldest day with data, if there is any. */
  first: LocalDate | undefined;
  hasData: (period: Period) => boolean;
}

export function useRecordedDays(pollMs?: number): RecordedDays {
  const { siteId } = useSite();
  const remote = useRemote(recordedDaysStore, { siteId }, { pollMs });

  return useMemo(() => {
    const spans = remote.data ?? [];
    return {
      remote,
      first: spans[0]?.from,
      hasData: period => spans.some(span => overlapsPeriod(span, period)),
    };
  }, [remote]);
}
