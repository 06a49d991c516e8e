import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { ACK_TIMEOUT_MS, type Command } from '@noonwatt/core/contract';
import { Batcher } from '../batching/batcher.ts';
import { Clock } from '../clock/clock.ts';
import { Channels } from '../database/channels.ts';
import { Database } from '../database/database.ts';
import * as sql from './commands.queries.ts';
import { Pacer } from './pacer.ts';
import type { Poll } from './poll.ts';

type HandedOut = sql.CommandRow & { gatewayId: string };

/** Gateways' long polls. They wait in memory, without a database connection. */
@Injectable()
export class CommandPolls implements OnModuleInit, OnModuleDestroy {
  private readonly byGateway = new Map<string, Poll>();
  private readonly handOuts = new Batcher<string, Map<string, Command[]>>({
    run: gatewayIds => this.handOut(gatewayIds),
    gatherMs: 10,
    maxBatchSize: 200,
    maxBatchesAtOnce: 2,
    maxWaiting: 50_000,
  });
  /** A whole fleet switches when cheap time begins, and each wake brings more calls. */
  private readonly routineWakes = new Pacer<string>({
    release: gatewayId => this.wake(gatewayId),
    itemsATurn: 10,
    turnMs: 20,
  });
  private isClosing = false;

  constructor(
    private readonly db: Database,
    private readonly channels: Channels,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.channels.listen(sql.CHANNELS.urgent, {
      onMessage: gatewayId => this.wake(gatewayId),
      onReconnect: () => this.byGateway.forEach(poll => poll.wake()),
    });
    this.channels.listen(sql.CHANNELS.routine, {
      onMessage: gatewayId => {
        if (this.byGateway.has(gatewayId)) this.routineWakes.add(gatewayId);
      },
    });
  }

  onModuleDestroy(): void {
    this.isClosing = true;
    this.routineWakes.stop();
    this.byGateway.forEach(poll => poll.end());
  }

  /** The gateway's queued commands, now sent; none if the poll ends first. */
  async answer(gatewayId: string, poll: Poll): Promise<Command[]> {
    // An earlier poll that is still open has a dead link, and would swallow them.
    this.byGateway.get(gatewayId)?.end();
    this.byGateway.set(gatewayId, poll);
    try {
      do {
        const commands = (await this.handOuts.add(gatewayId)).get(gatewayId);
        if (commands) return commands;
      } while (!this.isClosing && (await poll.isWoken()));
      return [];
    } finally {
      poll.end();
      if (this.byGateway.get(gatewayId) === poll) {
        this.byGateway.delete(gatewayId);
      }
    }
  }

  private wake(gatewayId: string): void {
    this.byGateway.get(gatewayId)?.wake();
  }

  /** By gateway. One that has none is left out. */
  private async handOut(gatewayIds: string[]): Promise<Map<string, Command[]>> {
    const now = this.clock.now();
    const rows = await this.db.query<HandedOut>(sql.HAND_OUT, [
      gatewayIds,
      new Date(now),
      new Date(now + ACK_TIMEOUT_MS),
    ]);
    const commands = new Map<string, Command[]>();
    for (const { gatewayId, ...row } of rows) {
      const earlier = commands.get(gatewayId) ?? [];
      commands.set(gatewayId, [...earlier, sql.toCommand(row)]);
    }
    return commands;
  }
}
