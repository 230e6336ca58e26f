import { findChanges, type Changes, type Snapshot } from '@route-map/core';
import { useEffect, useState } from 'react';

const SHOWN_MS = 10_000;

/** What the newest upload changed, for a few seconds after it arrives. */
export function useLatestUpdate(map: Snapshot): Changes | null {
  const [seen, setSeen] = useState<{ map: Snapshot; changes: Changes | null }>({ map, changes: null });
  const current =
    map.version === seen.map.version ? seen : { map, changes: findChanges(seen.map.payload, map.payload) };
  if (current !== seen) setSeen(current);

  useEffect(() => {
    if (!seen.changes) return;
    const timer = setTimeout(() => setSeen({ ...seen, changes: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [seen]);
  return current.changes;
}
