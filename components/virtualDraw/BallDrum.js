import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { applyOpacity, colors, gameColors, radii } from '../../styles/theme';
import { Ball } from '../games';
import Glow from './Glow';

const TUMBLING_BALL_COUNT = 14;
const CYCLE_MS = 9000;
const FULL_TURN = 2 * Math.PI;

// Whole numbers of turns and bounces in a cycle make the loop seamless.
const ORBITS = Array.from({ length: TUMBLING_BALL_COUNT }, (_, index) => ({
  offset: index / TUMBLING_BALL_COUNT,
  turnCount: 2 + (index % 3),
  bounceCount: 5 + ((index * 3) % 7),
}));

function TumblingBall({ game, orbit, phase, drumSize }) {
  const size = drumSize * 0.125;
  const maxRadius = (drumSize - size) / 2 - 5;
  const { offset, turnCount, bounceCount } = orbit;
  const orbitStyle = useAnimatedStyle(() => {
    const angle = FULL_TURN * (offset + turnCount * phase.get());
    const bounce = Math.abs(Math.sin(Math.PI * (offset * 5 + bounceCount * phase.get())));
    const radius = maxRadius * (1 - 0.26 * bounce);
    return {
      transform: [
        { translateX: radius * Math.cos(angle) },
        { translateY: radius * Math.sin(angle) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.tumblingBall, orbitStyle]}>
      <Ball game={game} size={size} />
    </Animated.View>
  );
}

function DrawnBall({ ball, drumSize }) {
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [
      { translateY: (1 - progress.get()) * drumSize * 0.35 },
      { scale: 0.25 + 0.75 * progress.get() },
      { rotate: `${(progress.get() - 1) * 200}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(withSpring(1, { duration: 600, dampingRatio: 0.65 }));
  }, [progress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.centred, entryStyle]}>
      <Glow color={gameColors[ball.game]} opacity={0.6} />
      <Ball game={ball.game} number={ball.number} size={drumSize * 0.46} />
    </Animated.View>
  );
}

/** The tumbling drum with the latest `ball` in front. With reduced motion Reanimated holds it still. */
export default function BallDrum({ ball, size }) {
  const phase = useSharedValue(0);

  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
  }, [phase]);

  return (
    <View aria-hidden style={[styles.drum, styles.centred, { width: size, height: size }]}>
      {ORBITS.map((orbit, index) => (
        <TumblingBall
          key={index}
          game={ball?.game === 'bonus' ? 'bonus' : 'main'}
          orbit={orbit}
          phase={phase}
          drumSize={size}
        />
      ))}
      {ball && <DrawnBall key={`${ball.game}-${ball.number}`} ball={ball} drumSize={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  drum: {
    alignSelf: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: applyOpacity(colors.white, 0.05),
  },
  tumblingBall: { position: 'absolute', opacity: 0.55 },
});
