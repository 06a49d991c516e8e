import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ControlModule } from '../control/control.module.ts';
import { RuleEntity } from './rule.entity.ts';
import { RulesController } from './rules.controller.ts';
import { RulesService } from './rules.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([RuleEntity]), ControlModule],
  controllers: [RulesController],
  providers: [RulesService],
})
export class RulesModule {}
