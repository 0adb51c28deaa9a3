import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { GAMES_KEY } from './useGames';
import { useServices } from './useServices';
import { useSpend } from './useSpend';
import { useSpendRecovery } from './useSpendRecovery';
import { getTicketKey } from './useTickets';

function serializeSelection({ game, lines }) {
  return JSON.stringify([game, lines.map(({ numbers, bonus }) => [numbers, bonus])]);
}

/**
 * Buys `order`. `onRecovered` receives its ticket when the response was lost and the outcome was
 * learnt later. `onDrawClosed` receives the draw that is now on sale, without buying for it.
 */
export function useTicketPurchase(order, { onSuccess, onRecovered, onDrawClosed }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { resolvedSpend } = useSpendRecovery();
  const recoveredTicket = resolvedSpend?.kind === 'ticket' ? resolvedSpend.outcome : null;

  const handleRecoveredTicket = useEffectEvent((ticket) => {
    if (serializeSelection(ticket) === serializeSelection(order)) onRecovered(ticket);
  });
  useEffect(() => {
    if (recoveredTicket && isFocused) handleRecoveredTicket(recoveredTicket);
  }, [recoveredTicket, isFocused]);

  const { submit, isPending, error } = useSpend({
    kind: 'ticket',
    send: ({ location, idempotencyKey }, drawId) =>
      api.POST('/tickets', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { ...order, drawId, location },
      }),
    onSuccess: (ticket) => {
      queryClient.setQueryData(getTicketKey(ticket.id), ticket);
      onSuccess(ticket);
    },
    onError: ({ code, details }) => {
      if (code !== 'draw_closed') return;
      queryClient.invalidateQueries({ queryKey: GAMES_KEY });
      onDrawClosed(details.nextDraw);
    },
  });

  return { buyForDraw: submit, isPending, error };
}
