import { isDatabaseAway } from '../database/failures.ts';
import { serverBusy } from '../http/errors.ts';

interface BatcherOptions<Item, Result> {
  /** Does the work for many items, whose callers all get its result. */
  run: (items: Item[]) => Promise<Result>;
  /**
   * The least time between two batches that are not full. After a lull an item
   * goes at once, and under load each batch serves many.
   */
  gatherMs: number;
  maxBatchSize: number;
  maxBatchesAtOnce: number;
  /** Items past this are refused with a 503. */
  maxWaiting: number;
}

interface Request<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Lets requests that arrive together share one trip to the database. */
export class Batcher<Item, Result> {
  private readonly waiting: Request<Item, Result>[] = [];
  private batchesUnderWay = 0;
  private lastStart = -Infinity;
  private isGathering = false;

  constructor(private readonly options: BatcherOptions<Item, Result>) {}

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.waiting.length >= this.options.maxWaiting) throw serverBusy();
      this.waiting.push({ item, resolve, reject });
      this.gather();
    });
  }

  private gather(): void {
    const { gatherMs, maxBatchSize, maxBatchesAtOnce } = this.options;
    if (this.isGathering || this.waiting.length === 0) return;
    if (this.batchesUnderWay >= maxBatchesAtOnce) return;

    this.isGathering = true;
    const start = (): void => void this.startBatch();
    const waitMs = Math.round(this.lastStart + gatherMs - performance.now());
    if (waitMs <= 0 || this.waiting.length >= maxBatchSize) setImmediate(start);
    else setTimeout(start, waitMs);
  }

  private async startBatch(): Promise<void> {
    const batch = this.waiting.splice(0, this.options.maxBatchSize);
    this.isGathering = false;
    this.lastStart = performance.now();
    this.batchesUnderWay++;
    this.gather();
    await this.settle(batch);
    this.batchesUnderWay--;
    this.gather();
  }

  /** A batch that fails is tried again in halves, so a bad item fails alone. */
  private async settle(batch: Request<Item, Result>[]): Promise<void> {
    try {
      const result = await this.options.run(batch.map(({ item }) => item));
      for (const { resolve } of batch) resolve(result);
    } catch (error) {
      if (batch.length === 1 || isDatabaseAway(error)) {
        for (const { reject } of batch) reject(error);
        return;
      }
      const half = Math.ceil(batch.length / 2);
      await this.settle(batch.slice(0, half));
      await this.settle(batch.slice(half));
    }
  }
}
