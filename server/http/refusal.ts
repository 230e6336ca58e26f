import type { ErrorWord } from '@route-map/core';

export const STATUS_OF: Record<ErrorWord, number> = {
  invalid: 400,
  unauthorized: 401,
  not_owner: 403,
  limit_reached: 403,
  not_found: 404,
  code_not_found: 404,
  code_removed: 404,
  own_map: 409,
  stale_version: 409,
  map_deleted: 410,
  too_large: 413,
  key_reused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** Thrown anywhere under a route to answer `{error, message}`. It also rolls back an open transaction. */
export class Refusal extends Error {
  readonly word: ErrorWord;
  readonly retryAfterSeconds: number | undefined;

  constructor(word: ErrorWord, message: string, retryAfterSeconds?: number) {
    super(message);
    this.word = word;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
