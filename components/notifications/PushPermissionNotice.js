import { usePushPermission } from '../../hooks/usePushPermission';
import { Notice } from '../ui';

/** Offers push, or says that it was refused. `reason` is what the player gains by allowing it. */
export default function PushPermissionNotice({ reason }) {
  const { permission, requestPermission, openSettings } = usePushPermission();

  if (permission === undefined || permission === 'granted') return null;
  if (permission === 'undetermined') {
    return (
      <Notice
        tone="accent"
        icon="bell-ring-outline"
        title="Get messages on this phone"
        message={reason}
        action={{ label: 'Allow notifications', onPress: requestPermission }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off on this phone"
      message="Your messages and reminders still arrive in your inbox."
      action={
        permission === 'blocked'
          ? { label: 'Open phone settings', onPress: openSettings }
          : { label: 'Allow notifications', onPress: requestPermission }
      }
    />
  );
}
