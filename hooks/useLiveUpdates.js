import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../state/session';
import { SECOND_MS } from '../utils/time';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

// The server caches public responses for a second, so an earlier refetch can get the old data.
export const MIN_REFETCH_DELAY_MS = SECOND_MS;
// A broadcast or a server restart reaches every phone at once, so their refetches are spread.
export const MAX_REFETCH_DELAY_MS = 4 * SECOND_MS;

/** Refetches the resources that the server reports as changed. */
export function useLiveUpdates() {
  const { liveEvents } = useServices();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const timers = new Set();

    function invalidateAfterRandomDelay(filters) {
      const delayMs =
        MIN_REFETCH_DELAY_MS + Math.random() * (MAX_REFETCH_DELAY_MS - MIN_REFETCH_DELAY_MS);
      const timer = setTimeout(() => {
        timers.delete(timer);
        queryClient.invalidateQueries(filters);
      }, delayMs);
      timers.add(timer);
    }

    const disconnect = liveEvents.connect({
      token,
      onRefresh({ resources, broadcast }) {
        const filters = { predicate: ({ queryKey }) => resources.includes(queryKey[0]) };
        if (broadcast) invalidateAfterRandomDelay(filters);
        else queryClient.invalidateQueries(filters);
      },
      // The server does not replay events sent while the socket was down.
      onReconnect: () => invalidateAfterRandomDelay({}),
    });

    return () => {
      disconnect();
      timers.forEach((timer) => clearTimeout(timer));
    };
  }, [liveEvents, queryClient, token, isOnline]);
}
