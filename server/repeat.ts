import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `task` after each pause, never two at once. The function returned stops it, and waits for a run. */
export function repeat(
  pauseMs: number,
  task: () => Promise<void>,
  onFailure: (error: unknown) => void,
): () => Promise<void> {
  const stopping = new AbortController();
  const running = (async () => {
    while (!stopping.signal.aborted) {
      try {
        await sleep(pauseMs, undefined, { signal: stopping.signal });
        await task();
      } catch (error) {
        if (!stopping.signal.aborted) onFailure(error);
      }
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
