import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { splitIntoChunks } from '../../utils/arrays';
import { getLineLetter } from '../../utils/games';
import Text from '../ui/Text';
import Ball from './Ball';

const MAX_SINGLE_ROW_COUNT = 7;
const WRAPPED_ROW_COUNT = 5;

function describeLine(lineIndex, line, match) {
  const parts = [`Line ${getLineLetter(lineIndex)}: ${line.numbers.join(', ')}`];
  if (line.bonus) parts.push(`Bonus Ball ${line.bonus}`);
  if (match) {
    const matched = line.numbers.filter((_, index) => match.indexes.includes(index));
    if (line.numbers[match.extraIndex]) matched.push(`Extra ${line.numbers[match.extraIndex]}`);
    if (match.bonus) matched.push('Bonus Ball');
    parts.push(matched.length > 0 ? `Matched ${matched.join(', ')}` : 'No matches');
  }
  return parts.join('. ');
}

/**
 * One lettered line. Without `match` every ball is filled; with it, only the matched ones are.
 *
 * @param {{ match?: { indexes: number[], extraIndex?: number, bonus?: boolean } }} props
 *   `indexes` and `extraIndex` are positions in `line.numbers`.
 */
export default function LineRow({ game, line, index: lineIndex, match, size = 32, right }) {
  const balls = line.numbers.map((number, index) => {
    const isExtra = index === match?.extraIndex;
    const isFilled = !match || isExtra || match.indexes.includes(index);
    return (
      <Ball
        key={index}
        number={number}
        game={isExtra ? 'extra' : game}
        variant={isFilled ? 'filled' : 'plain'}
        size={size}
      />
    );
  });
  const rows =
    balls.length > MAX_SINGLE_ROW_COUNT ? splitIntoChunks(balls, WRAPPED_ROW_COUNT) : [balls];

  return (
    <View style={[styles.row, rows.length > 1 && styles.wrapped]}>
      <View
        accessible
        role="img"
        aria-label={describeLine(lineIndex, line, match)}
        style={styles.line}
      >
        <Text variant="caption" color="dim" allowFontScaling={false} style={styles.letter}>
          {getLineLetter(lineIndex)}
        </Text>
        <View style={styles.rows}>
          {rows.map((rowBalls, rowIndex) => (
            <View key={rowIndex} style={styles.balls}>
              {rowBalls}
              {Boolean(line.bonus) && (
                <Ball
                  number={line.bonus}
                  game="bonus"
                  variant={!match || match.bonus ? 'filled' : 'plain'}
                  size={size}
                  style={styles.bonus}
                />
              )}
            </View>
          ))}
        </View>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  wrapped: { paddingVertical: spacing.xs },
  letter: { width: 18 },
  rows: { flex: 1, gap: spacing.xs },
  balls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bonus: { marginLeft: spacing.xs },
});
