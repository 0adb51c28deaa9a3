import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSession } from '../state/session';
import { hasVirtualDraw } from '../utils/tickets';
import { DAY_MS, HOUR_MS } from '../utils/time';
import { useServerTime } from './useServerTime';
import { useServices } from './useServices';

// Older results are always shown. This bounds the stored record, and keeps a new phone from
// concealing a player's whole history.
const CONCEALMENT_PERIOD_MS = 30 * DAY_MS;

const getStorageKey = (playerId) => `fantail.revealedDraws.${playerId}`;
const getQueryKey = (playerId) => ['revealedDraws', playerId];
const getEntryKey = (ticket, draw) => `${ticket.id}:${draw.id}`;
const isRecent = (drawAt, now) => now - Date.parse(drawAt) < CONCEALMENT_PERIOD_MS;

async function readRevealedDraws(storage, playerId) {
  try {
    return JSON.parse(await storage.getItem(getStorageKey(playerId))) ?? {};
  } catch {
    // An unreadable record only conceals recent results again.
    return {};
  }
}

/**
 * Tracks, on this device, the virtual draws that the player has neither watched nor skipped.
 * `listConcealedDraws(ticket)` returns them in draw order; `revealDraws(ticket, draws)` ends that.
 */
export function useConcealedDraws() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const playerId = useSession((session) => session.playerId);
  const now = useServerTime(HOUR_MS);
  // Maps an entry key to its draw's `drawAt`.
  const { data: revealedDraws } = useQuery({
    queryKey: getQueryKey(playerId),
    queryFn: () => readRevealedDraws(storage, playerId),
    enabled: playerId !== null,
    staleTime: Infinity,
  });

  const listConcealedDraws = useCallback(
    (ticket) =>
      ticket.draws.filter(
        (draw) =>
          hasVirtualDraw(ticket, draw) &&
          isRecent(draw.drawAt, now) &&
          !revealedDraws?.[getEntryKey(ticket, draw)],
      ),
    [revealedDraws, now],
  );

  const revealDraws = useCallback(
    async (ticket, draws) => {
      const queryKey = getQueryKey(playerId);
      await queryClient.ensureQueryData({ queryKey });
      const updatedDraws = queryClient.setQueryData(queryKey, (storedDraws) =>
        Object.fromEntries([
          ...Object.entries(storedDraws).filter(([, drawAt]) => isRecent(drawAt, now)),
          ...draws.map((draw) => [getEntryKey(ticket, draw), draw.drawAt]),
        ]),
      );
      // After a failed write the draws stay revealed until the app restarts.
      await storage.setItem(getStorageKey(playerId), JSON.stringify(updatedDraws)).catch(() => {});
    },
    [queryClient, storage, playerId, now],
  );

  return { listConcealedDraws, revealDraws };
}
