import { Body, Controller } from '@nestjs/common';
import type { BodyOf, Command } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { SiteControl } from './site-control.ts';

@Controller()
export class ControlController {
  constructor(private readonly control: SiteControl) {}

  @Handles('postCommand')
  post(
    @CurrentSite() site: MemberSite,
    @Body() request: BodyOf<'postCommand'>,
  ): Promise<Command> {
    return this.control.post(site, request);
  }
}
