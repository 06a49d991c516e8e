import { Body, Controller } from '@nestjs/common';
import type { BodyOf, SupportContacts, Ticket } from '@noonwatt/core/contract';
import {
  type Caller,
  CurrentSite,
  CurrentUser,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { Settings } from '../settings/settings.ts';
import { TicketsService } from './tickets.service.ts';

@Controller()
export class SupportController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly settings: Settings,
  ) {}

  @Handles('getSupportContacts')
  contacts(): SupportContacts {
    const { supportPhone, supportSms, supportEmail } = this.settings;
    return { phone: supportPhone, sms: supportSms, email: supportEmail };
  }

  @Handles('listTickets')
  list(
    @CurrentUser() user: Caller,
    @CurrentSite() site: MemberSite,
  ): Promise<Ticket[]> {
    return this.tickets.list(user.id, site.id);
  }

  @Handles('createTicket')
  open(
    @CurrentUser() user: Caller,
    @CurrentSite() site: MemberSite,
    @Body() body: BodyOf<'createTicket'>,
  ): Promise<Ticket> {
    return this.tickets.open(user, site, body);
  }
}
