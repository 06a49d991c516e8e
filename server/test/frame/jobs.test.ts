import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Jobs } from '../../src/jobs/jobs.ts';

const lasting = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

function startJob(run: (stopping: AbortSignal) => Promise<unknown>) {
  const jobs = new Jobs();
  jobs.register({ name: 'job', everyMs: 1000, run });
  jobs.startTimers();
  return jobs;
}

beforeEach(() => {
  Logger.overrideLogger(false);
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

it('goes on after a run that fails', async () => {
  const run = vi.fn().mockRejectedValue(new Error('No luck'));
  startJob(run);
  await vi.advanceTimersByTimeAsync(2500);
  expect(run).toHaveBeenCalledTimes(3);
});

it('answers any number of wake-ups during a run with one run after it', async () => {
  const run = vi.fn(() => lasting(100));
  const jobs = startJob(run);
  await vi.advanceTimersByTimeAsync(10);
  for (let wake = 0; wake < 5; wake++) jobs.wake('job');

  await vi.advanceTimersByTimeAsync(80);
  expect(run).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(800);
  expect(run).toHaveBeenCalledTimes(2);
});

it('lets a run finish at shutdown, and starts no other', async () => {
  const endings: boolean[] = [];
  const jobs = startJob(stopping =>
    lasting(100).then(() => endings.push(stopping.aborted)),
  );
  await vi.advanceTimersByTimeAsync(10);
  const endingsAtShutdown = jobs.onModuleDestroy().then(() => [...endings]);
  await vi.advanceTimersByTimeAsync(5000);

  expect(await endingsAtShutdown).toEqual([true]);
  expect(endings).toEqual([true]);
});
