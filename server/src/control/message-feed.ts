import { setTimeout } from 'node:timers/promises';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { hasTargets } from '@noonwatt/core/control';
import type { Instant } from '@noonwatt/core/time';
import { type FreshMessage, SiteEvents } from '../events/site-events.ts';
import { ControlLoop, SITES_A_BATCH } from './control-loop.ts';
import type { Cycle } from './cycle.ts';

/** The feed rests after each round, so that under load its batches fill up. */
const REST_A_SITE_MS = 2;
const LONGEST_REST_MS = 400;
const MAX_MESSAGES_A_CYCLE = 20;

/** Hands fresh messages to the loop. Those of one site that pile up share a cycle. */
@Injectable()
export class MessageFeed implements OnModuleInit {
  private readonly logger = new Logger(MessageFeed.name);
  private readonly waiting = new Map<string, Cycle>();
  /** Sites whose gateway came back in a cycle that failed. */
  private readonly returned = new Map<string, Instant>();
  private nextRound: Promise<void> | undefined;
  private rested: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly events: SiteEvents,
    private readonly loop: ControlLoop,
  ) {}

  onModuleInit(): void {
    this.events.on('messages', messages => this.add(messages));
  }

  private add(fresh: FreshMessage[]): Promise<void> {
    for (const { siteId, message, cameBackAt } of fresh) {
      if (!hasTargets(message)) continue;
      const earlier = this.waiting.get(siteId);
      this.waiting.set(siteId, {
        siteId,
        messages: [...(earlier?.messages ?? []), message].slice(
          -MAX_MESSAGES_A_CYCLE,
        ),
        cameBackAt:
          cameBackAt ?? earlier?.cameBackAt ?? this.returned.get(siteId),
      });
      this.returned.delete(siteId);
    }
    return (this.nextRound ??= this.rested.then(() => this.startRound()));
  }

  private startRound(): Promise<void> {
    const cycles = [...this.waiting.values()];
    this.waiting.clear();
    this.nextRound = undefined;
    const round = this.feed(cycles);
    const restMs = Math.min(LONGEST_REST_MS, cycles.length * REST_A_SITE_MS);
    this.rested = round.then(() => setTimeout(restMs));
    return round;
  }

  /** A batch at a time, so that a user's command never waits behind a fleet. */
  private async feed(cycles: Cycle[]): Promise<void> {
    for (let from = 0; from < cycles.length; from += SITES_A_BATCH) {
      const batch = cycles.slice(from, from + SITES_A_BATCH);
      const results = await Promise.allSettled(
        batch.map(cycle => this.run(cycle)),
      );
      const failures = results.filter(result => result.status === 'rejected');
      if (failures.length > 0) {
        this.logger.error(
          `Control failed for ${failures.length} sites`,
          failures[0]?.reason,
        );
      }
    }
  }

  private async run(cycle: Cycle): Promise<void> {
    try {
      await this.loop.run(cycle);
    } catch (error) {
      if (cycle.cameBackAt) this.returned.set(cycle.siteId, cycle.cameBackAt);
      throw error;
    }
  }
}
