import { Body, Controller, Param } from '@nestjs/common';
import type { BodyOf, Rule } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { RulesService } from './rules.service.ts';

@Controller()
export class RulesController {
  constructor(private readonly rules: RulesService) {}

  @Handles('listRules')
  list(@CurrentSite() site: MemberSite): Promise<Rule[]> {
    return this.rules.list(site);
  }

  @Handles('addRule')
  add(
    @CurrentSite() site: MemberSite,
    @Body() draft: BodyOf<'addRule'>,
  ): Promise<Rule> {
    return this.rules.add(site, draft);
  }

  @Handles('updateRule')
  update(
    @CurrentSite() site: MemberSite,
    @Param('ruleId') id: string,
    @Body() change: BodyOf<'updateRule'>,
  ): Promise<Rule> {
    return this.rules.update(site, id, change);
  }

  @Handles('deleteRule')
  delete(
    @CurrentSite() site: MemberSite,
    @Param('ruleId') id: string,
  ): Promise<void> {
    return this.rules.delete(site, id);
  }
}
