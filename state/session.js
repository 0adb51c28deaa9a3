import { create } from 'zustand';

const GUEST_SESSION = { token: null, playerId: null, isExpired: false };

/** `isExpired` is true from the server's rejection of a token until the next sign-in. */
export const useSession = create(() => GUEST_SESSION);

export function useIsSignedIn() {
  return useSession((session) => session.token !== null);
}

export function startSession({ token, playerId }) {
  useSession.setState({ token, playerId, isExpired: false });
}

export function endSession() {
  useSession.setState(GUEST_SESSION);
}

/** Ends the session if `token` is still its token. A late 401 must not end a newer session. */
export function expireSession(token) {
  if (token !== null && token === useSession.getState().token) {
    useSession.setState({ ...GUEST_SESSION, isExpired: true });
  }
}

/**
 * Calls `listener` when a player signs out, or their session expires or is replaced by another
 * player's.
 *
 * @returns {() => void} Removes the listener.
 */
export function subscribeToSignOut(listener) {
  return useSession.subscribe((session, previousSession) => {
    if (previousSession.playerId !== null && session.playerId !== previousSession.playerId) {
      listener();
    }
  });
}
