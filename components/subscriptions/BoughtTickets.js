import { useNavigation } from '@react-navigation/native';

import { GAMES } from '../../constants/games';
import { useSubscriptionTickets } from '../../hooks/useSubscriptions';
import { getErrorMessage } from '../../services/api/errorMessages';
import { formatCents, formatInteger } from '../../utils/money';
import { formatDrawDay } from '../../utils/subscriptions';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  Notice,
  SectionHeading,
  SkeletonGroup,
  SkeletonRows,
  Text,
} from '../ui';

export default function BoughtTickets({ subscription }) {
  const { ticketCount } = subscription;
  return (
    <>
      <SectionHeading
        title={
          ticketCount > 0 ? `Tickets bought (${formatInteger(ticketCount)})` : 'Tickets bought'
        }
      />
      {ticketCount > 0 ? (
        <TicketRows subscription={subscription} />
      ) : (
        <Card>
          <Text variant="small" color="muted">
            {subscription.status === 'cancelled'
              ? 'This subscription didn’t buy any tickets.'
              : 'None yet. Each ticket will appear here and in My tickets.'}
          </Text>
        </Card>
      )}
    </>
  );
}

/** The rows show no outcome, so that a virtual draw can still be watched unspoilt. */
function TicketRows({ subscription }) {
  const navigation = useNavigation();
  const query = useSubscriptionTickets(subscription);
  const { game } = subscription;

  if (query.data === undefined && query.isError) {
    return (
      <Notice
        tone="error"
        title="We couldn’t load these tickets"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  if (query.data === undefined) {
    return (
      <SkeletonGroup>
        <SkeletonRows count={2} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      <ListCard>
        {query.data.map(({ id, draws: [draw], costCents }) => (
          <ListRow
            key={id}
            icon="ticket-confirmation"
            iconColor={GAMES[game].color}
            title={formatDrawDay(game, draw)}
            subtitle={`Draw ${draw.number} · ${draw.result ? 'Results ready' : 'Not drawn yet'}`}
            value={formatCents(costCents)}
            onPress={() => navigation.navigate('TicketDetail', { ticketId: id })}
          />
        ))}
      </ListCard>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={query.isFetchNextPageError ? 'We couldn’t load more. Try again' : 'Show more'}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
