import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToSignOut, useSession } from '../state/session';
import { DAY_MS } from '../utils/time';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';

const STORAGE_KEY = 'fantail.pushRegistration';
// The server can drop a token, so an unchanged one is sent again after this long.
const MAX_REGISTRATION_AGE_MS = DAY_MS;

/** Registers the device's token, unless it was registered for `playerId` recently. Returns it. */
async function registerToken({ push, storage }, playerId) {
  const pushToken = await push.getToken();
  const { token } = pushToken;
  const saved = JSON.parse(await storage.getItem(STORAGE_KEY));
  const isCurrent =
    saved?.token === token &&
    saved.playerId === playerId &&
    Date.now() - saved.registeredAt < MAX_REGISTRATION_AGE_MS;

  if (!isCurrent) {
    await push.register(pushToken);
    await storage.setItem(
      STORAGE_KEY,
      JSON.stringify({ token, playerId, registeredAt: Date.now() }),
    );
  }
  return token;
}

/** Keeps the server's record of this device's token current while a player is signed in. */
export function usePushRegistration() {
  const { push, storage } = useServices();
  const { permission } = usePushPermission();
  const playerId = useSession((session) => session.playerId);
  const isEnabled = playerId !== null && permission === 'granted';

  // As a query, a failed registration is repeated on reconnect and on return to the foreground.
  const { data: registeredToken, refetch } = useQuery({
    queryKey: ['pushRegistration', playerId],
    enabled: isEnabled,
    staleTime: MAX_REGISTRATION_AGE_MS,
    queryFn: () => registerToken({ push, storage }, playerId),
  });

  useEffect(() => {
    if (!isEnabled || registeredToken === undefined) return undefined;
    // `getToken` also fires this event, so an unchanged token must not start a registration.
    return push.subscribeToTokenChanges(({ token }) => {
      if (token !== registeredToken) refetch({ cancelRefetch: false });
    });
  }, [push, isEnabled, registeredToken, refetch]);

  // The server forgets the token with the session, but an offline sign-out never reaches it.
  useEffect(
    () =>
      subscribeToSignOut(() =>
        Promise.allSettled([storage.removeItem(STORAGE_KEY), push.unregister()]),
      ),
    [push, storage],
  );
}
