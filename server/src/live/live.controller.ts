import { Controller } from '@nestjs/common';
import type { Live } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { LiveService } from './live.service.ts';

@Controller()
export class LiveController {
  constructor(private readonly live: LiveService) {}

  @Handles('getLive')
  find(@CurrentSite() site: MemberSite): Promise<Live> {
    return this.live.find(site.id);
  }
}
