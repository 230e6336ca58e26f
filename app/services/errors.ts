import type { ErrorWord } from '@route-map/core';
import { reportError } from './crashes';

export type FailureReason = ErrorWord | 'offline' | 'cancelled' | 'storage' | 'damaged' | 'keychain';

/** Every failure that a screen should expect. Its message is fit to show. */
export class ServiceError extends Error {
  readonly reason: FailureReason;
  /** How long the server asked to be left alone, in milliseconds. */
  readonly retryAfter: number;

  constructor(
    reason: FailureReason,
    message: string,
    details: { cause?: unknown; retryAfter?: number } = {},
  ) {
    super(message, { cause: details.cause });
    this.name = 'ServiceError';
    this.reason = reason;
    this.retryAfter = details.retryAfter ?? 0;
  }
}

export function offlineError(cause?: unknown): ServiceError {
  return new ServiceError('offline', 'Offline – try again', { cause });
}

export function storageError(cause: unknown): ServiceError {
  return new ServiceError('storage', 'Could not save on this device. Free some space and try again.', {
    cause,
  });
}

export function failedWith(error: unknown, ...reasons: FailureReason[]): error is ServiceError {
  return error instanceof ServiceError && reasons.includes(error.reason);
}

/** For work in the background, which tries again by itself: only a fault in the app is worth a report. */
export function reportUnexpected(error: unknown): void {
  if (!(error instanceof ServiceError)) reportError(error);
}
