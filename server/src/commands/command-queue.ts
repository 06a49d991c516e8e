import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  type PendingCommand,
  queuedCommand,
  slotOf,
} from '@noonwatt/core/commands';
import {
  type BodyOf,
  type Command,
  commandErrors,
} from '@noonwatt/core/contract';
import { DAY, MINUTE } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Batcher } from '../batching/batcher.ts';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';
import * as sql from './commands.queries.ts';

const KEPT_FOR_MS = 2 * DAY;

/** Commands on their way, from queued to acknowledged or failed. */
@Injectable()
export class CommandQueue implements OnModuleInit {
  private readonly acknowledgements = new Batcher({
    run: (answers: sql.Acknowledgement[]) => this.close(answers),
    gatherMs: 10,
    maxBatchSize: 200,
    maxBatchesAtOnce: 1,
    maxWaiting: 20_000,
  });

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'tidy-commands',
      everyMs: MINUTE,
      run: () => this.tidy(),
    });
  }

  /** Each replaces the command that is open for its target. */
  async add(
    commands: (PendingCommand & { siteId: string })[],
    manager: EntityManager,
  ): Promise<void> {
    if (commands.length === 0) return;
    const rows = commands.map(command => ({
      ...queuedCommand(command.siteId, command),
      slot: slotOf(command.instruction),
    }));
    const targets = [rows.map(row => row.siteId), rows.map(row => row.slot)];
    await this.db.query(sql.REPLACE_OPEN, targets, manager);
    await this.db.query(sql.QUEUE, [JSON.stringify(rows)], manager);
  }

  /** Wakes the polls of the sites' gateways, in every process, on commit. */
  async announce(
    sites: { siteId: string; urgency: sql.Urgency }[],
    manager: EntityManager,
  ): Promise<void> {
    if (sites.length === 0) return;
    const columns = [
      sites.map(({ siteId }) => siteId),
      sites.map(({ urgency }) => sql.CHANNELS[urgency]),
    ];
    await this.db.query(sql.ANNOUNCE, columns, manager);
  }

  /** A failure is stored before it is told, so no late answer can undo it. */
  async findAll(ids: string[]): Promise<Map<string, Command>> {
    if (ids.length === 0) return new Map();
    await this.db.query(sql.FAIL_OVERDUE, [ids, new Date(this.clock.now())]);
    const rows = await this.db.query<sql.CommandRow>(sql.FIND, [ids]);
    return byId(rows);
  }

  async find(siteId: string | null, id: string): Promise<Command> {
    const [command] = (await this.findAll([id])).values();
    if (command?.siteId !== siteId) throw commandErrors.notFound();
    return command;
  }

  /** An answer that is late or repeated changes nothing. */
  async acknowledge(
    siteId: string | null,
    id: string,
    { ok, reason }: BodyOf<'acknowledgeCommand'>,
  ): Promise<Command> {
    const answer = { commandId: id, siteId, ok, refusal: reason || null };
    const command = (await this.acknowledgements.add(answer)).get(id);
    return command?.siteId === siteId ? command : this.find(siteId, id);
  }

  /** Gives the commands that were still open. */
  private async close(
    answers: sql.Acknowledgement[],
  ): Promise<Map<string, Command>> {
    const rows = await this.db.query<sql.CommandRow>(sql.ACKNOWLEDGE, [
      answers.map(({ commandId }) => commandId),
      JSON.stringify(answers),
      new Date(this.clock.now()),
    ]);
    return byId(rows);
  }

  private async tidy(): Promise<void> {
    const now = this.clock.now();
    await this.db.query(sql.FAIL_ALL_OVERDUE, [new Date(now)]);
    await this.db.query(sql.PURGE, [new Date(now - KEPT_FOR_MS)]);
  }
}

function byId(rows: sql.CommandRow[]): Map<string, Command> {
  return new Map(rows.map(row => [row.id, sql.toCommand(row)]));
}
