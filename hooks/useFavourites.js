import { useMutation, useQueryClient } from '@tanstack/react-query';

import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

/** @typedef {import('../services/api/schema').components['schemas']['Favourite']} Favourite */

// One cache entry holds every favourite with its store code, so any of them opens offline.
const FAVOURITES_KEY = ['favourites'];

function useFavouritesQuery(select) {
  const { api } = useServices();
  return usePlayerQuery({
    queryKey: FAVOURITES_KEY,
    queryFn: () => api.GET('/favourites'),
    select,
  });
}

/** `data` is the player's favourites, newest first. */
export function useFavourites() {
  return useFavouritesQuery(({ items }) => items);
}

/** `data` is the favourite, or null if the player has none with `favouriteId`. */
export function useFavourite(favouriteId) {
  return useFavouritesQuery(({ items }) => items.find(({ id }) => id === favouriteId) ?? null);
}

/** Writes a change into the cached list, so that it survives a lost connection, then refetches. */
function useFavouritesCache() {
  const queryClient = useQueryClient();

  function replaceItem(favouriteId, replacements) {
    queryClient.setQueryData(FAVOURITES_KEY, (page) => {
      if (!page) return undefined;
      const items = [...page.items.filter(({ id }) => id !== favouriteId), ...replacements];
      return { ...page, items: items.sort((left, right) => Number(right.id) - Number(left.id)) };
    });
    queryClient.invalidateQueries({ queryKey: FAVOURITES_KEY });
  }

  return {
    storeFavourite: (favourite) => replaceItem(favourite.id, [favourite]),
    removeFavourite: (favouriteId) => replaceItem(favouriteId, []),
  };
}

/** `mutate({ id?, game, lines, withBonus, printName })` creates a favourite if it has no `id`. */
export function useSaveFavourite() {
  const { api } = useServices();
  const { storeFavourite } = useFavouritesCache();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      id
        ? api.PUT('/favourites/{favourite_id}', { params: { path: { favourite_id: id } }, body })
        : api.POST('/favourites', { body }),
    onSuccess: storeFavourite,
  });
}

export function useDeleteFavourite() {
  const { api } = useServices();
  const { removeFavourite } = useFavouritesCache();
  return useMutation({
    mutationFn: (id) =>
      api.DELETE('/favourites/{favourite_id}', { params: { path: { favourite_id: id } } }),
    onSuccess: (_response, id) => removeFavourite(id),
  });
}

export function useRestoreFavourite() {
  const { api } = useServices();
  const { storeFavourite } = useFavouritesCache();
  return useMutation({
    mutationFn: (id) =>
      api.POST('/favourites/{favourite_id}/restore', { params: { path: { favourite_id: id } } }),
    onSuccess: storeFavourite,
  });
}
