import { Screen, StateView } from '../../components/ui';
import { PAYMENTS_UNAVAILABLE_STATE } from '../../components/wallet/paymentStates';
import WalletGate from '../../components/wallet/WalletGate';
import WithdrawForm from '../../components/wallet/WithdrawForm';

function renderContent(wallet) {
  if (wallet.paymentsAvailable) return <WithdrawForm wallet={wallet} />;
  return (
    <Screen title="Withdraw">
      <StateView {...PAYMENTS_UNAVAILABLE_STATE} />
    </Screen>
  );
}

export default function WithdrawScreen() {
  return <WalletGate title="Withdraw">{renderContent}</WalletGate>;
}
