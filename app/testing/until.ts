import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for the expectations in `check` to hold, and gives what it returns. */
export async function until<Result>(
  check: () => Result | Promise<Result>,
  patience = 20_000,
): Promise<Result> {
  const deadline = performance.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(5);
    }
  }
}
