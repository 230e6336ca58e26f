import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and calls the newest `handle`, so that a memoised child is not redrawn. */
export function useSteady<Values extends unknown[]>(
  handle: (...values: Values) => void,
): (...values: Values) => void {
  const newest = useRef(handle);
  useLayoutEffect(() => {
    newest.current = handle;
  });
  return useCallback((...values) => newest.current(...values), []);
}
