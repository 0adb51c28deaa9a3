import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsSignedIn } from '../state/session';
import { findListedItem } from '../utils/pagedCache';
import { GAMES_KEY } from './useGames';
import { useLocatedRequest } from './useLocatedRequest';
import { usePagedQuery } from './usePagedQuery';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

const LISTS_KEY = ['subscriptions', 'list'];

const getSubscriptionKey = (subscriptionId) => ['subscriptions', 'detail', subscriptionId];
const buildParams = (subscriptionId, query) => ({
  path: { subscription_id: subscriptionId },
  query,
});

export function useSubscriptions({ cancelled }) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, cancelled ? 'cancelled' : 'current'],
    enabled: useIsSignedIn(),
    fetchPage: (cursor) => api.GET('/subscriptions', { params: { query: { cancelled, cursor } } }),
  });
}

/** Starts from the cached lists, so that every listed subscription opens offline. */
export function useSubscription(subscriptionId) {
  const { api } = useServices();
  const listed = findListedItem(useQueryClient(), LISTS_KEY, subscriptionId);
  return usePlayerQuery({
    queryKey: getSubscriptionKey(subscriptionId),
    queryFn: () =>
      api.GET('/subscriptions/{subscription_id}', { params: buildParams(subscriptionId) }),
    initialData: listed?.item,
    initialDataUpdatedAt: listed?.updatedAt,
    // The listed copy can predate a purchase.
    staleTime: 0,
  });
}

export function useSubscriptionTickets({ id }) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['subscriptions', 'tickets', id],
    // A ticket is bought at any time, with no request from the app.
    staleTime: 0,
    fetchPage: (cursor) =>
      api.GET('/subscriptions/{subscription_id}/tickets', { params: buildParams(id, { cursor }) }),
  });
}

/** `data` is the next week of `game`'s draws to open, soonest first. */
export function useStartingDraws(game) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...GAMES_KEY, 'startingDraws', game],
    queryFn: () => api.GET('/subscription-draws', { params: { query: { game } } }),
    select: ({ items }) => items,
    staleTime: 0,
  });
}

export function useRefreshSubscriptions() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['subscriptions'] });
}

function useCacheSubscription() {
  const queryClient = useQueryClient();
  return (subscription) => {
    queryClient.setQueryData(getSubscriptionKey(subscription.id), subscription);
    queryClient.invalidateQueries({ queryKey: LISTS_KEY });
  };
}

function useLocatedChange(send, { onSuccess, ...options }) {
  const cacheSubscription = useCacheSubscription();
  return useLocatedRequest({
    ...options,
    send,
    onSuccess(subscription) {
      cacheSubscription(subscription);
      onSuccess(subscription);
    },
  });
}

/** `submit` takes the game, lines, add-on and frequency. `options` go to useLocatedRequest. */
export function useCreateSubscription(options) {
  const { api } = useServices();
  return useLocatedChange(
    ({ location }, plan) => api.POST('/subscriptions', { body: { ...plan, location } }),
    options,
  );
}

export function useResumeSubscription(subscriptionId, options) {
  const { api } = useServices();
  return useLocatedChange(
    ({ location }) =>
      api.POST('/subscriptions/{subscription_id}/resume', {
        params: buildParams(subscriptionId),
        body: { location },
      }),
    options,
  );
}

export function usePauseSubscription(subscriptionId) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.POST('/subscriptions/{subscription_id}/pause', { params: buildParams(subscriptionId) }),
    onSuccess: useCacheSubscription(),
  });
}

export function useCancelSubscription(subscriptionId) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.POST('/subscriptions/{subscription_id}/cancel', { params: buildParams(subscriptionId) }),
    onSuccess: useCacheSubscription(),
  });
}
