import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import pino from 'pino';
import { sqlStateOf } from './db/failures.ts';

export type Log = FastifyBaseLogger;

/** Drizzle's messages list a query's parameters, and PostgreSQL's can quote a value, so neither is kept. */
function describeError(error: unknown): object {
  const query = error instanceof DrizzleQueryError ? error.query.slice(0, 300) : undefined;
  const sqlState = sqlStateOf(error);
  if (sqlState) return { type: 'DatabaseError', sqlState, query };
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error
    ? { type: cause.name, message: cause.message, stack: cause.stack, query }
    : { type: typeof cause, query };
}

/** The route's pattern, never the URL, which holds route codes and what people search for. */
function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLog(level: string): Log {
  return pino({ level, serializers: { err: describeError, req: describeRequest } }, process.stderr);
}
