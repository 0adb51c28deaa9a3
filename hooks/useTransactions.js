import { useQueryClient } from '@tanstack/react-query';
import { useIsSignedIn } from '../state/session';
import { usePagedQuery } from './usePagedQuery';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';
import { WALLET_KEY } from './useWallet';

const TRANSACTIONS_KEY = [...WALLET_KEY, 'transactions'];

export function useTransactions() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: TRANSACTIONS_KEY,
    enabled: useIsSignedIn(),
    fetchPage: (cursor) =>
      api.GET('/wallet/transactions', { params: { query: { cursor, hideUnrevealed: true } } }),
  });
}

/** Starts from the list's copy, so that a listed transaction opens at once and offline. */
export function useTransaction(transactionId) {
  const { api } = useServices();
  const list = useQueryClient().getQueryState(TRANSACTIONS_KEY);

  return usePlayerQuery({
    queryKey: [...WALLET_KEY, 'transaction', transactionId],
    queryFn: () =>
      api.GET('/wallet/transactions/{transaction_id}', {
        params: { path: { transaction_id: transactionId } },
      }),
    initialData: () =>
      list?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === transactionId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  });
}
