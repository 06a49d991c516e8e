import { Injectable } from '@nestjs/common';
import type { Ledger } from '@noonwatt/core/commands';
import { Batcher } from '../batching/batcher.ts';
import { serverBusy } from '../http/index.ts';
import { Jobs } from '../jobs/jobs.ts';
import { RENEWAL_JOB } from '../planning/plans.queries.ts';
import { EffectsWriter } from './effects-writer.ts';
import { Snapshots } from './snapshots.ts';
import { type Effects, effectsOf, type Turn } from './turn.ts';

/** So many decisions keep the event loop for a few milliseconds. */
export const SITES_A_BATCH = 100;
/** A turn starts over when another process got to its site first. */
const MAX_RESTARTS = 10;

type Result = { ledger: Ledger } | { error: unknown };

/** Gives sites their turns, in batches: read, decide, and commit what changed. */
@Injectable()
export class ControlLoop {
  private readonly turns = new Batcher<Turn, Map<Turn, Result>>({
    run: turns => this.takeAll(turns),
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

  async take(turn: Turn): Promise<Ledger> {
    const result = (await this.turns.add(turn)).get(turn);
    if (!result) throw serverBusy();
    if ('error' in result) throw result.error;
    return result.ledger;
  }

  private async takeAll(turns: Turn[]): Promise<Map<Turn, Result>> {
    const results = new Map<Turn, Result>();
    let restarts = 0;
    while (results.size < turns.length && restarts <= MAX_RESTARTS) {
      const waiting = turns.filter(turn => !results.has(turn));
      const decided = await this.decide(waiting, results);
      const overtaken = await this.writer.commit(decided);
      if (overtaken.length > 0) restarts++;
      for (const effects of decided) {
        if (!overtaken.includes(effects)) results.set(effects.turn, effects);
      }
      if (decided.some(({ replan }) => replan)) this.jobs.wake(RENEWAL_JOB);
    }
    return results;
  }

  /** Takes each site's first turn. One that fails gets its result at once. */
  private async decide(
    turns: Turn[],
    results: Map<Turn, Result>,
  ): Promise<Effects[]> {
    const firstBySite = new Map(
      turns.toReversed().map(turn => [turn.siteId, turn]),
    );
    const decided: Effects[] = [];
    for (const snapshot of await this.snapshots.readAll([
      ...firstBySite.keys(),
    ])) {
      const turn = firstBySite.get(snapshot.siteId);
      if (!turn) continue;
      try {
        decided.push(effectsOf(turn, snapshot));
      } catch (error) {
        results.set(turn, { error });
      }
    }
    return decided;
  }
}
