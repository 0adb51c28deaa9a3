import { useEffect, useState } from 'react';
import { useServerClock } from '../state/serverClock';
import { MINUTE_MS } from '../utils/time';

/**
 * Returns the server's time in epoch milliseconds, and re-renders the caller every `intervalMs`.
 * Call it in the smallest component that shows the time.
 */
export function useServerTime(intervalMs = MINUTE_MS) {
  const offsetMs = useServerClock((clock) => clock.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTime + offsetMs;
}
