import { isDatabaseAway } from '../database/failures.ts';
import { serverBusy } from '../http/errors.ts';

interface BatcherOptions<Item, Result> {
  /** Does the work for many items, whose callers all get its result. */
  run: (items: Item[]) => Promise<Result>;
  /** How long an item waits for company. */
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
    if (this.isGathering) return;
    this.isGathering = true;
    setTimeout(() => {
      this.isGathering = false;
      this.startBatches();
    }, this.options.gatherMs);
  }

  private startBatches(): void {
    const { maxBatchSize, maxBatchesAtOnce } = this.options;
    while (this.waiting.length > 0 && this.batchesUnderWay < maxBatchesAtOnce) {
      this.batchesUnderWay++;
      void this.settle(this.waiting.splice(0, maxBatchSize)).then(() => {
        this.batchesUnderWay--;
        this.startBatches();
      });
    }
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
