import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, spacing, toneColors } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, tone = 'neutral', icon, style }) {
  const color = tone === 'neutral' ? colors.text : toneColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.12) }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 8,
  },
});
