import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { HOUR_MS } from '../utils/time';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const STORES_KEY = ['stores'];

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
    if (isOnline && queryClient.getQueryData(STORES_KEY) === undefined) {
      queryClient.prefetchQuery(buildStoresQuery(api));
    }
  }, [api, queryClient, isOnline]);
}
