import { create } from 'zustand';

// The Date header has a resolution of one second, so a smaller correction is noise.
const MIN_CORRECTION_MS = 2000;

/** `offsetMs` is the server's time minus the device's. */
export const useServerClock = create(() => ({ offsetMs: 0 }));

export function syncServerClock(dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - useServerClock.getState().offsetMs) >= MIN_CORRECTION_MS) {
    useServerClock.setState({ offsetMs });
  }
}

/** Returns the server's current time in epoch milliseconds. */
export function getServerTime() {
  return Date.now() + useServerClock.getState().offsetMs;
}
