import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../state/session';

/** Opens Sign in above the current screen when the server rejects the session's token. */
export function useSignInRedirect() {
  const navigation = useNavigation();
  const isExpired = useSession((session) => session.isExpired);

  useEffect(() => {
    if (isExpired) navigation.navigate('SignIn');
  }, [isExpired, navigation]);
}
