import type { Timing } from '../../config/timing';
import { failedWith, ServiceError } from '../errors';
import { createTurns } from '../scheduling';

/** The server allows ten unknown codes a minute. The rest are left for codes that the user types. */
const MISSES = { closed: 5, open: 7 };

export type MissBudget = (code: string, isOpen: boolean, download: () => Promise<void>) => Promise<void>;

/**
 * Paces the downloads of held codes that the server has no subscription for. After a restore from backup it may
 * know none of them, and asking for all at once would count as guessing.
 */
export function createMissBudget(timing: Timing): MissBudget {
  const missedAt = new Map<string, number>();
  const inTurn = createTurns();

  return (code, isOpen, download) =>
    inTurn('download', async () => {
      const now = Date.now();
      const pause = isOpen ? timing.missWindow : timing.unknownCodeRetry;
      const unknown = (retryAfter: number): ServiceError =>
        new ServiceError('code_not_found', 'Code not found', { retryAfter });

      const rest = (missedAt.get(code) ?? -Infinity) + pause - now;
      if (rest > 0) throw unknown(rest);
      const recent = [...missedAt.values()].filter((time) => time > now - timing.missWindow);
      if (recent.length >= (isOpen ? MISSES.open : MISSES.closed)) {
        const retryAfter = Math.min(...recent) + timing.missWindow - now;
        throw new ServiceError('rate_limited', 'Too many unknown codes', { retryAfter });
      }
      try {
        await download();
      } catch (error) {
        if (!failedWith(error, 'code_not_found')) throw error;
        missedAt.set(code, Date.now());
        throw unknown(pause);
      }
    });
}
