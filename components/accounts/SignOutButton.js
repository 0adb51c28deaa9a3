import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSessionActions } from '../../hooks/useSessionActions';
import { navigateToTab } from '../../utils/navigation';
import { Button, ConfirmDialog, showToast } from '../ui';

export default function SignOutButton() {
  const navigation = useNavigation();
  const { signOut } = useSessionActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    signOut();
    navigateToTab(navigation, 'Home');
    showToast('You’re signed out');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="logout"
        title="Sign out of Fantail?"
        message="Your details are removed from this phone and its notifications stop. Your tickets and subscriptions carry on."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
