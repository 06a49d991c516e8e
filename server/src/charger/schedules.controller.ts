import { Body, Controller, Param } from '@nestjs/common';
import type {
  BodyOf,
  ChargeSchedule,
  SchedulePreview,
} from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { SchedulesService } from './schedules.service.ts';

@Controller()
export class SchedulesController {
  constructor(private readonly schedules: SchedulesService) {}

  @Handles('listSchedules')
  list(@CurrentSite() site: MemberSite): Promise<ChargeSchedule[]> {
    return this.schedules.list(site);
  }

  @Handles('addSchedule')
  add(
    @CurrentSite() site: MemberSite,
    @Body() draft: BodyOf<'addSchedule'>,
  ): Promise<ChargeSchedule> {
    return this.schedules.add(site, draft);
  }

  @Handles('previewSchedule', { status: 200 })
  preview(
    @CurrentSite() site: MemberSite,
    @Body() draft: BodyOf<'previewSchedule'>,
  ): Promise<SchedulePreview> {
    return this.schedules.preview(site, draft);
  }

  @Handles('updateSchedule')
  update(
    @CurrentSite() site: MemberSite,
    @Param('scheduleId') id: string,
    @Body() change: BodyOf<'updateSchedule'>,
  ): Promise<ChargeSchedule> {
    return this.schedules.update(site, id, change);
  }

  @Handles('deleteSchedule')
  delete(
    @CurrentSite() site: MemberSite,
    @Param('scheduleId') id: string,
  ): Promise<void> {
    return this.schedules.delete(site, id);
  }
}
