import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../styles/theme';
import { createRange } from '../../utils/arrays';
import Card from './Card';
import ListCard from './ListCard';

const SKELETON_BALL_COUNT = 6;

export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses its Skeleton blocks together and presents them to screen readers as one "Loading" element. */
export function SkeletonGroup({ style, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The shape of a ListCard of ListRows. */
export function SkeletonRows({ count = 4 }) {
  return (
    <ListCard>
      {createRange(0, count - 1).map((index) => (
        <View key={index} style={[styles.row, styles.listRow]}>
          <Skeleton width={46} height={46} radius={radii.control} />
          <View style={styles.text}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

/** The shape of cards that hold a heading and lines of balls. */
export function SkeletonTickets({ count = 3, lineCount = 2 }) {
  return createRange(0, count - 1).map((cardIndex) => (
    <Card key={cardIndex}>
      <Skeleton width="35%" height={10} />
      <Skeleton width="60%" height={18} />
      {createRange(0, lineCount - 1).map((lineIndex) => (
        <View key={lineIndex} style={styles.row}>
          {createRange(0, SKELETON_BALL_COUNT - 1).map((ballIndex) => (
            <Skeleton key={ballIndex} width={32} height={32} radius={radii.round} />
          ))}
        </View>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raised },
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  listRow: { gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: spacing.sm },
});
