import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { StateView } from '../ui';

const STATES = {
  undetermined: {
    icon: 'qrcode-scan',
    badgeIcon: 'camera',
    title: 'Check your paper tickets',
    message: 'Point your camera at a ticket to see what it’s worth. You don’t need an account.',
    actionLabel: 'Turn on camera',
  },
  denied: {
    icon: 'camera-off-outline',
    badgeIcon: 'keyboard-outline',
    title: 'The camera is off',
    message: 'You can still check a ticket: type the number under its barcode, or choose a photo.',
    actionLabel: 'Allow camera',
  },
  blocked: {
    icon: 'camera-lock-outline',
    badgeIcon: 'cog',
    title: 'Camera access is blocked',
    message:
      'Allow Fantail to use the camera in your phone’s settings, or type the number instead.',
    actionLabel: 'Open Settings',
  },
  failed: {
    icon: 'camera-off-outline',
    badge: '!',
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Try again, or type the number under the barcode.',
    actionLabel: 'Try again',
  },
};

/** @param {{ reason: keyof typeof STATES, onAction: () => void }} props */
export default function CameraUnavailable({ reason, onAction }) {
  const { actionLabel, ...stateProps } = STATES[reason];

  return (
    <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
      <StateView {...stateProps} action={{ label: actionLabel, onPress: onAction }} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
