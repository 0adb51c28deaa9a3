import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, radii } from '../../styles/theme';

const CORNERS_PATH =
  'M44 42V28a12 12 0 0 1 12-12h14M250 16h14a12 12 0 0 1 12 12v14M276 138v14a12 12 0 0 1-12 12h-14M70 164H56a12 12 0 0 1-12-12v-14';
const TEXT_LINES = [
  { y: 72, width: 92, color: colors.white },
  { y: 92, width: 64, color: colors.dim },
  { y: 110, width: 78, color: colors.dim },
];

/** Shows `photo`, or a drawing of how to frame an ID. */
export default function IdentityFrame({ photo }) {
  return (
    <View style={styles.frame}>
      {photo ? (
        <Image
          accessible
          aria-label="Your ID photo"
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      ) : (
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 180">
          <Path
            d={CORNERS_PATH}
            stroke={colors.link}
            strokeWidth={4}
            strokeLinecap="round"
            fill="none"
          />
          <Rect
            x={60}
            y={30}
            width={200}
            height={120}
            rx={12}
            fill={colors.raised}
            stroke={colors.borderStrong}
          />
          <Path d="M60 42a12 12 0 0 1 12-12h176a12 12 0 0 1 12 12v12H60z" fill={colors.primary} />
          <Rect x={74} y={68} width={58} height={68} rx={8} fill={colors.track} />
          <Circle cx={103} cy={94} r={13} fill={colors.muted} />
          <Path d="M81 136a22 24 0 0 1 44 0z" fill={colors.muted} />
          {TEXT_LINES.map(({ y, width, color }) => (
            <Rect key={y} x={148} y={y} width={width} height={8} rx={4} fill={color} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  photo: { width: '100%', height: '100%' },
});
