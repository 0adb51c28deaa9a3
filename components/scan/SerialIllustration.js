import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '../../styles/theme';
import { Icon, Text } from '../ui';

const PRINTED_LINE_WIDTHS = ['78%', '78%', '56%'];

/** A drawing of a paper ticket that highlights where its serial is printed. */
export default function SerialIllustration() {
  return (
    <View aria-hidden style={styles.ticket}>
      {PRINTED_LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.printedLine, { width }]} />
      ))}
      <Icon name="qrcode" size={88} color="ink" />
      <View style={styles.highlight}>
        <Text variant="caption" weight="semibold" color="ink" allowFontScaling={false}>
          1234 5678 9012 3456 7890
        </Text>
      </View>
      <View style={[styles.printedLine, styles.footerLine]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    width: 228,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.chip,
    backgroundColor: colors.paper,
    transform: [{ rotate: '-3deg' }],
  },
  printedLine: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.ink, 0.14),
  },
  footerLine: { width: '48%', marginTop: spacing.xs },
  highlight: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.12),
  },
});
