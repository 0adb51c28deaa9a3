import { useWallet } from '../../hooks/useWallet';
import { QueryFallback, Screen, SignInRequired } from '../ui';
import WalletSkeleton from './WalletSkeleton';

/** Renders `children(wallet)`, or a screen with the guest, loading, offline or error state. */
export default function WalletGate({ title, children }) {
  const query = useWallet();

  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <SignInRequired
        icon="wallet-outline"
        title="Sign in to use your wallet"
        message="Top up by card, have prizes paid straight in and withdraw to your bank."
      >
        <QueryFallback
          query={query}
          skeleton={<WalletSkeleton />}
          errorTitle="We couldn’t load your wallet"
        />
      </SignInRequired>
    </Screen>
  );
}
