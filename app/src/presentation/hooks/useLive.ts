import type { Live } from '@noonwatt/core/contract';
import { liveStore } from '../store/live.store';
import { type Remote, useRemote } from './useRemote';
import { useSite } from './useSite';

export function useLive(): Remote<Live> {
  return useRemote(liveStore, { siteId: useSite().siteId });
}
