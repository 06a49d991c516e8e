import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CommandsModule } from '../commands/commands.module.ts';
import { DeviceEntity } from '../devices/device.entity.ts';
import { PlanningModule } from '../planning/planning.module.ts';
import { ControlController } from './control.controller.ts';
import { ControlLoopModule } from './control-loop.module.ts';
import { SiteControl } from './site-control.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DeviceEntity]),
    CommandsModule,
    ControlLoopModule,
    PlanningModule,
  ],
  controllers: [ControlController],
  providers: [SiteControl],
  exports: [SiteControl],
})
export class ControlModule {}
