import { Injectable } from '@nestjs/common';
import {
  deviceErrors,
  replacementErrors,
  type SilentDevice,
} from '@noonwatt/core/contract';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { isAdded } from '../devices/added-device.ts';
import { DeviceEntity } from '../devices/device.entity.ts';
import { type Claim, Pairing } from '../gateways/pairing.ts';
import { RecordEditor } from '../history/record/record-editor.ts';
import { RecordLocks } from '../history/record/record-locks.ts';
import { SitePlans } from '../planning/site-plans.ts';
import type { SiteEntity } from '../sites/site.entity.ts';

const REPORTED_KEYS = `
  SELECT jsonb_array_elements(message->'devices')->>'id' AS key
  FROM latest_messages WHERE site_id = $1`;

@Injectable()
export class GatewayReplacementService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly pairing: Pairing,
    private readonly locks: RecordLocks,
    private readonly record: RecordEditor,
    private readonly plans: SitePlans,
  ) {}

  /**
   * The new gateway may use an old key for another device, which a rule would
   * then switch. So devices lose their keys until the owner has matched them.
   */
  async replace(site: SiteEntity, claim: Claim): Promise<void> {
    await this.pairing.claim(claim, async manager => {
      await manager.update(
        DeviceEntity,
        { siteId: site.id, key: Not(IsNull()) },
        { formerKey: () => 'key', key: null },
      );
      return site;
    });
    await this.plans.followChange(site.id);
  }

  async listSilent(siteId: string): Promise<SilentDevice[]> {
    const { manager } = this.dataSource;
    const reported = await reportedKeys(manager, siteId);
    const devices = await manager.find(DeviceEntity, {
      where: { siteId },
      order: { name: 'ASC' },
    });
    return devices.flatMap(({ id, name, kind, key, formerKey, removedAt }) => {
      const lastKey = key ?? formerKey;
      // One that only a file has named never had a key, and is stored as removed.
      const isRemovedByUser = removedAt !== null && lastKey !== null;
      return name && kind && !reported.has(key) && !isRemovedByUser
        ? { id, name, kind, lastKey }
        : [];
    });
  }

  /** The old device takes the new one's key and readings, and so keeps its rules. */
  async carryOn(
    siteId: string,
    deviceId: string,
    successorId: string,
  ): Promise<void> {
    await this.locks.withSite(siteId, async (_site, manager) => {
      const devices = await manager.find(DeviceEntity, {
        where: [deviceId, successorId].map(id => ({ id, siteId })),
        order: { id: 'ASC' },
        lock: { mode: 'pessimistic_write' },
      });
      const device = devices.find(({ id }) => id === deviceId);
      const successor = devices.find(({ id }) => id === successorId);
      if (!device?.name || !successor) throw deviceErrors.notFound();

      const reported = await reportedKeys(manager, siteId);
      if (reported.has(device.key)) throw replacementErrors.notSilent();
      if (isAdded(successor) || !reported.has(successor.key)) {
        throw replacementErrors.notASuccessor();
      }

      await this.record.moveDeviceHistory(
        manager,
        siteId,
        successorId,
        deviceId,
      );
      // The emptied row stays, so that its slot is never given out again.
      const emptied = { key: null, kind: null, name: null };
      await manager.update(DeviceEntity, successorId, emptied);
      const revived = { key: successor.key, formerKey: null, removedAt: null };
      await manager.update(DeviceEntity, deviceId, revived);
    });
    await this.plans.followChange(siteId);
  }
}

async function reportedKeys(
  manager: EntityManager,
  siteId: string,
): Promise<Set<string | null>> {
  const rows = await manager.query<{ key: string }[]>(REPORTED_KEYS, [siteId]);
  return new Set(rows.map(({ key }) => key));
}
