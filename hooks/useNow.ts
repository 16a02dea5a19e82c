import { useEffect, useState } from 'react';
import { useAdapters } from './useAdapters';

const TICK_MS = 30_000;

/** The current time. The component renders again every 30 seconds. */
export function useNow(): Date {
  const { getNow } = useAdapters();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), TICK_MS);
    return () => clearInterval(timer);
  }, [getNow]);
  return now;
}
