import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR, MINUTE, SECOND } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { RetryLaterError } from '../http/errors.ts';
import { Jobs } from '../jobs/jobs.ts';
import { fingerprint } from '../secrets/secrets.ts';
import { type LimitName, LIMITS } from './limits.ts';

/** Each limit, and whom it is counted for: an e-mail address, an IP or an id. */
type Subjects = [limit: LimitName, subject: string][];

interface Tally {
  count: number;
  resetsAt: Date;
}

const COUNT = `
  INSERT INTO attempts AS held (key, count, resets_at) VALUES ($1, 1, $3)
  ON CONFLICT (key) DO UPDATE SET
    count = CASE WHEN held.resets_at > $2 THEN held.count + 1 ELSE 1 END,
    resets_at = CASE WHEN held.resets_at > $2 THEN held.resets_at ELSE $3 END
  RETURNING count, resets_at AS "resetsAt"`;

const READ = `
  SELECT count, resets_at AS "resetsAt" FROM attempts
  WHERE key = $1 AND resets_at > $2`;

/** Limits on tries. They are counted in the database, so all processes agree. */
@Injectable()
export class AttemptLimiter implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'forget-attempts',
      everyMs: HOUR,
      run: () =>
        this.db.query('DELETE FROM attempts WHERE resets_at <= $1', [
          new Date(this.clock.now()),
        ]),
    });
  }

  /** Counts one use, and throws a 429 if that is one too many. */
  async spend(subjects: Subjects): Promise<void> {
    const now = this.clock.now();
    for (const [limit, subject] of subjects) {
      const { max, windowMs } = LIMITS[limit];
      const [tally] = await this.db.query<Tally>(COUNT, [
        keyOf(limit, subject),
        new Date(now),
        new Date(now + windowMs),
      ]);
      if (tally && tally.count > max) throw this.tooMany(tally);
    }
  }

  /** Checks a guess at a secret. Only a wrong one, which finds nothing, counts. */
  async guess<Found>(
    subjects: Subjects,
    check: () => Promise<Found>,
  ): Promise<Found> {
    await this.requireTriesLeft(subjects);
    const found = await check();
    // Guesses sent all at once pass the first check together, so a right one
    // must also come before the wrong ones have used the limit up.
    if (found) await this.requireTriesLeft(subjects);
    else await this.spend(subjects);
    return found;
  }

  private async requireTriesLeft(subjects: Subjects): Promise<void> {
    for (const [limit, subject] of subjects) {
      const [tally] = await this.db.query<Tally>(READ, [
        keyOf(limit, subject),
        new Date(this.clock.now()),
      ]);
      if (tally && tally.count >= LIMITS[limit].max) throw this.tooMany(tally);
    }
  }

  private tooMany({ resetsAt }: Tally): RetryLaterError {
    const waitMs = resetsAt.getTime() - this.clock.now();
    const format = new Intl.RelativeTimeFormat('en');
    const when =
      waitMs > HOUR
        ? format.format(Math.ceil(waitMs / HOUR), 'hour')
        : format.format(Math.ceil(waitMs / MINUTE), 'minute');
    return new RetryLaterError(
      429,
      'too_many_tries',
      `Too many tries. Try again ${when}.`,
      Math.ceil(waitMs / SECOND),
    );
  }
}

/** Hashed, so that the table holds no addresses. */
function keyOf(limit: LimitName, subject: string): string {
  return fingerprint(`${limit}:${subject}`);
}
