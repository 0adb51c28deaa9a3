import { Screen, StateView } from '../../components/ui';
import { PAYMENTS_UNAVAILABLE_STATE } from '../../components/wallet/paymentStates';
import TopUpForm from '../../components/wallet/TopUpForm';
import WalletGate from '../../components/wallet/WalletGate';
import { usePlayer } from '../../hooks/usePlayer';

/** Returns the state for a refusal that is known before the player types a card number. */
function findBlockedState(player, wallet, navigation) {
  if (player?.status === 'selfExcluded') {
    return {
      icon: 'pause-circle-outline',
      badgeIcon: 'heart',
      title: 'You’re taking a break',
      message: 'You can’t top up while you’re self-excluded. You can still withdraw your money.',
      action: { label: 'Safer play', onPress: () => navigation.navigate('SaferPlay') },
    };
  }
  if (player?.verified === false) {
    return {
      icon: 'card-account-details-outline',
      badge: '!',
      title: 'Verify your identity first',
      message: 'We need to confirm who you are before you can add money.',
      action: { label: 'Verify identity', onPress: () => navigation.navigate('VerifyIdentity') },
    };
  }
  return wallet.paymentsAvailable ? null : PAYMENTS_UNAVAILABLE_STATE;
}

export default function TopUpScreen({ navigation, route }) {
  const { data: player } = usePlayer();

  function renderContent(wallet) {
    const blockedState = findBlockedState(player, wallet, navigation);
    if (!blockedState)
      return <TopUpForm wallet={wallet} suggestedCents={route.params?.amountCents} />;
    return (
      <Screen title="Top up">
        <StateView {...blockedState} />
      </Screen>
    );
  }

  return <WalletGate title="Top up">{renderContent}</WalletGate>;
}
