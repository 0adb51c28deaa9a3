import TicketDetails from '../../components/tickets/TicketDetails';
import TicketQueryState from '../../components/tickets/TicketQueryState';
import { Button, ButtonRow, Screen } from '../../components/ui';
import { useTicket } from '../../hooks/useTickets';
import { useIsSignedIn } from '../../state/session';
import { getSelection } from '../../utils/tickets';

export default function TicketDetailScreen({ navigation, route }) {
  const isSignedIn = useIsSignedIn();
  const query = useTicket(route.params.ticketId);
  const ticket = query.data;

  const footer = ticket && (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Save as favourite"
        onPress={() => navigation.navigate('EditFavourite', getSelection(ticket))}
      />
      <Button label="Play again" onPress={() => navigation.navigate('Buy', getSelection(ticket))} />
    </ButtonRow>
  );

  return (
    <Screen title="Your ticket" footer={footer} onRefresh={isSignedIn ? query.refetch : undefined}>
      <TicketQueryState query={query}>{(data) => <TicketDetails ticket={data} />}</TicketQueryState>
    </Screen>
  );
}
