import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { HelpDesk } from './help-desk.ts';
import { TicketEntity } from './ticket.entity.ts';

/** Stands apart from the routes, so that the command line can load it. */
@Module({
  imports: [TypeOrmModule.forFeature([TicketEntity]), NotificationsModule],
  providers: [HelpDesk],
})
export class HelpDeskModule {}
