import type { Live, liveRoutes } from '@noonwatt/core/contract';
import { toIso } from '@noonwatt/core/time';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';

export function connectionOf({
  gateway: { online, lastSeenAt },
}: MemorySite): Pick<Live, 'online' | 'lastSeenAt'> {
  return { online, lastSeenAt: lastSeenAt === null ? null : toIso(lastSeenAt) };
}

export const liveHandlers: HandlersOf<typeof liveRoutes> = {
  getLive({ site, now }) {
    const { newest } = site.gateway;
    return {
      ...connectionOf(site),
      serverTime: toIso(now),
      clockFault: false,
      ts: newest?.ts ?? null,
      gridW: newest?.gridW ?? null,
      solarW: newest?.solarW ?? null,
      loadW: newest?.loadW ?? null,
      batteryW: newest?.batteryW ?? null,
      soc: newest?.soc ?? null,
      charger: newest?.charger ?? null,
      devices: (newest?.devices ?? []).map(({ id: key, ...reading }) => ({
        ...reading,
        id: site.deviceId(key),
        key,
      })),
    };
  },
};
