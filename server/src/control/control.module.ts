import { Module } from '@nestjs/common';
import { CommandsModule } from '../commands/commands.module.ts';
import { PlanningModule } from '../planning/planning.module.ts';
import { ControlController } from './control.controller.ts';
import { ControlLoopModule } from './control-loop.module.ts';
import { SiteControl } from './site-control.ts';

@Module({
  imports: [CommandsModule, ControlLoopModule, PlanningModule],
  controllers: [ControlController],
  providers: [SiteControl],
  exports: [SiteControl],
})
export class ControlModule {}
