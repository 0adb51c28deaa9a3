import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MECHANICS } from '../../constants/instantGames';
import { cellColor, instantGradients } from '../../styles/instant';
import { spacing } from '../../styles/theme';
import { formatInstantOdds } from '../../utils/instantPlays';
import { formatCentsCompact } from '../../utils/money';
import { HeroCard, Icon, Text, Touchable } from '../ui';
import GameArtwork from './artwork/GameArtwork';

export default function InstantGameCard({ game, onPress }) {
  const { width } = useWindowDimensions();
  const { goal } = MECHANICS[game.mechanic];
  const price = `${formatCentsCompact(game.priceCents)} a play`;
  const topPrize = formatCentsCompact(game.topPrizeCents);
  const odds = `${formatInstantOdds(game.odds)} wins a prize`;

  return (
    <Touchable
      aria-label={[game.name, goal, `Top prize ${topPrize}`, price, odds].join('. ')}
      onPress={onPress}
    >
      <HeroCard gradient={instantGradients[game.mechanic]} style={styles.card}>
        <View style={styles.body}>
          <View style={styles.text}>
            <Text variant="heading">{game.name}</Text>
            <Text variant="caption">{goal}</Text>
            <Text variant="overline" style={styles.topPrizeLabel}>
              Top prize
            </Text>
            <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit style={styles.topPrize}>
              {topPrize}
            </Text>
          </View>
          <GameArtwork game={game} size={Math.min(124, Math.round(width * 0.31))} />
        </View>
        <View style={styles.footer}>
          <Text variant="label" weight="bold">
            {price}
          </Text>
          <Text variant="caption" color="muted" align="right" style={styles.text}>
            {odds}
          </Text>
          <Icon name="chevron-right" size={20} color="muted" />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  topPrizeLabel: { marginTop: spacing.md },
  topPrize: { fontSize: 32, lineHeight: 40 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: cellColor,
  },
});
