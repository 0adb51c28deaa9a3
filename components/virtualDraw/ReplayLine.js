import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { applyOpacity, colors, radii, spacing } from '../../styles/theme';
import { countMatches } from '../../utils/virtualDraw';
import { LineRow } from '../games';

const REORDER_TRANSITION = LinearTransition.duration(450);

/** A line that flashes whenever it gains a match. */
export default function ReplayLine({ line, index, match }) {
  const matchCount = countMatches(match);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  useEffect(() => {
    if (matchCount === 0) return;
    flashOpacity.set(
      withSequence(withTiming(1, { duration: 150 }), withTiming(0, { duration: 1200 })),
    );
  }, [flashOpacity, matchCount]);

  return (
    <Animated.View layout={REORDER_TRANSITION}>
      <Animated.View style={[styles.flash, flashStyle]} />
      <LineRow game="main" line={line} index={index} match={match} size={36} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: -spacing.sm,
    right: -spacing.sm,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.jackpot, 0.18),
  },
});
