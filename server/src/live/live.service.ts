import { Injectable } from '@nestjs/common';
import {
  type GatewayMessage,
  isOnline,
  type Live,
} from '@noonwatt/core/contract';
import { type Instant, toIso } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { instantOf, isoOrNull } from '../database/columns.ts';
import { Database, prepared } from '../database/database.ts';

interface LiveRow {
  lastSeenAt: Instant | null;
  clockFault: boolean | null;
  at: Instant | null;
  message: GatewayMessage | null;
  deviceIds: [key: string, id: string][] | null;
}

const FIND_LIVE = prepared(
  'find-live',
  `SELECT ${instantOf('last_seen_at')} AS "lastSeenAt",
     clock_fault AS "clockFault", ${instantOf('ts')} AS at, message,
     (SELECT json_agg(json_build_array(key, id)) FROM devices
      WHERE devices.site_id = $1 AND key IS NOT NULL) AS "deviceIds"
   FROM (SELECT $1::uuid AS site_id) site
   LEFT JOIN gateways USING (site_id)
   LEFT JOIN latest_messages USING (site_id)`,
);

@Injectable()
export class LiveService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async find(siteId: string): Promise<Live> {
    const [row] = await this.db.query<LiveRow>(FIND_LIVE, [siteId]);
    const { lastSeenAt = null, at = null, message } = row ?? {};
    const deviceIds = new Map(row?.deviceIds);
    const now = this.clock.now();
    const online = isOnline(lastSeenAt, now);
    return {
      serverTime: toIso(now),
      online,
      // A site whose gateway was released still has its last message.
      lastSeenAt: isoOrNull(lastSeenAt ?? at),
      clockFault: online && row?.clockFault === true,
      ts: isoOrNull(at),
      gridW: message?.gridW ?? null,
      solarW: message?.solarW ?? null,
      loadW: message?.loadW ?? null,
      batteryW: message?.batteryW ?? null,
      soc: message?.soc ?? null,
      charger: message?.charger ?? null,
      devices: (message?.devices ?? []).flatMap(({ id: key, powerW, isOn }) => {
        const id = deviceIds.get(key);
        return id ? [{ id, key, powerW, isOn }] : [];
      }),
    };
  }
}
