import type { z } from 'zod';

/** Null for anything that is not JSON of this shape: stored text is checked on every read. */
export function parseStored<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : (schema.safeParse(JSON.parse(text)).data ?? null);
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
