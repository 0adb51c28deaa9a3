import { useTickets } from '../../hooks/useTickets';
import { formatDrawDay } from '../../utils/subscriptions';
import { formatCount } from '../../utils/text';
import { GameLabel, LineList } from '../games';
import { BottomSheet, Card, QueryState, SkeletonTickets, Text } from '../ui';

const PREVIEW_LINE_COUNT = 2;

/** Keeps the newest ticket for each set of numbers. */
function removeRepeats(tickets) {
  const keys = tickets.map(({ game, lines }) => JSON.stringify([game, lines]));
  return tickets.filter((_ticket, index) => keys.indexOf(keys[index]) === index);
}

/** A sheet of the numbers on recent tickets. Choosing one calls `onSelect(ticket)`, then `onClose`. */
export default function TicketPicker({ visible, onSelect, onClose }) {
  function selectTicket(ticket) {
    onSelect(ticket);
    onClose();
  }

  return (
    <BottomSheet visible={visible} title="Choose a recent ticket" onClose={onClose}>
      <TicketChoices onSelect={selectTicket} />
    </BottomSheet>
  );
}

function TicketChoices({ onSelect }) {
  const query = useTickets();
  return (
    <QueryState
      query={query}
      skeleton={<SkeletonTickets count={2} />}
      errorTitle="We couldn’t load your tickets"
      isEmpty={(tickets) => tickets.length === 0}
      empty={{
        icon: 'ticket-outline',
        title: 'No tickets yet',
        message: 'Tickets you buy online appear here. You can pick new numbers instead.',
      }}
    >
      {(tickets) =>
        removeRepeats(tickets).map((ticket) => (
          <Card key={ticket.id} onPress={() => onSelect(ticket)}>
            <GameLabel game={ticket.game} withBonus={ticket.withBonus} />
            <LineList game={ticket.game} lines={ticket.lines} maxLines={PREVIEW_LINE_COUNT} />
            <Text variant="caption" color="dim">
              {`${formatCount(ticket.lines.length, 'line')} · ${formatDrawDay(ticket.game, ticket.draws[0])}`}
            </Text>
          </Card>
        ))
      }
    </QueryState>
  );
}
