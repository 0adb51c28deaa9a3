import { useQueryClient } from '@tanstack/react-query';

import { useIsSignedIn } from '../state/session';
import { findListedItem } from '../utils/pagedCache';
import { usePagedQuery } from './usePagedQuery';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

const TICKET_LISTS_KEY = ['tickets', 'list'];

export const getTicketKey = (ticketId) => ['tickets', 'detail', ticketId];

/** @param {'active' | 'settled' | 'cancelled'} [status] Undefined lists every ticket. */
export function useTickets(status) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...TICKET_LISTS_KEY, status ?? 'all'],
    enabled: useIsSignedIn(),
    fetchPage: (cursor) => api.GET('/tickets', { params: { query: { status, cursor } } }),
  });
}

/** Starts from the cached lists, so that every listed ticket opens offline. */
export function useTicket(ticketId) {
  const { api } = useServices();
  const listed = findListedItem(useQueryClient(), TICKET_LISTS_KEY, ticketId);
  return usePlayerQuery({
    queryKey: getTicketKey(ticketId),
    queryFn: () => api.GET('/tickets/{ticket_id}', { params: { path: { ticket_id: ticketId } } }),
    initialData: listed?.item,
    initialDataUpdatedAt: listed?.updatedAt,
    // The listed copy can predate a draw.
    staleTime: 0,
  });
}
