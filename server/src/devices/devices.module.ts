import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ControlModule } from '../control/control.module.ts';
import { HistoryModule } from '../history/history.module.ts';
import { DeviceEntity } from './device.entity.ts';
import { DevicesController } from './devices.controller.ts';
import { DevicesService } from './devices.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DeviceEntity]),
    ControlModule,
    HistoryModule,
  ],
  controllers: [DevicesController],
  providers: [DevicesService],
})
export class DevicesModule {}
