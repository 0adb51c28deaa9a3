import SpendDialogHost from '../components/spending/SpendDialogHost';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useSignInRedirect } from '../hooks/useSignInRedirect';

/** Hosts the hooks and dialogs that run whichever screen is open. It can use `useNavigation`. */
export default function AppEffects() {
  useSignInRedirect();
  useLiveUpdates();
  return <SpendDialogHost />;
}
