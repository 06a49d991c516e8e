import {
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';

/** SQLSTATE: lost connections, exhausted resources, shutdowns, closed databases. */
const AWAY_STATE = /^(08...|53...|57P0.|55000)$/;
const NETWORK_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;
/** The driver gives these failures no code. */
const AWAY_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;
/** SQLSTATE: a serialisation failure, a deadlock, a lock not had in time. */
const CONTENTION_STATE = /^(40001|40P01|55P03)$/;
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDatabaseAway(error: unknown): boolean {
  return (
    AWAY_STATE.test(codeOf(error)) ||
    NETWORK_CODE.test(codeOf(error)) ||
    // TypeORM releases a transaction's runner when its connection is cut.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    (error instanceof Error && AWAY_MESSAGE.test(error.message))
  );
}

export function isContention(error: unknown): boolean {
  return CONTENTION_STATE.test(codeOf(error));
}

/** The row that a write refers to was deleted meanwhile. */
export function isMissingReference(error: unknown): boolean {
  return codeOf(error) === FOREIGN_KEY_VIOLATION;
}

export function isDuplicate(error: unknown): boolean {
  return codeOf(error) === UNIQUE_VIOLATION;
}
