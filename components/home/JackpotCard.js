import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatTopPrize } from '../../utils/prizeTables';
import { Ball, CloseTime } from '../games';
import { Button, Countdown, HeroCard, Text } from '../ui';

const MIN_WIDTH_FOR_BALLS = 375;
// The longest amount that clears the decorative balls at full size is "$17 million".
const MAX_FULL_SIZE_LENGTH = 11;

export default function JackpotCard({ mainRules, bonusRules, onPlay }) {
  const { width, fontScale } = useWindowDimensions();
  const bonusJackpot = formatTopPrize(bonusRules);
  const mainJackpot = formatTopPrize(mainRules);

  const hasBalls = Boolean(bonusJackpot) && width >= MIN_WIDTH_FOR_BALLS && fontScale <= 1.1;

  return (
    <HeroCard>
      {hasBalls && (
        <View aria-hidden style={styles.balls}>
          <Ball game="bonus" number={7} size={72} style={styles.largeBall} />
          <Ball number={22} size={33} style={styles.upperBall} />
          <Ball number={9} size={28} style={styles.lowerBall} />
        </View>
      )}
      <Text role="heading" variant="overline" color="infoLight">
        Bonus Ball jackpot
      </Text>
      <Text
        variant={bonusJackpot ? 'amount' : 'title'}
        style={bonusJackpot?.length > MAX_FULL_SIZE_LENGTH && styles.longAmount}
      >
        {bonusJackpot ?? 'To be announced'}
      </Text>
      {mainJackpot && (
        <Text variant="small" color="muted">
          plus{' '}
          <Text variant="small" weight="bold" color="jackpot">
            {mainJackpot}
          </Text>{' '}
          on Big Six
        </Text>
      )}
      <View style={styles.footer}>
        <View style={styles.closing}>
          <CloseTime rules={mainRules} color="muted" />
          {mainRules.nextDraw && (
            <Countdown
              until={mainRules.nextDraw.closesAt}
              endedLabel="Next draw soon"
              variant="heading"
              style={styles.countdown}
            />
          )}
        </View>
        <Button compact variant="jackpot" label="Play now" onPress={onPlay} style={styles.play} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  balls: { position: 'absolute', top: 8, right: 10, width: 100, height: 106 },
  largeBall: { position: 'absolute', top: 10, right: 4 },
  upperBall: { position: 'absolute', top: 0, left: 2 },
  lowerBall: { position: 'absolute', right: 0, bottom: 0 },
  longAmount: { fontSize: 32 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  countdown: { fontSize: 18, lineHeight: 25 },
  // The button fills the row only when it wraps below the closing time.
  closing: { flexGrow: 100, flexShrink: 1 },
  play: { flexGrow: 1, paddingHorizontal: 20 },
});
