export interface OpenCounts {
  has(key: string): boolean;
  open(key: string): void;
  close(key: string): void;
}

/** Two screens in the stack may show one map, and the first to close must not take it from the other. */
export function createOpenCounts(): OpenCounts {
  const counts = new Map<string, number>();
  const countOf = (key: string): number => counts.get(key) ?? 0;
  return {
    has: (key) => countOf(key) > 0,
    open: (key) => void counts.set(key, countOf(key) + 1),
    close: (key) => void counts.set(key, Math.max(0, countOf(key) - 1)),
  };
}

/** A copy of the record with this key set, or without it where there is no value. */
export function withEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value?: Value,
): Record<string, Value> {
  const copy = { ...record };
  if (value) copy[key] = value;
  else delete copy[key];
  return copy;
}
