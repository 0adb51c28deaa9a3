import { StyleSheet, View } from 'react-native';

import { useGame } from '../../hooks/useGames';
import { spacing } from '../../styles/theme';
import { calculateTotalPrizeCents, countWinners, getDisplayedNumbers } from '../../utils/draws';
import { formatCents, formatInteger } from '../../utils/money';
import { formatDay, formatLongDay, formatTime, getNzDateParts } from '../../utils/time';
import { GameLabel, OfficialNumbers } from '../games';
import { Card, HeroCard, KeyValueRow, Notice, StateView, Text } from '../ui';
import DividendTable from './DividendTable';
import DrawSummary from './DrawSummary';

/** The content of Draw detail. */
export default function DrawDetails({ draw }) {
  const { data: rules } = useGame(draw.game);

  if (draw.result === null) {
    return (
      <StateView
        icon="timer-sand"
        badgeIcon="clock-outline"
        title="No result yet"
        message={`This draw is at ${formatTime(draw.drawAt)} on ${formatDay(draw.drawAt)}. The numbers show here as soon as they’re confirmed.`}
      />
    );
  }

  const isSettled = draw.status === 'settled';
  return (
    <>
      <HeroCard style={styles.hero}>
        <View>
          <GameLabel game={draw.game} />
          <Text role="heading" variant="heading">
            {formatLongDay(draw.drawAt)} {getNzDateParts(draw.drawAt).year}
          </Text>
          <Text variant="caption" color="muted">
            Drawn at {formatTime(draw.drawAt)}
          </Text>
        </View>
        <OfficialNumbers
          game={draw.game}
          numbers={getDisplayedNumbers(draw.game, draw.result)}
          extraBall={draw.extraBall}
          bonusBall={draw.bonusBall}
        />
        {isSettled && draw.jackpotCents !== null && <DrawSummary draw={draw} />}
      </HeroCard>
      {isSettled ? (
        <>
          <DividendTable key={draw.id} draw={draw} prizeTable={rules?.prizeTable} />
          <Card>
            <KeyValueRow label="Winning lines" value={formatInteger(countWinners(draw))} />
            <KeyValueRow label="Total won" value={formatCents(calculateTotalPrizeCents(draw))} />
          </Card>
          {draw.game === 'bonus' && (
            <Text variant="caption" color="dim" align="center">
              A Bonus Ball prize is paid on top of the line’s Big Six prize.
            </Text>
          )}
        </>
      ) : (
        <Notice
          icon="calculator-variant"
          title="Prizes are being calculated"
          message="Each division’s prize and winners will show here shortly."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: spacing.lg },
});
