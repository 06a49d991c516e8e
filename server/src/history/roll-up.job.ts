import { Injectable, type OnModuleInit } from '@nestjs/common';
import { contains, type Interval, SECOND } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';
import { RecordLocks } from './record-locks.ts';
import { LIST_CHANGED_SITES } from './roll-up.queries.ts';
import { RollUp } from './roll-up.ts';

const SITES_A_BATCH = 40;

/**
 * A pass costs the same for one new sample a site as for five, so a large fleet
 * takes them less often. The longest pause still keeps History within a minute.
 */
const SHORTEST_PAUSE_MS = 3 * SECOND;
const LONGEST_PAUSE_MS = 30 * SECOND;
const PAUSE_MS_A_BATCH = 200;

@Injectable()
export class RollUpJob implements OnModuleInit {
  private pause: Interval = { start: 0, end: 0 };

  constructor(
    private readonly db: Database,
    private readonly locks: RecordLocks,
    private readonly rollUp: RollUp,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'roll-up',
      everyMs: SHORTEST_PAUSE_MS,
      run: stopping => this.pass(stopping),
    });
  }

  private async pass(stopping: AbortSignal): Promise<void> {
    const now = this.clock.now();
    if (contains(this.pause, now)) return;
    const changed = await this.db.query<{ id: string }>(LIST_CHANGED_SITES);
    const queue = changed.map(({ id }) => id);
    const pauseMs = Math.floor(queue.length / SITES_A_BATCH) * PAUSE_MS_A_BATCH;
    this.pause = { start: now, end: now + Math.min(pauseMs, LONGEST_PAUSE_MS) };

    while (queue.length > 0 && !stopping.aborted) {
      const unfinished = await this.locks.withFreeSites(
        queue.splice(0, SITES_A_BATCH),
        (sites, manager) => this.rollUp.takeTurn(sites, manager),
      );
      // Backlogs have the time that is left until everyone's next turn is due.
      if (this.clock.now() < now + LONGEST_PAUSE_MS) queue.push(...unfinished);
    }
  }
}
