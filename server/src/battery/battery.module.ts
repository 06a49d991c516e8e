import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ControlModule } from '../control/control.module.ts';
import { BatteryController } from './battery.controller.ts';
import { BatteryEntity } from './battery.entity.ts';
import { BatteryService } from './battery.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([BatteryEntity]), ControlModule],
  controllers: [BatteryController],
  providers: [BatteryService],
})
export class BatteryModule {}
