import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useInstantGames } from '../../hooks/useInstantGames';
import { spacing } from '../../styles/theme';
import { formatCents, formatCentsCompact } from '../../utils/money';
import { formatDayAndTime } from '../../utils/time';
import { Badge, Card, IconTile, Text } from '../ui';
import GameArtwork from './artwork/GameArtwork';

const ARTWORK_SIZE = 48;

/** An unfinished play looks and reads the same whether it wins or loses. */
function describeStatus({ revealedAt, prizeStatus, prizeCents, stakeCents }) {
  const prize = formatCentsCompact(prizeCents);
  if (revealedAt === null) return { label: 'Finish game', tone: 'accent', icon: 'play' };
  if (prizeStatus === null) return { label: 'No prize' };
  if (prizeStatus === 'expired') return { label: 'Prize expired' };
  if (prizeStatus === 'claim_in_person')
    return { label: `Claim ${prize}`, tone: 'warning', icon: 'trophy' };
  if (prizeCents <= stakeCents) return { label: `${prize} back`, tone: 'info' };
  return { label: `Won ${prize}`, tone: 'success', icon: 'trophy' };
}

export default function InstantPlayRow({ play }) {
  const navigation = useNavigation();
  const game = useInstantGames().data?.find(({ id }) => id === play.gameId);
  const status = describeStatus(play);
  const details = `${formatDayAndTime(play.at)} · ${formatCents(play.stakeCents)}`;

  return (
    <Card
      aria-label={[play.gameName, status.label, details].join('. ')}
      onPress={() => navigation.navigate('InstantPlay', { playId: play.id })}
      style={styles.card}
    >
      {game ? (
        <GameArtwork game={game} size={ARTWORK_SIZE} />
      ) : (
        <IconTile icon="flash" size={ARTWORK_SIZE} />
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="subheading">{play.gameName}</Text>
          <Badge {...status} />
        </View>
        <Text variant="caption" color="dim">
          {details}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
