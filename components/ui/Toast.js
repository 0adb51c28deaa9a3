import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { applyOpacity, colors, radii, sizes, spacing, toneColors } from '../../styles/theme';
import { announceMessage } from '../../utils/accessibility';
import Button from './Button';
import Icon from './Icon';
import { TONE_ICONS } from './Notice';
import Text from './Text';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar with its raised button, and the sticky action bar.
const BOTTOM_OFFSET = 92;

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

/** @param {{ tone?: keyof typeof toneColors, action?: { label: string, onPress: () => void } }} options */
export function showToast(message, { tone = 'success', action } = {}) {
  announceMessage(message);
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { tone, action },
  });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

function ToastMessage({ message, tone, action }) {
  function runAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={toneColors[tone]} />
      <Text variant="small" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${applyOpacity(colors.black, 0.5)}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
