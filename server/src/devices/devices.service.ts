import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  ACTIONS_BY_KIND,
  type Device,
  type DeviceDetails,
  deviceErrors,
  type ReportedDevice,
} from '@noonwatt/core/contract';
import { deviceOf } from '@noonwatt/core/control-loop';
import {
  type EntityManager,
  In,
  IsNull,
  JsonContains,
  Not,
  Repository,
} from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { SiteControl } from '../control/site-control.ts';
import { RecordReader } from '../history/reading/record-reader.ts';
import { OverrideEntity } from '../planning/override.entity.ts';
import { RuleEntity } from '../rules/rule.entity.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { findAddedDevice, isAdded } from './added-device.ts';
import { DeviceEntity } from './device.entity.ts';

const NAME_ORDER = new Intl.Collator('en', { numeric: true });

@Injectable()
export class DevicesService {
  constructor(
    @InjectRepository(DeviceEntity)
    private readonly devices: Repository<DeviceEntity>,
    private readonly control: SiteControl,
    private readonly record: RecordReader,
    private readonly clock: Clock,
  ) {}

  async list(site: SiteEntity): Promise<Device[]> {
    const devices = await this.devices.findBy({ siteId: site.id });
    const status = await this.control.status(site);
    const todayWh = await this.record.deviceWhToday(site);
    return devices
      .filter(isAdded)
      .sort((a, b) => NAME_ORDER.compare(a.name, b.name))
      .map(device => deviceOf(device, status, todayWh.get(device.id) ?? null));
  }

  /** A removed device is offered again for as long as the gateway reports it. */
  async discover(site: SiteEntity): Promise<ReportedDevice[]> {
    const devices = await this.devices.findBy({ siteId: site.id });
    const { report } = await this.control.status(site);
    const todayWh = await this.record.deviceWhToday(site);
    return (report?.devices ?? []).flatMap(({ id: key, isOn, powerW }) => {
      const id = devices.find(
        device => device.key === key && !isAdded(device),
      )?.id;
      return id
        ? [{ id, key, isOn, powerW, todayWh: todayWh.get(id) ?? null }]
        : [];
    });
  }

  async add(
    site: SiteEntity,
    id: string,
    details: DeviceDetails,
  ): Promise<Device> {
    await this.control.edit(site, async manager => {
      const device = await manager.findOneBy(DeviceEntity, {
        siteId: site.id,
        id,
        key: Not(IsNull()),
      });
      if (!device) throw deviceErrors.notFound();
      if (isAdded(device)) throw deviceErrors.alreadyAdded();
      await this.describe(manager, device, details);
    });
    return this.find(site, id);
  }

  async update(
    site: SiteEntity,
    id: string,
    change: Partial<DeviceDetails>,
  ): Promise<Device> {
    await this.control.edit(site, async manager => {
      const device = await findAddedDevice(manager, site.id, id);
      const { kind = device.kind, name = device.name } = change;
      const isInTheWay = await manager.existsBy(RuleEntity, {
        deviceId: id,
        action: Not(In(ACTIONS_BY_KIND[kind])),
      });
      if (isInTheWay) throw deviceErrors.rulesInTheWay();
      if (kind !== device.kind) await this.deleteOverrides(manager, device);
      await this.describe(manager, device, { kind, name });
    });
    return this.find(site, id);
  }

  remove(site: SiteEntity, id: string): Promise<void> {
    return this.control.edit(site, async manager => {
      const device = await findAddedDevice(manager, site.id, id);
      await manager.delete(RuleEntity, { deviceId: id });
      await this.deleteOverrides(manager, device);
      await manager.update(DeviceEntity, id, { removedAt: this.clock.now() });
    });
  }

  private async deleteOverrides(
    manager: EntityManager,
    { siteId, id }: DeviceEntity,
  ): Promise<void> {
    const terms = JsonContains({ targetId: id });
    await manager.delete(OverrideEntity, { siteId, terms });
  }

  private async describe(
    manager: EntityManager,
    { siteId, id }: DeviceEntity,
    { kind, name }: DeviceDetails,
  ): Promise<void> {
    const isTaken = await manager.existsBy(DeviceEntity, {
      siteId,
      name,
      id: Not(id),
      removedAt: IsNull(),
    });
    if (isTaken) throw deviceErrors.nameTaken();
    await manager.update(DeviceEntity, id, { kind, name, removedAt: null });
  }

  private async find(site: SiteEntity, id: string): Promise<Device> {
    const device = (await this.list(site)).find(each => each.id === id);
    if (!device) throw deviceErrors.notFound();
    return device;
  }
}
