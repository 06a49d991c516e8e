import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { HelpDeskModule } from './help-desk.module.ts';
import { SupportController } from './support.controller.ts';
import { TicketEntity } from './ticket.entity.ts';
import { TicketsService } from './tickets.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([TicketEntity]), HelpDeskModule],
  controllers: [SupportController],
  providers: [TicketsService],
})
export class SupportModule {}
