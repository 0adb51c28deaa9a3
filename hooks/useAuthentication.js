import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { navigateToTab } from '../utils/navigation';
import { useServices } from './useServices';
import { useSessionActions } from './useSessionActions';

const AUTHENTICATION_ROUTES = ['SignIn', 'CreateAccount', 'ResetPassword'];

function useSessionMutation(path) {
  const { api } = useServices();
  const { signIn } = useSessionActions();
  return useMutation({ mutationFn: (body) => api.POST(path, { body }), onSuccess: signIn });
}

export const useSignIn = () => useSessionMutation('/auth/login');
export const useRegister = () => useSessionMutation('/auth/register');
export const useResetPassword = () => useSessionMutation('/auth/password-reset/confirm');

export function useRequestResetCode() {
  const { api } = useServices();
  return useMutation({ mutationFn: (body) => api.POST('/auth/password-reset', { body }) });
}

function isMenuTab({ name, state }) {
  return name === 'Tabs' && state?.routes[state.index ?? 0].name === 'Menu';
}

/**
 * Returns a function that closes the authentication screens. The player returns to the feature
 * that asked them to sign in, or goes to Home when there was none.
 */
export function useCloseAuthentication() {
  const navigation = useNavigation();

  return function closeAuthentication() {
    const { routes } = navigation.getState();
    const openerIndex = routes.findLastIndex(({ name }) => !AUTHENTICATION_ROUTES.includes(name));
    if (openerIndex === -1 || isMenuTab(routes[openerIndex])) navigateToTab(navigation, 'Home');
    else navigation.pop(routes.length - 1 - openerIndex);
  };
}
