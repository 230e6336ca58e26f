import type { Timing } from '../config/timing';

export interface Timer {
  /** Does nothing while a run is already due, so that a stream of calls cannot put it off for ever. */
  runIn(delay: number): void;
  /** Says whether a run was due. */
  cancel(): boolean;
}

export function createTimer(task: () => void): Timer {
  let handle: ReturnType<typeof setTimeout> | undefined;
  return {
    runIn(delay) {
      handle ??= setTimeout(() => {
        handle = undefined;
        task();
      }, delay);
    },
    cancel() {
      const wasDue = handle !== undefined;
      clearTimeout(handle);
      handle = undefined;
      return wasDue;
    },
  };
}

/** Jittered, so that a crowd that lost the server together does not come back together. */
export function backOff(failures: number, { firstRetry, longestRetry }: Timing): number {
  return Math.min(longestRetry, firstRetry * 2 ** failures) * (0.5 + Math.random() / 2);
}

export type Turns = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key one after another. A task with none before it starts at once. */
export function createTurns(): Turns {
  const lasts = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = lasts.get(key)?.then(task, task) ?? task();
    const leave = (): void => {
      if (lasts.get(key) === result) lasts.delete(key);
    };
    lasts.set(key, result);
    result.then(leave, leave);
    return result;
  };
}
