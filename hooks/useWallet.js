import { concealUnrevealedPrizes } from '../utils/instantPlays';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

export const WALLET_KEY = ['wallet'];

/** The amounts leave out instant prizes whose reveal has not ended. */
export function useWallet() {
  const { api } = useServices();
  return usePlayerQuery({
    queryKey: WALLET_KEY,
    queryFn: () => api.GET('/wallet'),
    select: concealUnrevealedPrizes,
  });
}
