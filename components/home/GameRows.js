import { StyleSheet, View } from 'react-native';

import { GAMES } from '../../constants/games';
import { spacing } from '../../styles/theme';
import { formatTopPrize } from '../../utils/prizeTables';
import { CloseTime } from '../games';
import { Icon, IconTile, ListCard, Text, Touchable } from '../ui';

export default function GameRows({ games, onSelect }) {
  return (
    <ListCard>
      {games.map((rules) => (
        <GameRow key={rules.code} rules={rules} onPress={() => onSelect(rules.code)} />
      ))}
    </ListCard>
  );
}

function GameRow({ rules, onPress }) {
  const { name, icon, color } = GAMES[rules.code];
  const topPrize = formatTopPrize(rules);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="subheading">{name}</Text>
          {topPrize ? (
            <Text variant="subheading" weight="bold" color={color}>
              {topPrize}
            </Text>
          ) : (
            <Text variant="caption" color="muted">
              To be announced
            </Text>
          )}
        </View>
        <CloseTime rules={rules} />
      </View>
      <Icon name="chevron-right" color="dim" style={styles.chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chevron: { marginHorizontal: -spacing.sm },
});
