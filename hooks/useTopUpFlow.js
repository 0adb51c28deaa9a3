import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ApiError } from '../services/api/ApiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { playHaptic } from '../utils/haptics';
import { useLocatedRequest } from './useLocatedRequest';
import { useTopUp } from './usePayments';
import { useServices } from './useServices';

const DECLINED_PROBLEM = {
  title: 'Your card was declined',
  message: 'You haven’t been charged. Check the details or try another card.',
};

/** Opens the location gate, if it is needed, before the player types a card number. */
function useLocationPrecheck(callbacks) {
  const { api } = useServices();
  return useLocatedRequest({
    async send({ location }) {
      const { allowed, reason } = await api.POST('/location/check', { body: location });
      if (!allowed) throw new ApiError({ code: reason, message: `The fix was refused: ${reason}` });
    },
    ...callbacks,
  });
}

/**
 * The steps of a top-up: `amount`, `confirmRepeat` (only while another is pending), then `card`.
 * `onAccepted` receives a transaction that is done or pending; a declined one stays at `card`.
 */
export function useTopUpFlow({ hasPendingTopUp, onAccepted }) {
  const [hasStarted, setHasStarted] = useState(false);
  const [isRepeatAllowed, setIsRepeatAllowed] = useState(false);
  const [cardProblem, setCardProblem] = useState(null);
  const cancelPayment = () => setHasStarted(false);
  const precheck = useLocationPrecheck({ onSuccess: () => setHasStarted(true) });
  const topUp = useTopUp({
    onPrompt: cancelPayment,
    onError: (error) => setCardProblem({ message: getErrorMessage(error) }),
    onSuccess: handleTransaction,
  });

  function handleTransaction(transaction) {
    if (transaction.status === 'failed') {
      playHaptic('error');
      setCardProblem(DECLINED_PROBLEM);
      return;
    }
    setHasStarted(false);
    onAccepted(transaction);
  }

  function startPayment() {
    Keyboard.dismiss();
    setCardProblem(null);
    setIsRepeatAllowed(false);
    precheck.submit();
  }

  function submitPayment(order) {
    Keyboard.dismiss();
    setCardProblem(null);
    // This top-up is itself pending during its charge, which must not raise the question.
    setIsRepeatAllowed(true);
    topUp.submit(order);
  }

  // Derived on each render, so that a pending top-up that a refetch reveals late still prompts.
  const paymentStep = hasPendingTopUp && !isRepeatAllowed ? 'confirmRepeat' : 'card';

  return {
    step: hasStarted ? paymentStep : 'amount',
    isStarting: precheck.isPending,
    startError: precheck.error,
    isPaying: topUp.isPending,
    cardProblem,
    startPayment,
    submitPayment,
    cancelPayment,
    confirmRepeat: () => setIsRepeatAllowed(true),
    clearCardProblem: () => setCardProblem(null),
  };
}
