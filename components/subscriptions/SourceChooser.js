import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GAMES, TICKET_GAME_CODES } from '../../constants/games';
import { useGames } from '../../hooks/useGames';
import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import FavouritePicker from '../favourites/FavouritePicker';
import { ListCard, ListRow, SectionHeading, Text } from '../ui';
import TicketPicker from './TicketPicker';

function describeGame(rules) {
  if (!rules) return undefined;
  const drawCount = rules.drawDays.length * rules.closeTimes.length;
  return `${formatCents(rules.linePriceCents)} a line · ${formatCount(drawCount, 'draw')} a week`;
}

/** The first step of a new subscription. It calls `onSelect({ game, lines?, withBonus? })`. */
export default function SourceChooser({ onSelect }) {
  const { data: games } = useGames();
  const [openPicker, setOpenPicker] = useState(null);
  const closePicker = () => setOpenPicker(null);
  const selectLines = ({ game, lines, withBonus }) => onSelect({ game, lines, withBonus });

  return (
    <>
      <Text color="muted">
        We’ll buy the same numbers for you from your wallet. Pause or cancel whenever you like.
      </Text>
      <SectionHeading variant="overline" title="Pick new numbers" style={styles.heading} />
      <ListCard>
        {TICKET_GAME_CODES.map((game) => (
          <ListRow
            key={game}
            icon={GAMES[game].icon}
            iconColor={GAMES[game].color}
            title={GAMES[game].name}
            subtitle={describeGame(games?.find(({ code }) => code === game))}
            onPress={() => onSelect({ game })}
          />
        ))}
      </ListCard>
      <SectionHeading variant="overline" title="Or use numbers you have" style={styles.heading} />
      <ListCard>
        <ListRow icon="heart" title="From a favourite" onPress={() => setOpenPicker('favourite')} />
        <ListRow
          icon="ticket-confirmation"
          title="From a ticket"
          onPress={() => setOpenPicker('ticket')}
        />
      </ListCard>
      <FavouritePicker
        visible={openPicker === 'favourite'}
        onSelect={selectLines}
        onClose={closePicker}
      />
      <TicketPicker
        visible={openPicker === 'ticket'}
        onSelect={selectLines}
        onClose={closePicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
