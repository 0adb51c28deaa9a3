import { useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { SPEND_REFUSALS } from '../constants/spendRefusals';
import { ApiError } from '../services/api/ApiError';
import { getSpendLocation, isLocationError } from '../services/spendLocation';
import { useIsSignedIn } from '../state/session';
import { showRefusal } from '../state/spending';
import { useServices } from './useServices';

// These need no message here: the screen has closed, or the recovered outcome is being shown.
const SILENT_CODES = ['screen_closed', 'earlier_spend_completed'];

/**
 * Sends a request that needs a signed-in player, a connection and a fresh location fix. It opens
 * Sign in, the location gate or the shared refusal dialog; other errors go to the caller.
 *
 * @param {object} options
 * @param {(context: { location?: object }, variables: any) => Promise<object>} options.send
 * @param {(outcome: object, variables: any) => void} [options.onSuccess]
 * @param {(error: ApiError) => void} [options.onError] Gets the errors that the caller must show.
 * @param {() => void} [options.onPrompt] Runs before a shared screen or dialog opens. iOS shows one
 *   modal at a time, so the caller closes its own here.
 * @param {boolean} [options.needsLocation]
 * @param {string[]} [options.callerCodes] Codes of the shared dialog that the caller shows instead.
 */
export function useLocatedRequest({
  send,
  onSuccess,
  onError,
  onPrompt,
  needsLocation = true,
  callerCodes = [],
}) {
  const navigation = useNavigation();
  const services = useServices();
  const isSignedIn = useIsSignedIn();
  // `isPending` changes on the next render, which is too late to stop a double tap.
  const isSubmittingRef = useRef(false);

  async function sendRequest(variables) {
    if (!onlineManager.isOnline()) {
      throw new ApiError({ code: 'offline', message: 'The device is offline' });
    }
    const location = needsLocation ? await getSpendLocation(services.location) : undefined;
    if (!navigation.isFocused()) {
      throw new ApiError({ code: 'screen_closed', message: 'The screen closed before the fix' });
    }
    return send({ location }, variables);
  }

  function isCallerError(error) {
    if (error.status === 401 || SILENT_CODES.includes(error.code) || isLocationError(error)) {
      return false;
    }
    return !(error.code in SPEND_REFUSALS) || callerCodes.includes(error.code);
  }

  function handleError(error) {
    if (isCallerError(error)) {
      onError?.(error);
      return;
    }
    onPrompt?.();
    if (error.code in SPEND_REFUSALS) showRefusal(error);
    else if (isLocationError(error) && navigation.isFocused()) {
      navigation.navigate('LocationGate', { reason: error.code });
    }
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: sendRequest,
    onSuccess: (outcome, variables) => onSuccess?.(outcome, variables),
    onError: handleError,
    onSettled: () => {
      isSubmittingRef.current = false;
    },
  });

  function submit(variables) {
    // After a fast success, the second tap of a double tap lands on the outgoing screen.
    if (isSubmittingRef.current || !navigation.isFocused()) return;
    if (!isSignedIn) {
      onPrompt?.();
      navigation.navigate('SignIn');
      return;
    }
    isSubmittingRef.current = true;
    mutate(variables);
  }

  return { submit, isPending, error: error && isCallerError(error) ? error : null, reset };
}
