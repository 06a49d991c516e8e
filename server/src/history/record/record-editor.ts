import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { BLOCK_TABLES } from './blocks.queries.ts';
import { DayCache } from './day-cache.ts';
import { RecordLocks } from './record-locks.ts';

const RENAME_DEVICE = [
  ...BLOCK_TABLES.map(
    table => `
      UPDATE ${table} SET series = array_replace(series, $2::text, $3::text)
      WHERE site_id = $1 AND $2 = ANY(series)`,
  ),
  `UPDATE imports SET device_ids = array_replace(device_ids, $2::uuid, $3::uuid)
   WHERE site_id = $1`,
  'UPDATE corrections SET device_id = $3 WHERE site_id = $1 AND device_id = $2',
  // Or a later roll-up would hand its minutes back.
  `UPDATE samples SET
     device_w[heir.slot] = device_w[former.slot] + coalesce(device_w[heir.slot], 0),
     device_w[former.slot] = NULL
   FROM devices former, devices heir
   WHERE samples.site_id = $1 AND former.id = $2 AND heir.id = $3
     AND device_w[former.slot] IS NOT NULL`,
];

@Injectable()
export class RecordEditor {
  constructor(
    private readonly locks: RecordLocks,
    private readonly days: DayCache,
  ) {}

  /** Makes all that one device used count as another's, within a transaction. */
  async moveDeviceHistory(
    manager: EntityManager,
    siteId: string,
    fromId: string,
    toId: string,
  ): Promise<void> {
    const site = await this.locks.lock(siteId, manager);
    for (const statement of RENAME_DEVICE) {
      await manager.query(statement, [siteId, fromId, toId]);
    }
    await this.days.rebuildAll(site, manager);
  }
}
