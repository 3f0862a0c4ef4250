import { useEffect, useState } from 'react';

const TICK_MS = 10_000;

/** The current time in milliseconds, refreshed often enough for a countdown in minutes. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
