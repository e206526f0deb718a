import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed every minute and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
