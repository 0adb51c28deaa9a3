import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { cellColor, instantGradients } from '../../styles/instant';
import { colors, radii, spacing } from '../../styles/theme';
import { describeCell } from '../../utils/instantPlays';
import { Text, Touchable } from '../ui';
import PauaShell from './artwork/PauaShell';
import CellGrid from './CellGrid';

const FLIP_DURATION_MS = 360;

function ShellTile({ cell, index, isOpen, isMatched, onOpen }) {
  // The cover turns edge-on in the first half of `progress`, and the amount turns out in the second.
  const progress = useDerivedValue(() =>
    withTiming(isOpen ? 1 : 0, { duration: FLIP_DURATION_MS }),
  );
  const coverStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 1 : 0,
    transform: [{ scaleX: Math.max(0.02, Math.abs(1 - 2 * progress.get())) }],
  }));
  const faceStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 0 : 1,
    transform: [{ scaleX: Math.max(0.02, Math.abs(1 - 2 * progress.get())) }],
  }));
  const amount = describeCell(cell);
  const state = isOpen ? `${amount}${isMatched ? ', matched' : ''}` : 'closed';

  return (
    <Touchable
      aria-label={`Shell ${index + 1}, ${state}`}
      disabled={isOpen}
      onPress={() => onOpen([index], amount)}
      style={styles.tile}
    >
      <Animated.View style={[styles.side, styles.face, isMatched && styles.matched, faceStyle]}>
        {isOpen && (
          <Text
            variant={amount.length > 4 ? 'heading' : 'title'}
            color={isMatched ? 'onBright' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {amount}
          </Text>
        )}
      </Animated.View>
      <Animated.View style={[styles.side, coverStyle]}>
        <LinearGradient
          colors={instantGradients.nacre}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.side}
        >
          <PauaShell size="82%" />
        </LinearGradient>
      </Animated.View>
    </Touchable>
  );
}

/** Marks the winning cells only when all three are open: a marked pair would tease a win. */
export default function MatchBoard({ play, revealedSteps, onReveal }) {
  const { cells } = play.outcome;
  const isMatchOpen = cells.every(
    (cell, index) => !cell.isWinning || revealedSteps.includes(index),
  );

  return (
    <View style={styles.board}>
      <CellGrid
        cells={cells}
        cellPadding={spacing.xs}
        renderCell={(cell, index) => (
          <ShellTile
            cell={cell}
            index={index}
            isOpen={revealedSteps.includes(index)}
            isMatched={cell.isWinning && isMatchOpen}
            onOpen={onReveal}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { margin: -spacing.xs },
  tile: { flex: 1 },
  side: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  face: { backgroundColor: cellColor },
  matched: { backgroundColor: colors.jackpot },
});
