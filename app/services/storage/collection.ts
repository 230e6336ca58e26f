import { dequal } from 'dequal/lite';
import { z } from 'zod';
import type { Timing } from '../../config/timing';
import { reportError } from '../crashes';
import type { Shelf, SmallStorage } from '../device/device';
import { ServiceError, storageError } from '../errors';
import { createTimer, createTurns } from '../scheduling';
import { FORMAT, formatSchema } from './formats';
import { parseStored } from './json';

interface CollectionOptions<Doc, Summary> {
  shelf: Shelf;
  small: SmallStorage;
  indexKey: string;
  timing: Timing;
  schema: z.ZodType<Doc>;
  summarySchema: z.ZodType<Summary>;
  summarise(doc: Doc, key: string): Summary;
  /** Joins this tab's document with the one that another tab has stored. Both began as `base`. */
  reconcile(versions: { base: Doc; mine: Doc; theirs: Doc }): Doc;
  /** Whether unsaved changes bring back a document that another tab has deleted. */
  editsOutliveDeletion: boolean;
  onListing(listing: { summaries: Summary[]; damaged: string[]; saveError: string | null }): void;
  /** A document in memory has changed, or is gone. */
  onDocument(key: string): void;
}

export interface Collection<Doc, Summary> {
  /** Lists the shelf from the index, and reads only the documents that the index is behind on. */
  load(): Promise<void>;
  /** Takes in what another tab has stored. */
  refresh(): Promise<void>;
  summaryOf(key: string): Summary | undefined;
  /** The document, if it has been read or written since the start. */
  peek(key: string): Doc | undefined;
  get(key: string): Promise<Doc>;
  /** Changes memory only. The summary and the write follow shortly. */
  put(key: string, doc: Doc): void;
  /** Brings the key's summary up to date without waiting for its write. */
  list(key: string): void;
  /** Writes all that is unsaved. A failure shows as `saveError`, and the next flush tries again. */
  flush(): Promise<void>;
  /** As `flush`, and the index too. */
  close(): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

interface Entry<Doc, Summary> {
  revision: number;
  /** Null where the stored text cannot be read. */
  summary: Summary | null;
  doc?: Doc;
  /** What the shelf holds at `revision`. */
  saved?: Doc;
  failure?: ServiceError;
}

/** The maps of one shelf: kept in memory once read, saved soon after each change, and listed from an index. */
export function createCollection<Doc, Summary extends { updatedAt: number }>(
  options: CollectionOptions<Doc, Summary>,
): Collection<Doc, Summary> {
  const { shelf, small, indexKey, timing } = options;
  const indexSchema = z.object({
    format: formatSchema,
    rows: z.array(z.tuple([z.string(), z.number(), options.summarySchema])),
  });
  const entries = new Map<string, Entry<Doc, Summary>>();
  const inTurn = createTurns();
  const saveTimer = createTimer(() => void flush());
  const indexTimer = createTimer(() => void writeIndex());
  const isUnsaved = (entry: Entry<Doc, Summary>): boolean => entry.doc !== entry.saved;

  function publish(): void {
    const all = [...entries];
    options.onListing({
      summaries: all.flatMap(([, { summary }]) => summary ?? []).sort((a, b) => b.updatedAt - a.updatedAt),
      damaged: all.filter(([, { summary }]) => !summary).map(([key]) => key),
      saveError: all.find(([, { failure }]) => failure)?.[1].failure?.message ?? null,
    });
  }

  function list(key: string): void {
    const entry = entries.get(key);
    const summary = entry?.doc && options.summarise(entry.doc, key);
    if (!entry || !summary || dequal(summary, entry.summary)) return;
    entry.summary = summary;
    publish();
  }

  async function writeIndex(): Promise<void> {
    const rows = [...entries]
      .filter(([, entry]) => entry.summary && !isUnsaved(entry))
      .map(([key, { revision, summary }]) => [key, revision, summary]);
    await small.setItem(indexKey, JSON.stringify({ format: FORMAT, rows })).catch(reportError);
  }

  function forget(key: string): void {
    entries.delete(key);
    options.onDocument(key);
  }

  /** Brings the entry up to what the shelf holds, keeping its unsaved changes. */
  async function absorb(key: string): Promise<void> {
    const stored = await shelf.read(key).catch((error: unknown) => {
      reportError(error);
      return { revision: entries.get(key)?.revision ?? 0, text: null };
    });
    const entry = entries.get(key) ?? { revision: 0, summary: null };
    const mustStay = isUnsaved(entry) && (entry.revision === 0 || options.editsOutliveDeletion);
    if (!stored && !mustStay) return forget(key);
    if (entry.doc && entry.revision === stored?.revision) return;

    const theirs = parseStored(stored?.text ?? null, options.schema);
    const { doc: mine, saved: base = mine } = entry;
    entry.revision = stored?.revision ?? 0;
    if (theirs) {
      entry.doc = mine && base ? options.reconcile({ base, mine, theirs }) : theirs;
      entry.saved = dequal(entry.doc, theirs) ? entry.doc : theirs;
    }
    entry.summary = entry.doc ? options.summarise(entry.doc, key) : null;
    entries.set(key, entry);
    options.onDocument(key);
    if (isUnsaved(entry)) saveTimer.runIn(timing.save);
    indexTimer.runIn(timing.lazySave);
  }

  async function refresh(): Promise<void> {
    const revisions = await shelf.revisions();
    const behind = [...new Set([...revisions.keys(), ...entries.keys()])].filter(
      (key) => revisions.get(key) !== entries.get(key)?.revision,
    );
    await Promise.all(behind.map((key) => inTurn(key, () => absorb(key))));
    if (behind.length > 0) publish();
  }

  async function save(key: string): Promise<void> {
    const entry = entries.get(key);
    if (!entry) return;
    const failedBefore = entry.failure;
    try {
      while (entries.has(key) && isUnsaved(entry)) {
        const { doc, revision } = entry;
        list(key);
        if (await shelf.write(key, JSON.stringify(doc), revision)) {
          Object.assign(entry, { saved: doc, revision: revision + 1 });
          break;
        }
        await absorb(key);
        if (entry.revision === revision) throw new Error('The stored map has changed and cannot be read');
        publish();
      }
      entry.failure = undefined;
      indexTimer.runIn(timing.lazySave);
    } catch (error) {
      entry.failure = storageError(error);
    }
    if (entry.failure !== failedBefore) publish();
  }

  async function flush(): Promise<void> {
    saveTimer.cancel();
    const due = [...entries].filter(([, entry]) => isUnsaved(entry) || entry.failure);
    await Promise.all(due.map(([key]) => inTurn(key, () => save(key))));
  }

  async function removeAll(keys: string[]): Promise<void> {
    try {
      await Promise.all(keys.map((key) => inTurn(key, () => shelf.remove(key).then(() => forget(key)))));
    } catch (cause) {
      throw new ServiceError('storage', 'Could not delete from this device. Try again.', { cause });
    } finally {
      publish();
    }
    // At once, since a key that comes back starts its revisions again.
    await writeIndex();
  }

  return {
    async load() {
      const index = parseStored((await small.getItem(indexKey).catch(reportError)) ?? null, indexSchema);
      for (const [key, revision, summary] of index?.rows ?? []) {
        if (!entries.has(key)) entries.set(key, { revision, summary });
      }
      await refresh();
      publish();
    },
    refresh,
    summaryOf: (key) => entries.get(key)?.summary ?? undefined,
    peek: (key) => entries.get(key)?.doc,

    async get(key) {
      await inTurn(key, async () => {
        if (entries.get(key)?.doc) return;
        await absorb(key);
        publish();
      });
      const entry = entries.get(key);
      if (entry?.doc) return entry.doc;
      throw entry
        ? new ServiceError('damaged', 'This map cannot be read. Its file has been kept.')
        : new ServiceError('not_found', 'This map is no longer on this device.');
    },

    put(key, doc) {
      const entry = entries.get(key);
      if (entry) entry.doc = doc;
      else entries.set(key, { revision: 0, summary: null, doc });
      options.onDocument(key);
      saveTimer.runIn(timing.save);
    },
    list,
    flush,

    async close() {
      await flush();
      if (indexTimer.cancel()) await writeIndex();
    },
    remove: (key) => removeAll([key]),
    clear: async () => removeAll([...new Set([...(await shelf.revisions()).keys(), ...entries.keys()])]),
  };
}
