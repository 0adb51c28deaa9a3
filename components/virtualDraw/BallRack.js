import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Ball } from '../games';

const MAX_BALL_SIZE = 41;

/** A slot for each of `balls`, of which the first `shownCount` are filled. */
export default function BallRack({ balls, shownCount }) {
  const { width } = useWindowDimensions();
  const slotWidth = (width - 2 * spacing.lg + spacing.xs) / balls.length;
  const size = Math.min(MAX_BALL_SIZE, slotWidth - spacing.xs);
  const shownNumbers = balls.slice(0, shownCount).map((ball) => ball.number);

  return (
    <View
      accessible
      role="img"
      aria-label={`Balls drawn: ${shownNumbers.join(', ') || 'none yet'}`}
      style={styles.rack}
    >
      {balls.map((ball, index) => (
        <Ball
          key={index}
          game={ball.game}
          number={shownNumbers[index]}
          variant={index < shownCount ? 'filled' : 'empty'}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rack: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
