import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ErrorReply } from '@route-map/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseDown } from '../db/failures.ts';
import { Refusal, STATUS_OF } from './refusal.ts';

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const [problem] = error.validation ?? [];
  if (problem) {
    const field = problem.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new Refusal('invalid', `${field}: ${problem.message}`);
  }
  if (error.statusCode === 413) {
    return new Refusal(
      'too_large',
      `A request may have at most ${request.routeOptions.bodyLimit / 1024} KB.`,
    );
  }
  if (error.statusCode === 415) return new Refusal('invalid', 'Send the body as application/json.');
  if (error.statusCode === 404) return new Refusal('not_found', 'There is nothing at this address.');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);

  request.log.error({ err: error, req: request }, 'A request failed');
  return isDatabaseDown(error)
    ? new Refusal('unavailable', 'The database is not answering. Try again shortly.', 2)
    : new Refusal('internal', 'The server failed. Its log has the details.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { word, message, retryAfterSeconds } = toRefusal(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (word === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.removeHeader('etag').removeHeader('content-encoding');
  reply.status(STATUS_OF[word]).header('cache-control', 'no-store').type('application/json');
  reply.send({ error: word, message } satisfies ErrorReply);
}

/** For requests that Node cannot parse, and that therefore reach no route. */
export function answerUnreadable(error: ConnectionError, socket: Socket): void {
  const [status, reply]: [number, ErrorReply] =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? [431, { error: 'too_large', message: 'The address and headers are too long.' }]
      : [400, { error: 'invalid', message: 'The request is not valid HTTP, or did not arrive in time.' }];
  const body = JSON.stringify(reply);
  const headers = `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}
