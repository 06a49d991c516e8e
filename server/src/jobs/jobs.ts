import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';

interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  everyMs: number;
  /** Every process runs it. Long work ends early once `stopping` is aborted. */
  run: (stopping: AbortSignal) => Promise<unknown>;
}

interface Entry {
  job: Job;
  /** Settles, and never fails, once every run asked for so far is over. */
  idle: Promise<unknown>;
  /** A run that has not begun, which further requests share. */
  waiting?: Promise<void>;
  timer?: NodeJS.Timeout;
}

/** Periodic work. Within a process, a job never overlaps itself. */
@Injectable()
export class Jobs implements OnModuleDestroy {
  private readonly logger = new Logger(Jobs.name);
  private readonly entries = new Map<string, Entry>();
  private readonly shutdown = new AbortController();
  private forwardWake: ((name: string) => void) | undefined;

  /** Call it from `onModuleInit`. */
  register(job: Job): void {
    if (this.entries.has(job.name)) {
      throw new Error(`Two jobs are named ${job.name}`);
    }
    this.entries.set(job.name, { job, idle: Promise.resolve() });
  }

  startTimers(): void {
    for (const entry of this.entries.values()) void this.repeat(entry);
  }

  /** Runs one job, or each in turn, and passes its error on. */
  async runNow(name?: string): Promise<void> {
    const entries = name ? [this.entry(name)] : this.entries.values();
    for (const entry of entries) await this.enqueue(entry);
  }

  /** Asks for a run ahead of the timer, without waiting for it. */
  wake(name: string): void {
    const entry = this.entry(name);
    if (this.forwardWake) this.forwardWake(name);
    else if (!entry.waiting) void this.runAndLog(entry);
  }

  /** For when the jobs run on another thread. */
  redirectWakes(forward: (name: string) => void): void {
    this.forwardWake = forward;
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    for (const { timer, idle } of this.entries.values()) {
      clearTimeout(timer);
      await idle;
    }
  }

  private entry(name: string): Entry {
    const entry = this.entries.get(name);
    if (!entry) throw new Error(`No job is named ${name}`);
    return entry;
  }

  private async repeat(entry: Entry): Promise<void> {
    await this.runAndLog(entry);
    if (this.shutdown.signal.aborted) return;
    entry.timer = setTimeout(() => void this.repeat(entry), entry.job.everyMs);
  }

  private runAndLog(entry: Entry): Promise<void> {
    return this.enqueue(entry).catch(error =>
      this.logger.error(`The job ${entry.job.name} failed`, error),
    );
  }

  private enqueue(entry: Entry): Promise<void> {
    const { signal } = this.shutdown;
    entry.waiting ??= entry.idle.then(async () => {
      entry.waiting = undefined;
      if (!signal.aborted) await entry.job.run(signal);
    });
    entry.idle = entry.waiting.catch(() => undefined);
    return entry.waiting;
  }
}
