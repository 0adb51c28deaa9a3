import { endSession, startSession, useSession } from '../state/session';

/** Loads the stored session. The Keystore can throw after a device restore; that gives a guest. */
export async function restoreSession(tokenStorage) {
  try {
    const storedSession = await tokenStorage.read();
    if (storedSession) startSession(JSON.parse(storedSession));
  } catch {
    endSession();
  }
}

/**
 * Writes each change of session to `tokenStorage`.
 *
 * @returns {() => void} Stops writing.
 */
export function persistSession(tokenStorage) {
  return useSession.subscribe(async ({ token, playerId }) => {
    try {
      if (token === null) await tokenStorage.remove();
      else await tokenStorage.write(JSON.stringify({ token, playerId }));
    } catch (error) {
      // The session in memory stays valid until the app restarts.
      console.warn('Could not write the session to tokenStorage', error);
    }
  });
}
