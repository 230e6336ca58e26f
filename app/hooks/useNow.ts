import { useEffect, useState } from 'react';

const REFRESH_MS = 30_000;

/** The time, kept fresh enough for ages such as "2 min ago". */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
