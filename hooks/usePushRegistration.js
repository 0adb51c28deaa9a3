import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToSignOut, useSession } from '../state/session';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';

/** Keeps the server's record of this device's token current while a player is signed in. */
export function usePushRegistration() {
  const { push } = useServices();
  const { permission } = usePushPermission();
  const sessionToken = useSession((session) => session.token);
  const isEnabled = sessionToken !== null && permission === 'granted';

  // As a query, a failed registration is repeated on reconnect and on return to the foreground.
  const { data: registeredToken, refetch } = useQuery({
    queryKey: ['pushRegistration', sessionToken],
    enabled: isEnabled,
    staleTime: Infinity,
    async queryFn() {
      const pushToken = await push.getToken();
      await push.register(pushToken);
      return pushToken.token;
    },
  });

  useEffect(() => {
    if (!isEnabled || registeredToken === undefined) return undefined;
    // `getToken` also fires this event, so an unchanged token must not start a registration.
    return push.subscribeToTokenChanges(({ token }) => {
      if (token !== registeredToken) refetch({ cancelRefetch: false });
    });
  }, [push, isEnabled, registeredToken, refetch]);

  // The server forgets the token with the session, but an offline sign-out never reaches it.
  useEffect(() => subscribeToSignOut(() => push.unregister().catch(() => {})), [push]);
}
