import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, spacing, toneColors } from '../../styles/theme';
import { announceMessage } from '../../utils/accessibility';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

export const TONE_ICONS = {
  neutral: 'information-outline',
  accent: 'information-outline',
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

/** An inline banner. `action` holds the props of a link Button. */
export default function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  style,
}) {
  const color = toneColors[tone];
  const isError = tone === 'error';

  // iOS has no live regions, so an error is announced explicitly.
  useEffect(() => {
    if (isError) announceMessage([title, message].filter(Boolean).join('. '));
  }, [isError, title, message]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: applyOpacity(color, 0.12) }, style]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.text}>
        {Boolean(title) && (
          <Text variant="small" weight="semibold" color={color}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" color="muted">
            {message}
          </Text>
        )}
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 14,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs - 2, marginBottom: -spacing.md },
});
