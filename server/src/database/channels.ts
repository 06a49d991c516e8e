import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type { PoolClient } from 'pg';
import { DataSource, type EntityManager } from 'typeorm';
import { Database, prepared } from './database.ts';

const RECONNECT_DELAY_MS = 250;
const NOTIFY = prepared('notify', 'SELECT pg_notify($1, $2)');

interface ChannelListener {
  onMessage: (payload: string) => unknown;
  /** The link was down for a while, so messages may have been missed. */
  onReconnect?: () => unknown;
}

/** Messages to every process on the database, by LISTEN and NOTIFY. */
@Injectable()
export class Channels implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(Channels.name);
  private readonly listeners = new Map<string, ChannelListener[]>();
  private retry: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly dataSource: DataSource,
    private readonly db: Database,
  ) {}

  /** Call it from `onModuleInit`. */
  listen(channel: string, listener: ChannelListener): void {
    const others = this.listeners.get(channel) ?? [];
    this.listeners.set(channel, [...others, listener]);
  }

  /** With a transaction's `manager`, the message goes out when that commits. */
  async notify(
    channel: string,
    payload: string,
    manager?: EntityManager,
  ): Promise<void> {
    await this.db.query(NOTIFY, [channel, payload], manager);
  }

  async onApplicationBootstrap(): Promise<void> {
    if (this.listeners.size > 0) await this.connect();
  }

  onModuleDestroy(): void {
    this.isClosed = true;
    clearTimeout(this.retry);
  }

  /** Keeps one of the pool's connections until it is cut or the pool closes. */
  private async connect(): Promise<void> {
    const runner = this.dataSource.createQueryRunner();
    try {
      const client: PoolClient = await runner.connect();
      for (const channel of this.listeners.keys()) {
        await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
      }
      client.once('end', () => this.reconnectSoon());
      client.on('notification', ({ channel, payload = '' }) => {
        for (const listener of this.listeners.get(channel) ?? []) {
          void this.tell(() => listener.onMessage(payload));
        }
      });
    } catch (error) {
      await runner.release();
      throw error;
    }
  }

  private reconnectSoon(): void {
    if (this.isClosed) return;
    this.retry = setTimeout(() => {
      this.connect().then(
        () => this.announceReconnection(),
        () => this.reconnectSoon(),
      );
    }, RECONNECT_DELAY_MS);
  }

  private announceReconnection(): void {
    this.logger.warn('Listening to the database again');
    for (const listener of [...this.listeners.values()].flat()) {
      void this.tell(() => listener.onReconnect?.());
    }
  }

  private async tell(listener: () => unknown): Promise<void> {
    try {
      if (!this.isClosed) await listener();
    } catch (error) {
      this.logger.error('A channel listener failed', error);
    }
  }
}
