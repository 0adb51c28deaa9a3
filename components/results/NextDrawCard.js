import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GAMES } from '../../constants/games';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../styles/theme';
import { formatCloseTime } from '../../utils/drawTimes';
import { formatTopPrize } from '../../utils/prizeTables';
import { Button, HeroCard, Text } from '../ui';

/** The draw on sale for `rules`, an element of GET /games. */
export default function NextDrawCard({ rules }) {
  const navigation = useNavigation();
  const now = useServerTime();
  const { code, nextDraw, salesSuspended } = rules;
  const topPrize = formatTopPrize(rules);
  const buyParams = code === 'bonus' ? { game: 'main', withBonus: true } : { game: code };

  return (
    <HeroCard style={styles.card}>
      <View style={styles.text}>
        <Text variant="overline" color={GAMES[code].color}>
          {code === 'keno' ? 'Top prize' : 'Next jackpot'}
        </Text>
        <Text variant={topPrize ? 'title' : 'heading'}>{topPrize ?? 'To be announced'}</Text>
        <Text variant="caption" color="muted">
          {salesSuspended ? 'Sales are paused' : formatCloseTime(nextDraw.closesAt, now)}
        </Text>
      </View>
      {!salesSuspended && (
        <Button
          compact
          variant="translucent"
          label="Play"
          aria-label={`Play ${GAMES[code].name}`}
          onPress={() => navigation.navigate('Buy', buyParams)}
          style={styles.button}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
  button: { paddingHorizontal: 20 },
});
