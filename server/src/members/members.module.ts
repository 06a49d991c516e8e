import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SitesModule } from '../sites/sites.module.ts';
import { InvitationsService } from './invitations.service.ts';
import { MembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';
import { MembershipEntity } from './membership.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([MembershipEntity]), SitesModule],
  controllers: [MembersController],
  providers: [MembersService, InvitationsService],
})
export class MembersModule {}
