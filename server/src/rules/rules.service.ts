import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type Rule,
  type RuleDraft,
  ruleErrors,
  type RuleTerms,
} from '@noonwatt/core/contract';
import {
  changeRule,
  type DeviceRule,
  listOfRules,
  newRule,
  type RuleEdit,
  ruleOf,
} from '@noonwatt/core/planning';
import { type EntityManager, Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { SiteControl } from '../control/site-control.ts';
import { addIfNew, findAddedDevice } from '../devices/added-device.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { RuleEntity } from './rule.entity.ts';

@Injectable()
export class RulesService {
  constructor(
    @InjectRepository(RuleEntity)
    private readonly rules: Repository<RuleEntity>,
    private readonly control: SiteControl,
    private readonly clock: Clock,
  ) {}

  async list(site: SiteEntity): Promise<Rule[]> {
    return listOfRules(await this.rules.findBy({ siteId: site.id }));
  }

  add(site: SiteEntity, draft: RuleDraft): Promise<Rule> {
    const owner = { siteId: site.id, deviceId: draft.deviceId };
    return this.control.edit(site, async manager => {
      await addIfNew(manager, site.id, draft);
      return this.save(manager, owner, edit =>
        newRule(draft, randomUUID(), edit),
      );
    });
  }

  update(
    site: SiteEntity,
    id: string,
    change: Partial<RuleTerms>,
  ): Promise<Rule> {
    return this.control.edit(site, async manager => {
      const rule = await manager.findOneBy(RuleEntity, { siteId: site.id, id });
      if (!rule) throw ruleErrors.notFound();
      return this.save(manager, rule, edit => changeRule(rule, change, edit));
    });
  }

  delete(site: SiteEntity, id: string): Promise<void> {
    return this.control.edit(site, async manager => {
      const { affected } = await manager.delete(RuleEntity, {
        siteId: site.id,
        id,
      });
      if (!affected) throw ruleErrors.notFound();
    });
  }

  private async save(
    manager: EntityManager,
    { siteId, deviceId }: Pick<RuleEntity, 'siteId' | 'deviceId'>,
    make: (edit: RuleEdit) => DeviceRule,
  ): Promise<Rule> {
    const { kind } = await findAddedDevice(manager, siteId, deviceId);
    const rules = await manager.findBy(RuleEntity, { siteId });
    const rule = make({ now: this.clock.now(), kind, rules });
    await manager.save(RuleEntity, { ...rule, siteId });
    // As the latest edit, it loses to no other rule.
    return ruleOf(rule, []);
  }
}
