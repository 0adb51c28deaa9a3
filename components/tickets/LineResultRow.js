import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { describeLineResult, getLineMatch } from '../../utils/tickets';
import { LineRow } from '../games';
import { Text } from '../ui';

// The width of LineRow's letter, so that the caption starts under the first ball.
const CAPTION_INSET = 18;

/** A line with its matches. A winning line is outlined and captioned with its division and prize. */
export default function LineResultRow({ game, line, index, draw }) {
  const lineResult = draw.lines[index];
  const description = describeLineResult(game, line, lineResult);
  const isWinner = lineResult.division !== null;

  return (
    <View style={[styles.row, isWinner && styles.winner]}>
      <LineRow
        game={game}
        line={line}
        index={index}
        match={getLineMatch(game, line, lineResult, draw)}
      />
      {description !== null && (
        <View accessible style={styles.caption}>
          <Text variant="caption" color={isWinner ? 'muted' : 'dim'}>
            {description}
          </Text>
          {lineResult.prizeCents > 0 && (
            <Text variant="small" weight="bold" color="money">
              {formatCents(lineResult.prizeCents)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  winner: {
    // The border is outside the padding, so the balls stay aligned with those of other lines.
    marginHorizontal: -spacing.sm - 1,
    padding: spacing.sm,
    paddingBottom: spacing.xs + 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: applyOpacity(colors.money, 0.3),
    backgroundColor: applyOpacity(colors.background, 0.45),
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingLeft: CAPTION_INSET,
  },
});
