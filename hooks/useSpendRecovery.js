import { useQueryClient } from '@tanstack/react-query';
import { recoverPendingSpend, removePendingSpend } from '../services/spending';
import { useSession } from '../state/session';
import { dismissRefusal } from '../state/spending';
import { SECOND_MS } from '../utils/time';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

export const PENDING_SPEND_KEY = ['pendingSpend'];
export const RECOVERY_INTERVAL_MS = 5 * SECOND_MS;

// A top-up can pay for a subscription's ticket.
const SPEND_RESOURCES = ['wallet', 'tickets', 'instant', 'subscriptions'];

export function invalidateSpendResources(queryClient) {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => SPEND_RESOURCES.includes(queryKey[0]),
  });
}

/**
 * Resolves a stored idempotency key at start-up, sign-in and reconnection, and retries until the
 * server answers. `resolvedSpend` stays set, through a restart too, until `acknowledge` is called.
 */
export function useSpendRecovery() {
  const services = useServices();
  const queryClient = useQueryClient();
  const playerId = useSession((session) => session.playerId);

  const { data: resolvedSpend } = usePlayerQuery({
    queryKey: PENDING_SPEND_KEY,
    async queryFn() {
      const recoveredSpend = await recoverPendingSpend(services, playerId);
      if (recoveredSpend?.outcome) invalidateSpendResources(queryClient);
      return recoveredSpend;
    },
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RECOVERY_INTERVAL_MS,
  });

  function acknowledge() {
    removePendingSpend(services.storage, playerId);
    dismissRefusal();
    queryClient.cancelQueries({ queryKey: PENDING_SPEND_KEY });
    queryClient.setQueryData(PENDING_SPEND_KEY, null);
  }

  return { resolvedSpend, acknowledge };
}
