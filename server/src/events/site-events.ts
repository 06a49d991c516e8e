import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
} from '@nestjs/common';
import type { GatewayMessage } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import type { SiteEntity } from '../sites/site.entity.ts';

/** A site's newest message, just measured and committed. Never a backlog's. */
export interface FreshMessage {
  siteId: string;
  message: GatewayMessage;
  /** Its receipt, if the gateway is new to the site, was offline or has restarted. */
  cameBackAt?: Instant;
}

export interface SiteEventPayloads {
  /** At most one a site. */
  messages: FreshMessage[];
  /** Older reports of a charger were stored, the earliest stamped `from`. */
  backlog: { siteId: string; from: Instant }[];
  siteChanged: { siteId: string; changed: (keyof SiteEntity)[] };
  pricesChanged: { siteId: string } | { zone: string };
}

type EventName = keyof SiteEventPayloads;
type Listener<Name extends EventName> = (
  payload: SiteEventPayloads[Name],
) => unknown;

/** Tells features of committed changes, within the process that made them. */
@Injectable()
export class SiteEvents implements BeforeApplicationShutdown {
  private readonly logger = new Logger(SiteEvents.name);
  private readonly underWay = new Set<Promise<unknown>>();
  private readonly listeners: { [Name in EventName]: Listener<Name>[] } = {
    messages: [],
    backlog: [],
    siteChanged: [],
    pricesChanged: [],
  };

  on<Name extends EventName>(name: Name, listener: Listener<Name>): void {
    this.listeners[name].push(listener);
  }

  /** From now on only `forward` hears the event, in place of its listeners. */
  redirect<Name extends EventName>(name: Name, forward: Listener<Name>): void {
    this.listeners[name].splice(0, Infinity, forward);
  }

  /** Resolves when every listener is done. Their errors are only logged. */
  async emit<Name extends EventName>(
    name: Name,
    payload: SiteEventPayloads[Name],
  ): Promise<void> {
    const done = Promise.all(
      this.listeners[name].map(async listener => {
        try {
          await listener(payload);
        } catch (error) {
          this.logger.error(`A listener to ${name} failed`, error);
        }
      }),
    );
    this.underWay.add(done);
    await done;
    this.underWay.delete(done);
  }

  /** Resolves once no listener is at work. */
  async settled(): Promise<void> {
    while (this.underWay.size > 0) await Promise.all(this.underWay);
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.settled();
  }
}
