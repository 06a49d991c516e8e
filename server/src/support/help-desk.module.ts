import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { UserEntity } from '../accounts/user.entity.ts';
import { MembershipEntity } from '../members/membership.entity.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { HelpDesk } from './help-desk.ts';
import { TicketEntity } from './ticket.entity.ts';

/** Stands apart from the routes, so that the command line can load it. */
@Module({
  imports: [
    TypeOrmModule.forFeature([TicketEntity, MembershipEntity, UserEntity]),
    NotificationsModule,
  ],
  providers: [HelpDesk],
})
export class HelpDeskModule {}
