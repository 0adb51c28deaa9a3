import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { gameColors } from '../../styles/theme';

const FALL_DISTANCE = 260;
const PIECE_COLORS = [
  gameColors.main,
  gameColors.bonus,
  gameColors.order,
  gameColors.keno,
  gameColors.target,
];

// Each piece's distance from the left or right edge, in percent, from the top row to the bottom.
// The lower pieces keep to the edges, clear of the amount and its caption.
const EDGE_OFFSETS = [24, 7, 5, 27, 15, 16, 22, 3, 9, 10, 3, 7, 6, 2, 2, 5, 7, 3, 3, 8];

const PIECES = EDGE_OFFSETS.map((offset, index) => ({
  position: {
    [index % 2 === 0 ? 'left' : 'right']: `${offset}%`,
    top: `${2 + (index * 90) / EDGE_OFFSETS.length}%`,
  },
  color: PIECE_COLORS[index % PIECE_COLORS.length],
  angle: (index * 53) % 180,
  speed: 1 + ((index * 3) % 7) / 7,
}));

/** Fills its parent. The pieces fall once and stay; with reduced motion they appear at rest. */
export default function Confetti() {
  const remaining = useSharedValue(1);

  useEffect(() => {
    remaining.set(withTiming(0, { duration: 1800, easing: Easing.out(Easing.cubic) }));
  }, [remaining]);

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} remaining={remaining} {...piece} />
      ))}
    </View>
  );
}

function ConfettiPiece({ remaining, position, color, angle, speed }) {
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -FALL_DISTANCE * speed * remaining.get() },
      { rotate: `${angle + 540 * speed * remaining.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, position, { backgroundColor: color }, fallStyle]} />;
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 5, height: 10, borderRadius: 2 },
});
