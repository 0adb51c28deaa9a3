import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useConcealedDraws } from '../../hooks/useConcealedDraws';
import { useUnfinishedPlays } from '../../hooks/useInstantGames';
import { useTickets } from '../../hooks/useTickets';
import UnfinishedPlays from '../instant/UnfinishedPlays';
import { PagedList, SkeletonTickets } from '../ui';
import TicketListItem from './TicketListItem';

const EMPTY_STATES = {
  all: {
    title: 'No tickets yet',
    message: 'We keep your tickets here and check them after every draw.',
  },
  active: {
    title: 'No active tickets',
    message: 'Tickets with a draw still to come show here.',
  },
  settled: {
    title: 'No finished tickets',
    message: 'A ticket moves here after its last draw.',
  },
};

/** @param {{ status?: 'active' | 'settled' }} props */
export default function TicketList({ status }) {
  const navigation = useNavigation();
  const query = useTickets(status);
  const unfinishedPlays = useUnfinishedPlays();
  const hasUnfinishedPlays = status !== 'settled' && unfinishedPlays.length > 0;
  const { listConcealedDraws } = useConcealedDraws();
  const openTicket = useCallback(
    (ticket) => navigation.navigate('TicketDetail', { ticketId: ticket.id }),
    [navigation],
  );

  return (
    <PagedList
      query={query}
      header={hasUnfinishedPlays && <UnfinishedPlays plays={unfinishedPlays} />}
      renderItem={({ item }) => (
        <TicketListItem
          ticket={item}
          isConcealed={listConcealedDraws(item).length > 0}
          onPress={openTicket}
        />
      )}
      skeleton={<SkeletonTickets count={3} />}
      errorTitle="We couldn’t load tickets"
      empty={{
        icon: 'ticket-outline',
        ...EMPTY_STATES[status ?? 'all'],
        action: { label: 'Buy a ticket', onPress: () => navigation.navigate('ChooseGame') },
      }}
    />
  );
}
