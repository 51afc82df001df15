import pg from 'pg';

export class DatabaseUnavailableError extends Error {}

/** SQLSTATE: connection exception, insufficient resources, operator intervention, read-only. */
const OUTAGE_CODE_PATTERN = /^(08|53|57|25006)/;
const UNIQUE_VIOLATION = '23505';

/** For a failure to connect, whatever its cause. The message never includes the address's password. */
export function createUnavailableError(error: unknown): DatabaseUnavailableError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new DatabaseUnavailableError(
    `Cannot reach PostgreSQL at DATABASE_URL: ${message || code}`,
    { cause: error },
  );
}

/** Separates outages from errors in a statement. `pg` reports a lost connection as a plain Error. */
export function translateDriverError(error: unknown): unknown {
  const isOutage =
    error instanceof pg.DatabaseError
      ? error.severity === 'FATAL' || OUTAGE_CODE_PATTERN.test(error.code ?? '')
      : !(error instanceof TypeError);
  return isOutage ? createUnavailableError(error) : error;
}

/** A `catch` handler that turns a statement's unique violation into an empty result. */
export function ignoreUniqueViolation(error: unknown): never[] {
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return [];
  }
  throw error;
}
