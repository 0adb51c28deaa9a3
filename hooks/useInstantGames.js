import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsSignedIn } from '../state/session';
import { findListedItem } from '../utils/pagedCache';
import { GAMES_KEY } from './useGames';
import { usePagedQuery } from './usePagedQuery';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';
import { useSpend } from './useSpend';

export const PLAY_LISTS_KEY = ['instant', 'list'];

export const getPlayKey = (playId) => ['instant', 'detail', playId];

export function useInstantGames() {
  const { api } = useServices();
  return useQuery({
    queryKey: [...GAMES_KEY, 'instant'],
    queryFn: () => api.GET('/instant/games'),
    select: ({ items }) => items,
  });
}

/** @param {{ revealed?: boolean }} [filter] */
export function useInstantPlays(filter = {}) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...PLAY_LISTS_KEY, filter],
    enabled: useIsSignedIn(),
    fetchPage: (cursor) => api.GET('/instant/plays', { params: { query: { ...filter, cursor } } }),
  });
}

export function useUnfinishedPlays() {
  return useInstantPlays({ revealed: false }).data ?? [];
}

/** Starts from the cached lists, so that every listed play opens offline. */
export function useInstantPlay(playId) {
  const { api } = useServices();
  const listed = findListedItem(useQueryClient(), PLAY_LISTS_KEY, playId);
  return usePlayerQuery({
    queryKey: getPlayKey(playId),
    queryFn: () => api.GET('/instant/plays/{play_id}', { params: { path: { play_id: playId } } }),
    initialData: listed?.item,
    initialDataUpdatedAt: listed?.updatedAt,
  });
}

/** `submit(gameId)` buys a play and opens it. `closeSheet` runs before any other screen or dialog. */
export function usePlayPurchase(closeSheet) {
  const { api } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useSpend({
    kind: 'instant',
    send: ({ location, idempotencyKey }, gameId) =>
      api.POST('/instant/play', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { gameId, location },
      }),
    onPrompt: closeSheet,
    onSuccess(play) {
      closeSheet();
      queryClient.setQueryData(getPlayKey(play.id), play);
      navigation.navigate('InstantPlay', { playId: play.id });
    },
  });
}
