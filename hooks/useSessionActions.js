import { useQueryClient } from '@tanstack/react-query';
import { endSession, startSession } from '../state/session';
import { PLAYER_KEY } from './usePlayer';
import { useServices } from './useServices';

export function useSessionActions() {
  const { api } = useServices();
  const queryClient = useQueryClient();

  return {
    /** Takes the response of a login or a registration. */
    signIn({ token, player }) {
      startSession({ token, playerId: player.id });
      queryClient.setQueryData(PLAYER_KEY, player);
    },

    signOut() {
      // The device signs out even when the server is unreachable; the token then expires unused.
      api.POST('/auth/logout').catch(() => {});
      endSession();
    },
  };
}
