import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { sitePlanOf } from '@noonwatt/core/control-loop';
import {
  type ForecastHour,
  MAX_OVERRIDES_A_SITE,
  type OptimisationMode,
  type OverrideDraft,
  planErrors,
  type SitePlan,
} from '@noonwatt/core/contract';
import { forecastHours } from '@noonwatt/core/forecast';
import { newOverride, replacedBy } from '@noonwatt/core/planning';
import { In, LessThanOrEqual } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { SiteEntity } from '../sites/site.entity.ts';
import { OverrideEntity } from './override.entity.ts';
import { PlanInputs } from './plan-inputs.ts';
import { SitePlans } from './site-plans.ts';

/** What users see of the plan, and what they can change in it. */
@Injectable()
export class PlanService {
  constructor(
    private readonly plans: SitePlans,
    private readonly inputs: PlanInputs,
    private readonly clock: Clock,
  ) {}

  async get(site: SiteEntity): Promise<SitePlan> {
    return sitePlanOf(await this.plans.recent(site.id));
  }

  async forecast(site: SiteEntity): Promise<ForecastHour[]> {
    const { conditions } = await this.inputs.read(site);
    return forecastHours(conditions);
  }

  async setMode(
    site: SiteEntity,
    optimisationMode: OptimisationMode,
  ): Promise<SitePlan> {
    await this.plans.edit(site.id, manager =>
      manager.update(SiteEntity, site.id, { optimisationMode }),
    );
    return this.get(site);
  }

  async override(site: SiteEntity, draft: OverrideDraft): Promise<SitePlan> {
    const siteId = site.id;
    await this.plans.edit(siteId, async manager => {
      const now = this.clock.now();
      const setup = await this.inputs.readSetup(site, now, manager);
      const override = newOverride(draft, randomUUID(), { now, setup });
      const replaced = replacedBy(override, setup.overrides).map(
        ({ id }) => id,
      );
      if (setup.overrides.length - replaced.length >= MAX_OVERRIDES_A_SITE) {
        throw planErrors.tooManyOverrides();
      }
      const overrides = manager.getRepository(OverrideEntity);
      await overrides.delete({ siteId, end: LessThanOrEqual(now) });
      await overrides.delete({ siteId, id: In(replaced) });
      const { id, start, end, ...terms } = override;
      await overrides.insert({ id, siteId, start, end, terms });
    });
    return this.get(site);
  }

  async undoOverride(site: SiteEntity, id: string): Promise<SitePlan> {
    await this.plans.edit(site.id, async manager => {
      const { affected } = await manager.delete(OverrideEntity, {
        id,
        siteId: site.id,
      });
      if (!affected) throw planErrors.overrideNotFound();
    });
    return this.get(site);
  }
}
