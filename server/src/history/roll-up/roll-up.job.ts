import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SECOND, toIso } from '@noonwatt/core/time';
import { Clock } from '../../clock/clock.ts';
import { Database } from '../../database/database.ts';
import { Jobs } from '../../jobs/jobs.ts';
import { RecordLocks } from '../record/record-locks.ts';
import { LIST_DUE_SITES, NOTE_TURN } from './roll-up.queries.ts';
import { RollUp } from './roll-up.ts';

/** Few enough that control never waits long for the arithmetic of a batch. */
const SITES_A_BATCH = 50;

/** For how long a run goes on with backlogs before it looks at who else is due. */
const CATCH_UP_MS = 8 * SECOND;

@Injectable()
export class RollUpJob implements OnModuleInit {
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
      everyMs: 3 * SECOND,
      run: stopping => this.run(stopping),
    });
  }

  private async run(stopping: AbortSignal): Promise<void> {
    const startedAt = this.clock.now();
    const due = await this.db.query<{ id: string }>(LIST_DUE_SITES, [
      toIso(startedAt),
    ]);
    const queue = due.map(({ id }) => id);
    while (queue.length > 0 && !stopping.aborted) {
      const unfinished = await this.giveTurn(queue.splice(0, SITES_A_BATCH));
      if (this.clock.now() < startedAt + CATCH_UP_MS) queue.push(...unfinished);
    }
  }

  /** Returns the sites that have more to do, which stay due. */
  private giveTurn(siteIds: string[]): Promise<string[]> {
    return this.locks.withFreeSites(siteIds, async (sites, manager) => {
      const unfinished = await this.rollUp.takeTurn(sites, manager);
      const done = sites
        .map(({ id }) => id)
        .filter(id => !unfinished.includes(id));
      await this.db.query(NOTE_TURN, [done, toIso(this.clock.now())], manager);
      return unfinished;
    });
  }
}
