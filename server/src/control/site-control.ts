import { Injectable } from '@nestjs/common';
import { slotOf } from '@noonwatt/core/commands';
import { type ControlStatus, statusAt } from '@noonwatt/core/control-loop';
import {
  ACTIONS_BY_KIND,
  type Command,
  commandErrors,
  type CommandRequest,
  ruleErrors,
} from '@noonwatt/core/contract';
import { EntityManager } from 'typeorm';
import { CommandQueue } from '../commands/command-queue.ts';
import { findAddedDevice } from '../devices/added-device.ts';
import { SitePlans } from '../planning/site-plans.ts';
import { ControlLoop } from './control-loop.ts';
import { catchUp, Snapshots } from './snapshots.ts';

interface SiteRef {
  id: string;
}

/** What the charger, the battery, devices and rules need of control. */
@Injectable()
export class SiteControl {
  constructor(
    private readonly manager: EntityManager,
    private readonly loop: ControlLoop,
    private readonly snapshots: Snapshots,
    private readonly plans: SitePlans,
    private readonly commands: CommandQueue,
  ) {}

  /** Sends a user's command. It holds from now on, unless it fails. */
  async post(
    { id: siteId }: SiteRef,
    request: CommandRequest,
  ): Promise<Command> {
    await this.checkDevice(siteId, request);
    const { deliveries } = await this.loop.run({ siteId, request });
    const pending = deliveries[slotOf(request)]?.pending;
    if (!pending) throw commandErrors.noSuchTarget(request.target);
    return this.commands.find(siteId, pending.id);
  }

  /** What each target should be doing just now, and why. */
  async status({ id: siteId }: SiteRef): Promise<ControlStatus> {
    const plan = await this.plans.recent(siteId);
    const snapshot = await this.snapshots.read(siteId);
    return statusAt(snapshot.now, plan, catchUp(snapshot));
  }

  /** Changes settings that control depends on. See `SitePlans.edit`. */
  edit<Result>(
    site: SiteRef,
    change: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.plans.edit(site.id, change);
  }

  private async checkDevice(
    siteId: string,
    { target, payload }: CommandRequest,
  ): Promise<void> {
    if (target !== 'device') return;
    const device = await findAddedDevice(
      this.manager,
      siteId,
      payload.deviceId,
    );
    if (!ACTIONS_BY_KIND[device.kind].includes(payload.action)) {
      throw ruleErrors.wrongAction();
    }
  }
}
