import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Database } from '../db/database.ts';
import { isDatabaseDown } from '../db/failures.ts';
import { startOnDemand, workerFile } from '../geodata/thread.ts';
import type { Log } from '../log.ts';
import { chooseExtract, storeBatch, trimEarlierExtracts, type Extract } from './queries.ts';

/** Small, because the embedded database holds up the whole server while it writes. */
const BATCH_SIZE = 100;
const RETRY_MS = 2000;
const PROGRESS_MS = 5000;

export interface ImportJob {
  db: Database;
  file: string;
  log: Pick<Log, 'info' | 'warn'>;
  signal: AbortSignal;
}

/** Also checks how the file begins: given anything else, the parser would take all of it into memory. */
async function fingerprint({ file, signal }: ImportJob): Promise<string> {
  const hash = createHash('sha256');
  let isExtract: boolean | undefined;
  for await (const chunk of createReadStream(file, { signal }) as AsyncIterable<Buffer>) {
    isExtract ??= chunk.subarray(0, 32).includes('OSMHeader');
    if (!isExtract) break;
    hash.update(chunk);
  }
  if (!isExtract) throw new Error('The file is not an OpenStreetMap extract in the PBF format');
  return hash.digest('hex');
}

/** Runs one step, after letting waiting requests go first, and again for as long as the database is down. */
async function patiently<Result>({ log, signal }: ImportJob, step: () => Promise<Result>): Promise<Result> {
  for (;;) {
    await setImmediate(undefined, { signal });
    try {
      return await step();
    } catch (error) {
      if (!isDatabaseDown(error)) throw error;
      log.warn({ err: error }, 'The import of places waits for the database');
      await setTimeout(RETRY_MS, undefined, { signal });
    }
  }
}

function progressLog({ log }: ImportJob, message: string): (share: number) => void {
  let loggedAt = -Infinity;
  return (share) => {
    if (performance.now() - loggedAt < PROGRESS_MS) return;
    loggedAt = performance.now();
    log.info({ percent: Math.floor(share * 100) }, message);
  };
}

async function storeTheRest(job: ImportJob, start: Extract): Promise<void> {
  const { db, file, signal } = job;
  const thread = startOnDemand(workerFile('extract', import.meta.url));
  try {
    thread.on('message', progressLog(job, 'Reading places'));
    const total = (await thread.run(file, { name: 'readExtract', signal }).catch((cause: unknown) => {
      throw new Error('The file is damaged or cut short', { cause });
    })) as number;
    const report = progressLog(job, 'Storing places');
    let extract: Extract | undefined = start;
    do {
      const before: Extract = { ...extract, total };
      const batch = await thread.run({ after: before.stored, count: BATCH_SIZE }, { name: 'takeBatch' });
      extract = await patiently(job, () => storeBatch(db, before, batch as string));
      if (!extract) throw new Error('A process that started later has another file');
      report(extract.stored / total);
    } while (extract.stored < total);
  } finally {
    await thread.destroy();
  }
}

/** Takes up where any earlier import of the same file stopped. Several processes may run it at once. */
export async function importExtract(job: ImportJob): Promise<void> {
  const sha256 = await fingerprint(job);
  const extract = await patiently(job, () => chooseExtract(job.db, sha256));
  if (extract.stored !== extract.total) await storeTheRest(job, extract);
  while (await patiently(job, () => trimEarlierExtracts(job.db, extract)));
  job.log.info('Places are ready to search');
}
