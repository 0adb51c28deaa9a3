import { useEffect } from 'react';
import { SPEND_REFUSALS } from '../../constants/spendRefusals';
import { useSpendRecovery } from '../../hooks/useSpendRecovery';
import { subscribeToSignOut } from '../../state/session';
import { dismissRefusal, useSpending } from '../../state/spending';
import { describeResolvedSpend } from './describeResolvedSpend';
import SpendDialog from './SpendDialog';

/** Shows a spend's recovered outcome or its refusal above whichever screen is open. */
export default function SpendDialogHost() {
  const { resolvedSpend, acknowledge } = useSpendRecovery();
  const refusal = useSpending((spending) => spending.refusal);

  useEffect(() => subscribeToSignOut(dismissRefusal), []);

  if (resolvedSpend) {
    return <SpendDialog {...describeResolvedSpend(resolvedSpend)} onClose={acknowledge} />;
  }
  if (refusal) {
    return (
      <SpendDialog {...SPEND_REFUSALS[refusal.code](refusal.details)} onClose={dismissRefusal} />
    );
  }
  return null;
}
