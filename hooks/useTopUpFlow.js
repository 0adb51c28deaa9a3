import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../services/api/errorMessages';
import { playHaptic } from '../utils/haptics';
import { useTopUp } from './usePayments';

const DECLINED_PROBLEM = {
  title: 'Your card was declined',
  message: 'You haven’t been charged. Check the details or try another card.',
};

function describeProblem(error, isDeclined) {
  if (error) return { message: getErrorMessage(error) };
  return isDeclined ? DECLINED_PROBLEM : null;
}

/**
 * The steps of a top-up: `amount`, `confirmRepeat` (only while another is pending), then `card`.
 * `onAccepted` receives a transaction that is done or pending; a declined one stays at `card`.
 */
export function useTopUpFlow({ hasPendingTopUp, onAccepted }) {
  const [step, setStep] = useState('amount');
  const [isDeclined, setIsDeclined] = useState(false);
  const { submit, isPending, error, reset } = useTopUp({
    onPrompt: () => setStep('amount'),
    onSuccess: handleTransaction,
  });

  function handleTransaction(transaction) {
    if (transaction.status === 'failed') {
      playHaptic('error');
      setIsDeclined(true);
      return;
    }
    setStep('amount');
    onAccepted(transaction);
  }

  function startPayment() {
    Keyboard.dismiss();
    reset();
    setIsDeclined(false);
    setStep(hasPendingTopUp ? 'confirmRepeat' : 'card');
  }

  function submitPayment(order) {
    Keyboard.dismiss();
    setIsDeclined(false);
    submit(order);
  }

  return {
    step,
    isPaying: isPending,
    problem: describeProblem(error, isDeclined),
    startPayment,
    submitPayment,
    confirmRepeat: () => setStep('card'),
    cancelPayment: () => setStep('amount'),
  };
}
