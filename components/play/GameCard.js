import { StyleSheet, View } from 'react-native';

import { GAME_GUIDES } from '../../constants/gameGuides';
import { GAMES } from '../../constants/games';
import { gameColors, spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { formatTopPrize } from '../../utils/prizeTables';
import { CloseTime } from '../games';
import { Icon, IconTile, Text, TicketCard } from '../ui';

/** `bonusRules` adds the Bonus Ball jackpot to Big Six's card. */
export default function GameCard({ rules, bonusRules, onPress }) {
  const { name, icon, color } = GAMES[rules.code];
  const topPrize = formatTopPrize(rules);
  const bonusJackpot = bonusRules && formatTopPrize(bonusRules);

  return (
    <TicketCard
      onPress={onPress}
      footer={
        <View style={styles.footer}>
          <CloseTime rules={rules} color="muted" />
          <Text variant="caption" weight="semibold">
            {formatCents(rules.linePriceCents)} a line
          </Text>
        </View>
      }
    >
      <View style={styles.header}>
        <IconTile icon={icon} color={color} size={54} />
        <View style={styles.text}>
          <Text variant="overline" color={color}>
            {name} {rules.code === 'keno' ? 'top prize' : 'jackpot'}
          </Text>
          <Text variant={topPrize ? 'title' : 'subheading'}>{topPrize ?? 'To be announced'}</Text>
          <Text variant="caption" color="muted">
            {GAME_GUIDES[rules.code].summary}
          </Text>
          {bonusJackpot && (
            <Text variant="caption" weight="semibold" color={gameColors.bonus}>
              Add Bonus Ball to play for {bonusJackpot}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="dim" style={styles.chevron} />
      </View>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  chevron: { marginHorizontal: -spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.xs,
  },
});
