import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

export const WALLET_KEY = ['wallet'];

export function useWallet() {
  const { api } = useServices();
  return usePlayerQuery({ queryKey: WALLET_KEY, queryFn: () => api.GET('/wallet') });
}
