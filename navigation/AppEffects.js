import SpendDialogHost from '../components/spending/SpendDialogHost';
import { useFavourites } from '../hooks/useFavourites';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useScanSync } from '../hooks/useScans';
import { useSignInRedirect } from '../hooks/useSignInRedirect';
import { useStoresPrefetch } from '../hooks/useStores';

/** Hosts the hooks and dialogs that run whichever screen is open. It can use `useNavigation`. */
export default function AppEffects() {
  useSignInRedirect();
  usePushRegistration();
  useNotificationTaps();
  useLiveUpdates();
  useScanSync();
  useStoresPrefetch();
  // Caches the store codes before the player needs one in a store with no signal.
  useFavourites();
  return <SpendDialogHost />;
}
