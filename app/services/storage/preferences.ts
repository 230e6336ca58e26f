import { z } from 'zod';
import type { Timing } from '../../config/timing';
import { reportError } from '../crashes';
import type { SmallStorage } from '../device/device';
import { createTimer, createTurns } from '../scheduling';
import { FORMAT, formatSchema } from './formats';
import { parseStored } from './json';

/** Small things that are nice to remember: a failed write is reported, but not shown. */
export interface DevicePreferences {
  /** Undefined where nothing of this shape is stored. */
  get<Value>(name: string, schema: z.ZodType<Value>): Value | undefined;
  /** Takes any JSON value. Undefined forgets the name. */
  set(name: string, value: unknown): void;
}

interface StoredPreferences extends DevicePreferences {
  load(): Promise<void>;
  flush(): Promise<void>;
  forgetAll(): void;
}

const KEY = 'preferences';
const storedSchema = z.object({ format: formatSchema, values: z.record(z.string(), z.unknown()) });

export function createPreferences(small: SmallStorage, timing: Timing): StoredPreferences {
  let values: Record<string, unknown> = {};
  let unsaved: Record<string, unknown> = {};
  const inTurn = createTurns();
  const timer = createTimer(() => void flush());

  async function read(): Promise<void> {
    values = { ...parseStored(await small.getItem(KEY), storedSchema)?.values, ...unsaved };
  }

  async function write(): Promise<void> {
    if (Object.keys(unsaved).length === 0) return;
    // Another tab may have set other names.
    await read();
    unsaved = {};
    await small.setItem(KEY, JSON.stringify({ format: FORMAT, values }));
  }

  function flush(): Promise<void> {
    timer.cancel();
    return inTurn(KEY, write).catch(reportError);
  }

  return {
    get: (name, schema) => schema.safeParse(values[name]).data,
    set(name, value) {
      values[name] = unsaved[name] = value;
      timer.runIn(timing.save);
    },
    load: () => inTurn(KEY, read).catch(reportError),
    flush,
    forgetAll() {
      values = {};
      unsaved = {};
    },
  };
}
