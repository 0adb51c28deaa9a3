import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';
import { WALLET_KEY } from './useWallet';

const BANK_ACCOUNTS_KEY = [...WALLET_KEY, 'bankAccounts'];

export function useBankAccounts() {
  const { api } = useServices();
  return usePlayerQuery({
    queryKey: BANK_ACCOUNTS_KEY,
    queryFn: async () => (await api.GET('/wallet/bank-accounts')).items,
  });
}

function useBankAccountMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BANK_ACCOUNTS_KEY }),
  });
}

export function useAddBankAccount() {
  const { api } = useServices();
  return useBankAccountMutation((body) => api.POST('/wallet/bank-accounts', { body }));
}

export function useRemoveBankAccount() {
  const { api } = useServices();
  return useBankAccountMutation((id) =>
    api.DELETE('/wallet/bank-accounts/{bank_account_id}', {
      params: { path: { bank_account_id: id } },
    }),
  );
}
