import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { HOUR_MS, SECOND_MS } from '../utils/time';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const STORES_KEY = ['stores'];
// The list is about 400 kB, so it must not compete with the first screen's requests.
const PREFETCH_DELAY_MS = 3 * SECOND_MS;

function buildStoresQuery(api) {
  return {
    queryKey: STORES_KEY,
    queryFn: async () => (await api.GET('/stores')).items,
    staleTime: HOUR_MS,
  };
}

export function useStores() {
  const { api } = useServices();
  return useQuery(buildStoresQuery(api));
}

/** Fills an empty cache, so that the list works offline even if Stores was never opened. */
export function useStoresPrefetch() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || queryClient.getQueryData(STORES_KEY) !== undefined) return undefined;
    const prefetchStores = () => queryClient.prefetchQuery(buildStoresQuery(api));
    const timer = setTimeout(prefetchStores, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [api, queryClient, isOnline]);
}
