import { Injectable } from '@nestjs/common';
import { ApiError, type MessageReceipt } from '@noonwatt/core/contract';
import { toIso } from '@noonwatt/core/time';
import { Batcher } from '../batching/batcher.ts';
import { Clock } from '../clock/clock.ts';
import { SiteEvents } from '../events/site-events.ts';
import { type CallingGateway, RateLimit } from '../http/index.ts';
import type { Delivery } from './delivery.ts';
import { MessageStore } from './message-store.ts';
import { SamplePartitions } from './sample-partitions.ts';
import { CLOCK_FAULT, screenMessages } from './screen-messages.ts';

/** A delivery of more messages than this is a backlog. */
const MAX_LIVE_MESSAGES = 6;

/** Eight weeks of reports at once, and then twenty times a gateway's pace. */
const MESSAGE_RATE = { burst: 500_000, perSecond: 2 };

@Injectable()
export class IngestService {
  private readonly rate = new RateLimit(MESSAGE_RATE);

  /** The access guard has gathered them already, and lets them in together. */
  private readonly live = new Batcher<Delivery, void>({
    gatherMs: 0,
    maxBatchSize: 250,
    maxBatchesAtOnce: 4,
    maxWaiting: 10_000,
    run: deliveries => this.commit(deliveries),
  });

  /** Backlogs queue apart, so that they never delay what is happening now. */
  private readonly backlogs = new Batcher<Delivery, void>({
    gatherMs: 0,
    maxBatchSize: 2,
    maxBatchesAtOnce: 2,
    maxWaiting: 500,
    run: deliveries => this.commit(deliveries),
  });

  constructor(
    private readonly store: MessageStore,
    private readonly partitions: SamplePartitions,
    private readonly events: SiteEvents,
    private readonly clock: Clock,
  ) {}

  /** Resolves once the messages are committed. Throws if none is acceptable. */
  async receive(
    gateway: CallingGateway,
    body: unknown,
  ): Promise<MessageReceipt> {
    const receivedAt = this.clock.now();
    const { accepted, refused } = screenMessages(
      body,
      gateway.serial,
      receivedAt,
    );
    const failure = accepted.length === 0 ? refused[0] : undefined;
    this.rate.spend(gateway.id, accepted.length, receivedAt);

    // A wrong clock is noted, so that the app can say why nothing comes in.
    if (!failure || failure.code === CLOCK_FAULT) {
      await this.deliver({ gateway, receivedAt, messages: accepted });
    }
    if (failure) throw new ApiError(400, failure.code, failure.message);
    return {
      serverTime: toIso(this.clock.now()),
      paired: gateway.siteId !== null,
      accepted: accepted.length,
      refused,
    };
  }

  private async deliver(delivery: Delivery): Promise<void> {
    const times = delivery.messages.map(({ at }) => at);
    if (times.length > 0) {
      await this.partitions.ensure(Math.min(...times), Math.max(...times));
    }
    const queue = times.length > MAX_LIVE_MESSAGES ? this.backlogs : this.live;
    await queue.add(delivery);
  }

  private async commit(deliveries: Delivery[]): Promise<void> {
    const { messages, backlog } = await this.store.store(deliveries);
    // Gateways wait for the commit, and not for what features make of it.
    if (messages.length > 0) void this.events.emit('messages', messages);
    if (backlog.length > 0) void this.events.emit('backlog', backlog);
  }
}
