import { Injectable } from '@nestjs/common';
import { carPowerW, isSameJson } from '@noonwatt/core/commands';
import { DEFAULT_CURRENCY } from '@noonwatt/core/contract';
import { createFormats } from '@noonwatt/core/format';
import { type EntityManager, MoreThanOrEqual } from 'typeorm';
import { SessionEntity } from '../charger/session.entity.ts';
import { Clock } from '../clock/clock.ts';
import { CommandQueue } from '../commands/command-queue.ts';
import { Database } from '../database/database.ts';
import { Notifier } from '../notifications/notifier.ts';
import { AT_ONCE, MARK_STALE } from '../planning/plans.queries.ts';
import { WRITE_LEDGERS } from './control.queries.ts';
import type { Effects } from './turn.ts';

function changesAnything({ turn, snapshot, ledger, replan }: Effects): boolean {
  return (
    Boolean(replan ?? turn.recount) || !isSameJson(ledger, snapshot.stored)
  );
}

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
      const siteIds = await this.writeLedgers(changes, manager);
      const written = changes.filter(({ turn }) => siteIds.has(turn.siteId));
      await this.queueCommands(written, manager);
      await this.markPlans(written, manager);
      for (const effects of written) {
        await this.keepSessions(effects, manager);
        await this.raiseNotices(effects, manager);
      }
      return changes.filter(({ turn }) => !siteIds.has(turn.siteId));
    });
  }

  private async writeLedgers(
    all: Effects[],
    manager: EntityManager,
  ): Promise<Set<string>> {
    const columns = [
      all.map(({ turn }) => turn.siteId),
      all.map(({ snapshot }) => snapshot.version + 1),
      all.map(({ reportedAt }) => new Date(reportedAt)),
      all.map(({ ledger }) => JSON.stringify(ledger)),
    ];
    const rows = await this.db.query<{ siteId: string }>(
      WRITE_LEDGERS,
      columns,
      manager,
    );
    return new Set(rows.map(({ siteId }) => siteId));
  }

  private queueCommands(all: Effects[], manager: EntityManager): Promise<void> {
    const queued = all.flatMap(({ turn: { siteId }, commands }) =>
      commands.map(command => ({ ...command, siteId })),
    );
    return this.commands.add(queued, manager);
  }

  private async markPlans(
    all: Effects[],
    manager: EntityManager,
  ): Promise<void> {
    const stale = all.filter(({ replan }) => replan);
    if (stale.length === 0) return;
    const now = new Date(this.clock.now());
    const columns = [
      stale.map(({ turn }) => turn.siteId),
      stale.map(({ replan }) => (replan === 'at once' ? AT_ONCE : now)),
    ];
    await this.db.query(MARK_STALE, columns, manager);
  }

  private async keepSessions(
    { turn: { siteId, recount }, snapshot, stays }: Effects,
    manager: EntityManager,
  ): Promise<void> {
    if (recount) {
      const pluggedInAt = MoreThanOrEqual(recount.since);
      await manager.delete(SessionEntity, { siteId, pluggedInAt });
    }
    const fullPowerW = carPowerW(snapshot.stored, snapshot.brief);
    // Empty ones too: a backlog may yet show that the car charged.
    const finished = stays.flatMap(({ unpluggedAt, ...stay }) =>
      unpluggedAt !== null ? { ...stay, unpluggedAt, siteId, fullPowerW } : [],
    );
    if (finished.length === 0) return;
    await manager.upsert(SessionEntity, finished, ['siteId', 'pluggedInAt']);
  }

  private async raiseNotices(
    { turn: { siteId }, snapshot: { brief }, notices }: Effects,
    manager: EntityManager,
  ): Promise<void> {
    if (!brief || notices.length === 0) return;
    // No notice names an amount of money.
    const { timezone } = brief.setup;
    const format = createFormats({ timezone, currency: DEFAULT_CURRENCY });
    for (const notice of notices) {
      await this.notifier.raise(
        { ...notice, siteId, body: notice.body(format) },
        manager,
      );
    }
  }
}
