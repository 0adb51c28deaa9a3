import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors, spacing } from '../../styles/theme';

const NOTCH_SIZE = 20;
// The card's padding plus its border.
const CARD_INSET = spacing.lg + 1;

/** The dashed line and side notches of a ticket. It must be a direct child of a Card. */
export default function Perforation({ notchColor = colors.background }) {
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.notch, styles.leftNotch, { backgroundColor: notchColor }]} />
      <View style={styles.line}>
        {/* iOS cannot dash a single border, so the line is an SVG stroke. */}
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.track}
            strokeOpacity={0.6}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={[styles.notch, styles.rightNotch, { backgroundColor: notchColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -CARD_INSET,
    marginVertical: -spacing.xs - 2,
  },
  line: { flex: 1 },
  notch: { width: NOTCH_SIZE / 2, height: NOTCH_SIZE },
  leftNotch: { borderTopRightRadius: NOTCH_SIZE / 2, borderBottomRightRadius: NOTCH_SIZE / 2 },
  rightNotch: { borderTopLeftRadius: NOTCH_SIZE / 2, borderBottomLeftRadius: NOTCH_SIZE / 2 },
});
