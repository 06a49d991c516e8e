import { Injectable } from '@nestjs/common';
import { isSameJson } from '@noonwatt/core/commands';
import { carPowerW } from '@noonwatt/core/control-loop';
import { DEFAULT_CURRENCY } from '@noonwatt/core/contract';
import { createFormats } from '@noonwatt/core/format';
import { type EntityManager, MoreThanOrEqual } from 'typeorm';
import { SessionEntity } from '../charger/session.entity.ts';
import { Clock } from '../clock/clock.ts';
import { CommandQueue } from '../commands/command-queue.ts';
import { Database } from '../database/database.ts';
import { Notifier } from '../notifications/notifier.ts';
import { AT_ONCE, MARK_STALE } from '../planning/plans.queries.ts';
import { WRITE_STATES } from './control.queries.ts';
import type { Effects } from './cycle.ts';

function changesAnything({
  cycle,
  snapshot,
  controlState,
  urgency,
  replan,
}: Effects): boolean {
  return (
    Boolean(urgency ?? replan ?? cycle.recount) ||
    !isSameJson(controlState, snapshot.stored)
  );
}

/** Stores what cycles came to: state, commands, sessions, notices and stale plans. */
@Injectable()
export class EffectsWriter {
  constructor(
    private readonly db: Database,
    private readonly commands: CommandQueue,
    private readonly notifier: Notifier,
    private readonly clock: Clock,
  ) {}

  /**
   * Commits the effects on many sites, and gives those that it left out because
   * another process wrote the site first. So nothing is ever done twice.
   */
  async commit(all: Effects[]): Promise<Effects[]> {
    const changes = all.filter(changesAnything);
    if (changes.length === 0) return [];
    return this.db.transaction(async manager => {
      const siteIds = await this.writeStates(changes, manager);
      const written = changes.filter(({ cycle }) => siteIds.has(cycle.siteId));
      await this.queueCommands(written, manager);
      await this.markPlans(written, manager);
      for (const effects of written) {
        await this.keepSessions(effects, manager);
        await this.raiseNotices(effects, manager);
      }
      return changes.filter(({ cycle }) => !siteIds.has(cycle.siteId));
    });
  }

  private async writeStates(
    all: Effects[],
    manager: EntityManager,
  ): Promise<Set<string>> {
    const columns = [
      all.map(({ cycle }) => cycle.siteId),
      all.map(({ snapshot }) => snapshot.version + 1),
      all.map(({ reportedAt }) => new Date(reportedAt)),
      all.map(({ controlState }) => JSON.stringify(controlState)),
    ];
    const rows = await this.db.query<{ siteId: string }>(
      WRITE_STATES,
      columns,
      manager,
    );
    return new Set(rows.map(({ siteId }) => siteId));
  }

  private async queueCommands(
    all: Effects[],
    manager: EntityManager,
  ): Promise<void> {
    const queued = all.flatMap(({ cycle: { siteId }, commands }) =>
      commands.map(command => ({ ...command, siteId })),
    );
    await this.commands.add(queued, manager);
    const news = all.flatMap(({ cycle: { siteId }, urgency }) =>
      urgency ? { siteId, urgency } : [],
    );
    await this.commands.announce(news, manager);
  }

  private async markPlans(
    all: Effects[],
    manager: EntityManager,
  ): Promise<void> {
    const stale = all.filter(({ replan }) => replan);
    if (stale.length === 0) return;
    const now = new Date(this.clock.now());
    const columns = [
      stale.map(({ cycle }) => cycle.siteId),
      stale.map(({ replan }) => (replan === 'urgent' ? AT_ONCE : now)),
    ];
    await this.db.query(MARK_STALE, columns, manager);
  }

  private async keepSessions(
    { cycle: { siteId, recount }, snapshot, stays }: Effects,
    manager: EntityManager,
  ): Promise<void> {
    if (recount) {
      const pluggedInAt = MoreThanOrEqual(recount.since);
      await manager.delete(SessionEntity, { siteId, pluggedInAt });
    }
    const fullPowerW = carPowerW(snapshot.stored, snapshot.controlPlan);
    // Empty ones too: a backlog may yet show that the car charged.
    const finished = stays.flatMap(({ unpluggedAt, ...stay }) =>
      unpluggedAt !== null ? { ...stay, unpluggedAt, siteId, fullPowerW } : [],
    );
    if (finished.length === 0) return;
    await manager.upsert(SessionEntity, finished, ['siteId', 'pluggedInAt']);
  }

  private async raiseNotices(
    { cycle: { siteId }, snapshot: { controlPlan }, notices }: Effects,
    manager: EntityManager,
  ): Promise<void> {
    if (notices.length === 0) return;
    // No notice names an amount of money.
    const { timezone } = controlPlan.setup;
    const format = createFormats({ timezone, currency: DEFAULT_CURRENCY });
    for (const notice of notices) {
      await this.notifier.raise(
        { ...notice, siteId, body: notice.body(format) },
        manager,
      );
    }
  }
}
