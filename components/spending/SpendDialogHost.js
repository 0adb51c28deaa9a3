import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SPEND_REFUSALS } from '../../constants/spendRefusals';
import { useSpendRecovery } from '../../hooks/useSpendRecovery';
import { WALLET_KEY } from '../../hooks/useWallet';
import { subscribeToSignOut } from '../../state/session';
import { dismissRefusal, useSpending } from '../../state/spending';
import { concealPrizesInShortfall } from '../../utils/instantPlays';
import { describeResolvedSpend } from './describeResolvedSpend';
import SpendDialog from './SpendDialog';

/** Shows a spend's recovered outcome or its refusal above whichever screen is open. */
export default function SpendDialogHost() {
  const queryClient = useQueryClient();
  const { resolvedSpend, acknowledge } = useSpendRecovery();
  const refusal = useSpending((spending) => spending.refusal);

  useEffect(() => subscribeToSignOut(dismissRefusal), []);

  if (resolvedSpend) {
    return <SpendDialog {...describeResolvedSpend(resolvedSpend)} onClose={acknowledge} />;
  }
  if (refusal) {
    const details =
      refusal.code === 'insufficient_funds'
        ? concealPrizesInShortfall(refusal.details, queryClient.getQueryData(WALLET_KEY))
        : refusal.details;
    return <SpendDialog {...SPEND_REFUSALS[refusal.code](details)} onClose={dismissRefusal} />;
  }
  return null;
}
