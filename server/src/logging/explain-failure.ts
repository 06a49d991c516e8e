import { isDatabaseAway } from '../database/failures.ts';

/** Why a start or a command failed, for someone at a terminal. */
export function explainFailure(error: unknown): string {
  const reason = error instanceof Error ? error.message : String(error);
  return isDatabaseAway(error)
    ? `PostgreSQL does not answer at DATABASE_URL. ${reason}`
    : reason;
}
