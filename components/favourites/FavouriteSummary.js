import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatFavouriteSummary, formatFavouriteTitle } from '../../utils/favourites';
import { GameLabel, LineList } from '../games';
import { Badge, Text } from '../ui';

const SHOWN_LINE_COUNT = 2;

/** A favourite's game, title, first lines and price. `right` sits beside the title. */
export default function FavouriteSummary({ favourite, right, showPrintBadge = false }) {
  const { game, withBonus, lines, printName } = favourite;
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <GameLabel game={game} withBonus={withBonus} />
          <Text variant="heading">{formatFavouriteTitle(favourite)}</Text>
        </View>
        {right}
      </View>
      <LineList game={game} lines={lines} maxLines={SHOWN_LINE_COUNT} />
      <View style={styles.footer}>
        <Text variant="caption" color="dim">
          {formatFavouriteSummary(favourite, SHOWN_LINE_COUNT)}
        </Text>
        {showPrintBadge && Boolean(printName) && <Badge icon="printer" label="Name prints" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
