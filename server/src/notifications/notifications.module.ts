import { Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsService } from './notifications.service.ts';
import { Notifier } from './notifier.ts';
import { OutageWatch } from './outage-watch.ts';

@Module({
  controllers: [NotificationsController],
  providers: [NotificationsService, Notifier, OutageWatch],
  exports: [Notifier],
})
export class NotificationsModule {}
