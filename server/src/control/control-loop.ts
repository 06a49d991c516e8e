import { Injectable } from '@nestjs/common';
import type { ControlState } from '@noonwatt/core/control-loop';
import { Batcher } from '../batching/batcher.ts';
import { serverBusy } from '../http/index.ts';
import { Jobs } from '../jobs/jobs.ts';
import { RENEWAL_JOB } from '../planning/plans.queries.ts';
import { EffectsWriter } from './effects-writer.ts';
import { Snapshots } from './snapshots.ts';
import { type Effects, effectsOf, type Cycle } from './cycle.ts';

/** So many decisions keep the event loop for a few milliseconds. */
export const SITES_A_BATCH = 100;
/** A cycle starts over when another process got to its site first. */
const MAX_RESTARTS = 10;

type Result = { controlState: ControlState } | { error: unknown };

/** Runs sites' cycles in batches: read, decide, and commit what changed. */
@Injectable()
export class ControlLoop {
  private readonly cycles = new Batcher<Cycle, Map<Cycle, Result>>({
    run: cycles => this.runAll(cycles),
    gatherMs: 0,
    maxBatchSize: SITES_A_BATCH,
    maxBatchesAtOnce: 1,
    maxWaiting: 10 * SITES_A_BATCH,
  });

  constructor(
    private readonly snapshots: Snapshots,
    private readonly writer: EffectsWriter,
    private readonly jobs: Jobs,
  ) {}

  async run(cycle: Cycle): Promise<ControlState> {
    const result = (await this.cycles.add(cycle)).get(cycle);
    if (!result) throw serverBusy();
    if ('error' in result) throw result.error;
    return result.controlState;
  }

  private async runAll(cycles: Cycle[]): Promise<Map<Cycle, Result>> {
    const results = new Map<Cycle, Result>();
    let restarts = 0;
    while (results.size < cycles.length && restarts <= MAX_RESTARTS) {
      const waiting = cycles.filter(cycle => !results.has(cycle));
      const decided = await this.decide(waiting, results);
      const overtaken = await this.writer.commit(decided);
      if (overtaken.length > 0) restarts++;
      for (const effects of decided) {
        if (!overtaken.includes(effects)) results.set(effects.cycle, effects);
      }
      if (decided.some(({ replan }) => replan)) this.jobs.wake(RENEWAL_JOB);
    }
    return results;
  }

  /** Runs each site's first cycle. One that fails gets its result at once. */
  private async decide(
    cycles: Cycle[],
    results: Map<Cycle, Result>,
  ): Promise<Effects[]> {
    const firstBySite = new Map(
      cycles.toReversed().map(cycle => [cycle.siteId, cycle]),
    );
    const decided: Effects[] = [];
    for (const snapshot of await this.snapshots.readAll([
      ...firstBySite.keys(),
    ])) {
      const cycle = firstBySite.get(snapshot.siteId);
      if (!cycle) continue;
      try {
        decided.push(effectsOf(cycle, snapshot));
      } catch (error) {
        results.set(cycle, { error });
      }
    }
    return decided;
  }
}
