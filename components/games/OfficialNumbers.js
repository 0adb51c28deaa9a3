import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { splitIntoChunks } from '../../utils/arrays';
import Text from '../ui/Text';
import Ball from './Ball';

const BALLS_PER_ROW = 10;
const KENO_BALL_SIZE = 29;
const CAPTION_HEIGHT = 18;

/** A draw's result in drawn order. `captions` names the Extra and the Bonus Ball under their balls. */
export default function OfficialNumbers({
  game,
  numbers,
  extraBall,
  bonusBall,
  captions = true,
  size = game === 'keno' ? KENO_BALL_SIZE : 37,
}) {
  const namedBalls = [
    { game: 'extra', number: extraBall, caption: 'Extra', name: 'Extra' },
    { game: 'bonus', number: bonusBall, caption: 'Bonus', name: 'Bonus Ball' },
  ].filter((ball) => ball.number);
  const label = [
    `Winning numbers: ${numbers.join(', ')}`,
    ...namedBalls.map((ball) => `${ball.name} ${ball.number}`),
  ].join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.rows, captions && namedBalls.length > 0 && styles.captioned]}
    >
      {splitIntoChunks(numbers, BALLS_PER_ROW).map((rowNumbers, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowNumbers.map((number, index) => (
            <Ball key={index} number={number} game={game} size={size} />
          ))}
          {namedBalls.map((ball) => (
            <View
              key={ball.game}
              style={[styles.namedBall, captions && styles.captionedBall, { width: size }]}
            >
              <Ball number={ball.number} game={ball.game} size={size} style={styles.fill} />
              {captions && (
                <Text color="dim" align="center" allowFontScaling={false} style={styles.caption}>
                  {ball.caption}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  captioned: { paddingBottom: CAPTION_HEIGHT },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  namedBall: { flexShrink: 1 },
  // Keeps the two captions apart when the balls shrink.
  captionedBall: { marginLeft: spacing.xs },
  fill: { width: '100%' },
  caption: {
    position: 'absolute',
    left: -spacing.sm,
    right: -spacing.sm,
    bottom: -CAPTION_HEIGHT,
    fontSize: 10,
    lineHeight: 16,
  },
});
