import path from 'node:path';
import { Piscina } from 'piscina';

/** Well above what any of these threads keeps. Without a limit, garbage piles up to several times that. */
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 320 };

/**
 * The file of a `*.worker.ts` module that lies beside the caller. In the bundled server the caller's
 * `import.meta.url` is the bundle's, and each worker is a `.js` file next to it.
 */
export function workerFile(name: string, callerUrl: string): URL {
  return new URL(`${name}.worker${path.extname(callerUrl)}`, callerUrl);
}

/** One thread that runs the worker's default export. It starts with its first task, and anew after a crash. */
export function startOnDemand<Task, Result>(file: URL, idleTimeout = Infinity): Piscina<Task, Result> {
  return new Piscina({
    filename: file.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    recordTiming: false,
    resourceLimits: HEAP,
  });
}
