import TicketQueryState from '../../components/tickets/TicketQueryState';
import { Screen, StateView } from '../../components/ui';
import VirtualDraw from '../../components/virtualDraw/VirtualDraw';
import { useTicket } from '../../hooks/useTickets';
import { hasVirtualDraw } from '../../utils/tickets';
import { formatDay, formatTime } from '../../utils/time';

function describeUnavailableDraw(ticket, draw) {
  if (ticket.game === 'main' && draw?.result === null) {
    return {
      title: 'No result to watch yet',
      message: `This draw is at ${formatTime(draw.drawAt)} on ${formatDay(draw.drawAt)}. You can watch it as soon as the official result is in.`,
    };
  }
  return {
    title: 'Nothing to watch here',
    message: 'The virtual draw replays the Big Six draws that your ticket was in.',
  };
}

export default function VirtualDrawScreen({ navigation, route }) {
  const { ticketId, drawId } = route.params;
  const query = useTicket(ticketId);
  const draw = query.data?.draws.find(({ id }) => id === drawId);

  if (draw && hasVirtualDraw(query.data, draw)) {
    return <VirtualDraw key={drawId} ticket={query.data} draw={draw} />;
  }
  return (
    <Screen modal title="Virtual draw">
      <TicketQueryState query={query}>
        {(ticket) => (
          <StateView
            icon="television-play"
            badgeIcon="clock-outline"
            {...describeUnavailableDraw(ticket, draw)}
            action={{
              label: 'See my ticket',
              onPress: () => navigation.popTo('TicketDetail', { ticketId }),
            }}
          />
        )}
      </TicketQueryState>
    </Screen>
  );
}
