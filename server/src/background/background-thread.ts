import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Batcher } from '../batching/batcher.ts';
import { isDatabaseAway } from '../database/failures.ts';
import { type SiteEventPayloads, SiteEvents } from '../events/site-events.ts';
import { Jobs } from '../jobs/jobs.ts';
import { Settings } from '../settings/settings.ts';

/** Beside this file, in the source and in the build. */
const ENTRY = new URL(`main${extname(import.meta.url)}`, import.meta.url);

/** The events whose listeners no request waits for. */
const BACKGROUND_EVENTS = ['messages', 'backlog'] as const;
type BackgroundEvent = (typeof BACKGROUND_EVENTS)[number];

interface ForwardedEvent {
  event: BackgroundEvent;
  payload: SiteEventPayloads[BackgroundEvent];
}

export type ThreadMessage =
  | { kind: 'emit'; events: ForwardedEvent[] }
  | { kind: 'wake'; job: string }
  | { kind: 'stop' };

/**
 * Moves the jobs and the control loop to a thread of their own, so that no reply
 * waits for a roll-up or a plan. That thread loads the same modules and, like
 * another process, shares only the database.
 */
@Injectable()
export class BackgroundThread implements OnApplicationShutdown {
  private worker: Worker | undefined;

  /** Waking the thread for each of ingest's commits would slow ingest down. */
  private readonly forwarded = new Batcher<ForwardedEvent, void>({
    run: async events => this.post({ kind: 'emit', events }),
    gatherMs: 50,
    maxBatchSize: 100,
    maxBatchesAtOnce: 1,
    maxWaiting: Infinity,
  });

  constructor(
    private readonly settings: Settings,
    private readonly jobs: Jobs,
    private readonly events: SiteEvents,
  ) {}

  /** Until then listeners run on this thread, and a job only when asked to. */
  start(): void {
    this.spawn();
    this.jobs.redirectWakes(job => this.post({ kind: 'wake', job }));
    for (const event of BACKGROUND_EVENTS) {
      this.events.redirect(event, payload =>
        this.forwarded.add({ event, payload }),
      );
    }
  }

  async onApplicationShutdown(): Promise<void> {
    if (!this.worker) return;
    this.post({ kind: 'stop' });
    await once(this.worker, 'exit');
  }

  private spawn(): void {
    this.worker = new Worker(ENTRY, { workerData: this.settings });
    this.worker.on('error', error => {
      // The database can go away while the thread loads. All else ends the process.
      if (!isDatabaseAway(error)) throw error;
      this.spawn();
    });
  }

  private post(message: ThreadMessage): void {
    this.worker?.postMessage(message);
  }
}
