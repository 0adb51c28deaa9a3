import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { removePendingSpend, sendSpend } from '../services/spending';
import { useSession } from '../state/session';
import { useLocatedRequest } from './useLocatedRequest';
import { useServices } from './useServices';
import { invalidateSpendResources, PENDING_SPEND_KEY } from './useSpendRecovery';

/**
 * `useLocatedRequest` for a request that moves money: `send` also gets an `idempotencyKey`, and a
 * lost response is recovered.
 *
 * @param {object} options `kind`, and the options of `useLocatedRequest`.
 * @param {import('../services/spending').SpendKind} options.kind
 */
export function useSpend({ kind, send, onSuccess, ...options }) {
  const navigation = useNavigation();
  const services = useServices();
  const queryClient = useQueryClient();
  const playerId = useSession((session) => session.playerId);
  const isWithdrawal = kind === 'withdrawal';

  const startRecovery = () => queryClient.invalidateQueries({ queryKey: PENDING_SPEND_KEY });

  async function sendWithRecovery({ location }, variables) {
    await queryClient.cancelQueries({ queryKey: PENDING_SPEND_KEY });
    try {
      return await sendSpend(services, {
        playerId,
        kind,
        send: (idempotencyKey) => send({ location, idempotencyKey }, variables),
      });
    } catch (error) {
      startRecovery();
      throw error;
    }
  }

  function handleSuccess(outcome, variables) {
    invalidateSpendResources(queryClient);
    if (!navigation.isFocused()) {
      // The player has left the screen, so the recovery dialog reports the outcome.
      startRecovery();
      return;
    }
    removePendingSpend(services.storage, playerId);
    onSuccess?.(outcome, variables);
  }

  return useLocatedRequest({
    ...options,
    send: sendWithRecovery,
    onSuccess: handleSuccess,
    needsLocation: !isWithdrawal,
    // The shared dialog answers insufficient funds with Top up, which does not suit a withdrawal.
    callerCodes: isWithdrawal ? ['insufficient_funds'] : [],
  });
}
