import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findListedItem } from '../utils/pagedCache';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const DRAW_LISTS_KEY = ['draws', 'list'];

/** `data` is the published draws of `game`, newest first. */
export function useDraws(game) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...DRAW_LISTS_KEY, game],
    fetchPage: (cursor) => api.GET('/draws', { params: { query: { game, cursor } } }),
  });
}

/** Starts from the cached lists, so that every listed draw opens offline. */
export function useDraw(drawId) {
  const { api } = useServices();
  const listed = findListedItem(useQueryClient(), DRAW_LISTS_KEY, drawId);
  return useQuery({
    queryKey: ['draws', 'detail', drawId],
    queryFn: () => api.GET('/draws/{draw_id}', { params: { path: { draw_id: drawId } } }),
    initialData: listed?.item,
    initialDataUpdatedAt: listed?.updatedAt,
    // The listed copy can predate settlement.
    staleTime: 0,
  });
}
