import { useEffect, useState } from 'react';

interface Opener {
  open(key: string): Promise<unknown>;
  close(key: string): void;
}

/** Holds a stored map open while the screen shows it. Gives the reason if it cannot be opened. */
export function useOpenedMap(maps: Opener, key: string): Error | null {
  const [failure, setFailure] = useState<Error | null>(null);
  useEffect(() => {
    maps.open(key).catch(setFailure);
    return () => maps.close(key);
  }, [key, maps]);
  return failure;
}
