import { StyleSheet, View } from 'react-native';

import { SCAN_STATUSES } from '../../constants/scanStatuses';
import { sizes, spacing } from '../../styles/theme';
import { getScanStatus } from '../../utils/scanStatus';
import { summariseScan } from '../../utils/scanText';
import { IconTile, Text, Touchable } from '../ui';

/** Unlike in ListRow, the amount shares the title's line, so that a jackpot squeezes no text. */
export default function ScanRow({ scan, onPress, style }) {
  const { icon, color } = SCAN_STATUSES[getScanStatus(scan)];
  const { title, subtitle, value } = summariseScan(scan);
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]}>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <View style={styles.headline}>
          <Text variant="subheading" style={styles.title}>
            {title}
          </Text>
          {Boolean(value) && (
            <Text variant="label" weight="bold" color="money" maxFontSizeMultiplier={1.4}>
              {value}
            </Text>
          )}
        </View>
        <Text variant="caption" color="dim">
          {subtitle}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
