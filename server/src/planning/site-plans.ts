import { Injectable } from '@nestjs/common';
import { type StoredPlan, makePlan } from '@noonwatt/core/control-loop';
import { siteErrors } from '@noonwatt/core/contract';
import { nextPlanAt } from '@noonwatt/core/planning';
import { HOUR, type Instant, MINUTE, SECOND } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { ControlLoop } from '../control/control-loop.ts';
import { Database } from '../database/database.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { PlanInputs } from './plan-inputs.ts';
import * as sql from './plans.queries.ts';

/** An older plan is made again for whoever looks, so that its figures are of now. */
const SHOWN_FOR_MS = MINUTE;
/** After this the renewal job steps in for a process that died during an edit. */
const EDIT_GRACE_MS = 5 * SECOND;

/** Each site has its own moment in the hour, so a fleet's plans spread evenly. */
function renewalTime({ controlPlan, display }: StoredPlan): Instant {
  const phaseMs = parseInt(controlPlan.setup.id.slice(0, 8), 16) % HOUR;
  return nextPlanAt(display.madeAt - phaseMs, controlPlan) + phaseMs;
}

/** Makes and keeps each site's plan. */
@Injectable()
export class SitePlans {
  constructor(
    private readonly db: Database,
    private readonly inputs: PlanInputs,
    private readonly loop: ControlLoop,
    private readonly clock: Clock,
  ) {}

  /** The plan that control follows, with every change so far in it. */
  async recent(siteId: string): Promise<StoredPlan> {
    const [plan] = await this.db.query<StoredPlan>(sql.FIND_CURRENT, [siteId]);
    return plan && this.clock.now() - plan.display.madeAt < SHOWN_FOR_MS
      ? plan
      : this.renew(siteId);
  }

  /**
   * Runs `change` in a transaction, one edit of a site at a time. When this
   * resolves, the site has a new plan and the commands that follow from it.
   */
  async edit<Result>(
    siteId: string,
    change: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    const dueAt = new Date(this.clock.now() + EDIT_GRACE_MS);
    const result = await this.db.transaction(async manager => {
      await this.db.query(sql.MARK_STALE, [[siteId], [dueAt]], manager);
      return change(manager);
    });
    await this.renew(siteId);
    return result;
  }

  /** `edit` for a change that is committed already. */
  followChange(siteId: string): Promise<void> {
    return this.edit(siteId, () => Promise.resolve());
  }

  async renew(siteId: string): Promise<StoredPlan> {
    // The revision is read first: a change after it leaves the plan stale.
    const [site] = await this.db.query<SiteEntity & { revision: number }>(
      sql.FIND_SITE,
      [siteId],
    );
    if (!site) throw siteErrors.notFound();
    const plan = makePlan(await this.inputs.read(site));
    await this.db.query(sql.STORE, [
      siteId,
      site.revision,
      new Date(renewalTime(plan)),
      plan.controlPlan,
      plan.display,
    ]);
    await this.loop.run({ siteId });
    return plan;
  }
}
