import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ControlModule } from '../control/control.module.ts';
import { ControlLoopModule } from '../control/control-loop.module.ts';
import { HistoryModule } from '../history/history.module.ts';
import { PlanningModule } from '../planning/planning.module.ts';
import { TariffsModule } from '../tariffs/tariffs.module.ts';
import { ChargeSessions } from './charge-sessions.ts';
import { ChargerController } from './charger.controller.ts';
import { ChargerEntity } from './charger.entity.ts';
import { ChargerService } from './charger.service.ts';
import { ScheduleEntity } from './schedule.entity.ts';
import { SchedulesController } from './schedules.controller.ts';
import { SchedulesService } from './schedules.service.ts';
import { SessionEntity } from './session.entity.ts';
import { SessionRecounts } from './session-recounts.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ChargerEntity, ScheduleEntity, SessionEntity]),
    ControlModule,
    ControlLoopModule,
    HistoryModule,
    PlanningModule,
    TariffsModule,
  ],
  controllers: [ChargerController, SchedulesController],
  providers: [
    ChargerService,
    ChargeSessions,
    SchedulesService,
    SessionRecounts,
  ],
  exports: [ChargeSessions],
})
export class ChargerModule {}
