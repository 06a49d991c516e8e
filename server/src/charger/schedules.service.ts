import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  changeSchedule,
  newSchedule,
  priorityForSchedules,
  type SavedSchedule,
  scheduleAt,
} from '@noonwatt/core/charging';
import { previewSchedule } from '@noonwatt/core/control-loop';
import {
  chargerErrors,
  type ChargeSchedule,
  MAX_SCHEDULES_A_SITE,
  type ScheduleChange,
  type ScheduleDraft,
  type SchedulePreview,
} from '@noonwatt/core/contract';
import { type EntityManager, Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { SiteControl } from '../control/site-control.ts';
import { PlanInputs } from '../planning/plan-inputs.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { ChargerEntity } from './charger.entity.ts';
import { findCharger } from './find-charger.ts';
import { ScheduleEntity } from './schedule.entity.ts';

@Injectable()
export class SchedulesService {
  constructor(
    @InjectRepository(ScheduleEntity)
    private readonly schedules: Repository<ScheduleEntity>,
    private readonly control: SiteControl,
    private readonly inputs: PlanInputs,
    private readonly clock: Clock,
  ) {}

  async list(site: SiteEntity): Promise<ChargeSchedule[]> {
    const saved = await this.schedules.find({
      where: { siteId: site.id },
      order: { readyBy: 'ASC', id: 'ASC' },
    });
    return saved.map(schedule => this.describe(site, schedule));
  }

  async preview(
    site: SiteEntity,
    draft: ScheduleDraft,
  ): Promise<SchedulePreview> {
    return previewSchedule(draft, await this.inputs.read(site));
  }

  add(site: SiteEntity, draft: ScheduleDraft): Promise<ChargeSchedule> {
    return this.control.edit(site, async manager => {
      const count = await manager.countBy(ScheduleEntity, { siteId: site.id });
      if (count >= MAX_SCHEDULES_A_SITE) throw chargerErrors.tooManySchedules();
      const schedule = newSchedule(draft, this.clock.now(), site.timezone);
      return this.save(manager, site, schedule);
    });
  }

  update(
    site: SiteEntity,
    id: string,
    change: ScheduleChange,
  ): Promise<ChargeSchedule> {
    return this.control.edit(site, async manager => {
      const saved = await manager.findOneBy(ScheduleEntity, {
        id,
        siteId: site.id,
      });
      if (!saved) throw chargerErrors.scheduleNotFound();
      const changed = changeSchedule(
        saved,
        change,
        this.clock.now(),
        site.timezone,
      );
      return this.save(manager, site, { ...changed, id: saved.id });
    });
  }

  delete(site: SiteEntity, id: string): Promise<void> {
    return this.control.edit(site, async manager => {
      const { affected } = await manager.delete(ScheduleEntity, {
        id,
        siteId: site.id,
      });
      if (!affected) throw chargerErrors.scheduleNotFound();
    });
  }

  private async save(
    manager: EntityManager,
    site: SiteEntity,
    schedule: SavedSchedule & { id?: string },
  ): Promise<ChargeSchedule> {
    if (schedule.enabled) {
      const charger = await findCharger(manager, site.id);
      const priority = priorityForSchedules(charger.priority);
      await manager.save(ChargerEntity, { ...charger, priority });
    }
    const saved = await manager.save(ScheduleEntity, {
      ...schedule,
      siteId: site.id,
    });
    return this.describe(site, saved);
  }

  private describe(site: SiteEntity, schedule: ScheduleEntity): ChargeSchedule {
    return {
      id: schedule.id,
      chargerId: site.id,
      ...scheduleAt(schedule, this.clock.now(), site.timezone),
    };
  }
}
