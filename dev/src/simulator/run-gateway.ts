import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_POLL_WAIT_SECONDS } from '@noonwatt/core/contract';
import type { SimulatedGateway } from './gateway.ts';
import type { Installation } from './installation.ts';

/** The least time from one round to the next, so that a dead link never spins. */
const ROUND_MS = 200;

/** Runs a gateway in real time. The result stops it, and waits until it has. */
export function runGateway(
  gateway: SimulatedGateway<Installation>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const repeat = async (round: () => Promise<void>): Promise<void> => {
    while (!signal.aborted) {
      await Promise.all([round().catch(onError), sleep(ROUND_MS)]);
    }
  };
  const running = Promise.all([
    repeat(() => gateway.work()),
    repeat(() => gateway.listen(MAX_POLL_WAIT_SECONDS, signal)),
  ]);

  return async () => {
    stopping.abort();
    await running;
  };
}
