import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Button, Notice, Screen, showToast, StateView } from '../../components/ui';
import { useLocationCheck } from '../../hooks/useLocationCheck';
import { announceMessage } from '../../utils/accessibility';
import { getGateState } from './gateStates';

// The player resolves these in the system settings, outside the app.
const SETTINGS_REASONS = ['location_blocked', 'location_services_off'];

export default function LocationGateScreen({ navigation, route }) {
  const { reason, isChecking, checkLocation, requestPermission, openSettings } = useLocationCheck({
    initialReason: route.params?.reason ?? 'location_not_requested',
    onAllowed() {
      showToast('Location checked. You can carry on.');
      navigation.goBack();
    },
  });
  const { remedy, ...content } = getGateState(reason);

  const handleFocusChange = useEffectEvent((isFocused) => {
    if (isFocused && SETTINGS_REASONS.includes(reason)) checkLocation();
  });
  useEffect(() => focusManager.subscribe((isFocused) => handleFocusChange(isFocused)), []);

  useEffect(() => {
    if (!isChecking) announceMessage(content.title);
  }, [content.title, isChecking]);

  const mainAction = {
    request: { label: 'Allow location', icon: 'map-marker-outline', onPress: requestPermission },
    settings: { label: 'Open settings', icon: 'cog-outline', onPress: () => openSettings() },
    retry: { label: 'Try again', icon: 'refresh', onPress: checkLocation },
  }[remedy];

  return (
    <Screen
      modal
      title="Location check"
      footer={
        <>
          {isChecking ? <Button busy label="Finding you" /> : <Button {...mainAction} />}
          <Button variant="link" label="Not now" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <StateView badgeIcon="map-marker" {...content} />
      <Notice
        tone="neutral"
        title="You haven’t been charged"
        message="Results, ticket scanning, favourites and stores work without this check."
      />
    </Screen>
  );
}
