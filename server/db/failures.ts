import { DrizzleQueryError } from 'drizzle-orm';

/** Connection, login, missing database, deadlock, read-only standby, resources, shutdown, disk. */
const PASSING_STATES = /^(08|28|3D|40|25006|53|57|58)/;

/** PostgreSQL's five-character SQLSTATE, if the database itself refused the query. */
export function sqlStateOf(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error && 'severity' in cause && 'code' in cause ? String(cause.code) : undefined;
}

/** True where the same call may well succeed later. */
export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const state = sqlStateOf(error);
  return state === undefined || PASSING_STATES.test(state);
}
