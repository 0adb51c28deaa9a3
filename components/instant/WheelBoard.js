import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { wheelColors } from '../../styles/instant';
import { colors, radii, spacing } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import { calculateStopRotation, describeSegment, listSegments } from '../../utils/wheel';
import { Text, Touchable } from '../ui';
import SouthernCross from './artwork/SouthernCross';
import WheelFace from './artwork/WheelFace';

const SPIN_DURATION_MS = 3200;

/** @param {{ phase: 'ready' | 'spinning' | 'stopped' }} props */
function RotatingWheel({ segments, stopIndex, phase }) {
  const stopRotation = calculateStopRotation(stopIndex, segments.length);
  const rotation = useSharedValue(phase === 'stopped' ? stopRotation : 0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  useEffect(() => {
    if (phase === 'stopped') rotation.set(stopRotation);
    if (phase !== 'spinning') return;
    const easing = Easing.out(Easing.quad);
    rotation.set(withTiming(stopRotation, { duration: SPIN_DURATION_MS, easing }));
  }, [phase, rotation, stopRotation]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <WheelFace segments={segments} />
    </Animated.View>
  );
}

export default function WheelBoard({ game, play, revealedSteps, onReveal }) {
  const { stops } = play.outcome;
  const isMotionReduced = useReducedMotion();
  const [startedCount, setStartedCount] = useState(0);
  const stoppedCount = revealedSteps.length;
  const isSpinning = startedCount > stoppedCount;
  const canSpin = !isSpinning && stoppedCount < stops.length;
  const spinIndex = Math.max(startedCount, stoppedCount, 1) - 1;
  const segments = listSegments(game.wheels, spinIndex);
  const restingPhase = stoppedCount === 0 ? 'ready' : 'stopped';

  const describeStop = (index) =>
    `Stopped on ${describeSegment(listSegments(game.wheels, index)[stops[index]])}`;
  const finishSpin = () => onReveal([stoppedCount], describeStop(stoppedCount));
  const handleSpinEnd = useEffectEvent(finishSpin);

  useEffect(() => {
    if (!isSpinning) return undefined;
    const timer = setTimeout(() => handleSpinEnd(), SPIN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSpinning]);

  function startSpin() {
    playHaptic('impact');
    if (isMotionReduced) finishSpin();
    else setStartedCount(stoppedCount + 1);
  }

  function getLabel() {
    if (isSpinning) return 'Spinning';
    if (!canSpin) return describeStop(spinIndex);
    return stoppedCount === 0 ? 'Spin the wheel' : 'Spin the star wheel';
  }

  return (
    <Touchable aria-label={getLabel()} disabled={!canSpin} onPress={startSpin} style={styles.board}>
      <RotatingWheel
        key={spinIndex}
        segments={segments}
        stopIndex={stops[spinIndex]}
        phase={isSpinning ? 'spinning' : restingPhase}
      />
      <View style={[styles.hub, canSpin && styles.activeHub]}>
        {canSpin ? (
          <Text variant="heading" allowFontScaling={false}>
            Spin
          </Text>
        ) : (
          <SouthernCross size="68%" />
        )}
      </View>
      <Svg aria-hidden width={28} height={32} viewBox="0 0 28 32" style={styles.pointer}>
        <Path
          d="M14 30 3 10A8 8 0 0 1 9 2H19A8 8 0 0 1 25 10Z"
          fill={colors.white}
          stroke={wheelColors.rim}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  board: {
    width: '100%',
    aspectRatio: 1,
    marginTop: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hub: {
    width: '34%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 5,
    borderColor: wheelColors.rim,
    backgroundColor: wheelColors.rim,
  },
  activeHub: { backgroundColor: colors.primary },
  pointer: { position: 'absolute', top: -11 },
});
