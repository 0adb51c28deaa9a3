import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colors, gameColors, spacing } from '../../styles/theme';
import Text from './Text';

// The geometry matches assets/source/logo.svg.
const VIEW_BOX = { width: 100, height: 66 };
const BARS = [
  { angle: -64, color: gameColors.target },
  { angle: -32, color: gameColors.bonus },
  { angle: 0, color: gameColors.main },
  { angle: 32, color: gameColors.order },
  { angle: 64, color: gameColors.keno },
];

/** `size` is the mark's width. `color` draws it in one colour, as on a paper ticket. */
export default function Logo({ size = 42, color, withName = false }) {
  return (
    <View style={styles.row}>
      <Svg
        aria-hidden
        width={size}
        height={(size * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        {BARS.map((bar) => (
          <Rect
            key={bar.angle}
            x={42.5}
            y={2}
            width={15}
            height={41}
            rx={7.5}
            fill={color ?? bar.color}
            transform={`rotate(${bar.angle} 50 56)`}
          />
        ))}
        <Circle cx={50} cy={57} r={7} fill={color ?? colors.white} />
      </Svg>
      {withName && (
        <Text
          variant="title"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.54, lineHeight: size * 0.76 }}
        >
          Fantail
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
