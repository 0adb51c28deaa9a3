import { useNavigation } from '@react-navigation/native';

import { useIsSignedIn } from '../../state/session';
import StateView from './StateView';

/** Renders `children` for a player. A guest sees what the feature offers and how to sign in. */
export default function SignInRequired({ children, ...stateProps }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  if (isSignedIn) return children;
  return (
    <StateView
      badgeIcon="account"
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      secondaryAction={{
        label: 'Create an account',
        onPress: () => navigation.navigate('CreateAccount'),
      }}
      {...stateProps}
    />
  );
}
