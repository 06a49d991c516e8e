import { expect, it } from 'vitest';
import { Batcher } from '../../src/batching/batcher.ts';

it('gathers items into batches, and refuses those past its queue', async () => {
  const batcher = new Batcher<number, number[]>({
    run: async items => items,
    gatherMs: 0,
    maxBatchSize: 2,
    maxBatchesAtOnce: 1,
    maxWaiting: 3,
  });
  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(item => batcher.add(item)),
  );

  expect(results).toMatchObject([
    { value: [1, 2] },
    { value: [1, 2] },
    { value: [3] },
    { reason: { status: 503, retryAfterSeconds: 5 } },
  ]);
  expect(await batcher.add(5)).toEqual([5]);
});
