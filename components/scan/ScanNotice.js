import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCAN_NOTICES } from '../../constants/scanStatuses';
import { colors, radii, spacing, toneColors } from '../../styles/theme';
import { SECOND_MS } from '../../utils/time';
import { Icon, IconButton, Text } from '../ui';

const CONFIRMATION_DURATION_MS = 3 * SECOND_MS;

/** An opaque banner, readable over the camera. A problem stays until it is dismissed. */
export default function ScanNotice({ noticeKey, onDismiss }) {
  const { tone, icon, title, message } = SCAN_NOTICES[noticeKey];

  useEffect(() => {
    if (tone !== 'success') return undefined;
    const timer = setTimeout(onDismiss, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tone, onDismiss]);

  return (
    <View style={styles.notice}>
      <Icon name={icon} size={22} color={toneColors[tone]} />
      <View style={styles.text}>
        <Text variant="label" color={toneColors[tone]} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      </View>
      <IconButton
        icon="close"
        label="Dismiss"
        size={20}
        color="muted"
        onPress={onDismiss}
        style={styles.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, gap: 2 },
  dismiss: { margin: -10 },
});
