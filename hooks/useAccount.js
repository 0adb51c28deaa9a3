import { useMutation, useQueryClient } from '@tanstack/react-query';
import { endSession } from '../state/session';
import { PLAYER_KEY } from './usePlayer';
import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';
import { WALLET_KEY } from './useWallet';

// Under the wallet's key, so that a live wallet event refreshes it.
const CLOSURE_KEY = [...WALLET_KEY, 'closure'];

/** A mutation whose response is the player. `staleKey` names other queries that it changes. */
function usePlayerMutation(sendRequest, staleKey) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess(player) {
      queryClient.setQueryData(PLAYER_KEY, player);
      if (staleKey) queryClient.invalidateQueries({ queryKey: staleKey });
    },
  });
}

export function useUpdateProfile() {
  return usePlayerMutation((api, body) => api.PATCH('/me', { body }));
}

export function useChangeEmail() {
  return usePlayerMutation((api, body) => api.PUT('/me/email', { body }));
}

export function useSubmitIdentityDocument() {
  return usePlayerMutation((api, file) => {
    const body = new FormData();
    body.append('document', file);
    return api.POST('/me/identity-document', { body });
  });
}

export function useSetWeeklyLimit() {
  return usePlayerMutation(
    (api, amountCents) => api.PUT('/me/weekly-limit', { body: { amountCents } }),
    WALLET_KEY,
  );
}

export function useStartSelfExclusion() {
  return usePlayerMutation(
    (api, months) => api.POST('/me/self-exclusion', { body: { months } }),
    ['subscriptions'],
  );
}

export function useChangePassword() {
  const { api } = useServices();
  return useMutation({ mutationFn: (body) => api.PUT('/me/password', { body }) });
}

export function useClosureBlockers() {
  const { api } = useServices();
  return usePlayerQuery({
    queryKey: CLOSURE_KEY,
    queryFn: () => api.GET('/me/closure'),
    staleTime: 0,
  });
}

/** Ends the session before `onClosed`, which runs although that unmounts the calling form. */
export function useCloseAccount(onClosed) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => api.POST('/me/closure', { body }),
    onSuccess() {
      endSession();
      onClosed();
    },
    onError(error) {
      if (error.code === 'account_not_closable') {
        queryClient.invalidateQueries({ queryKey: CLOSURE_KEY });
      }
    },
  });
}
