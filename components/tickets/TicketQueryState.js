import { useNavigation } from '@react-navigation/native';

import { radii } from '../../styles/theme';
import { navigateToTab } from '../../utils/navigation';
import { QueryState, SignInRequired, Skeleton, SkeletonTickets, StateView } from '../ui';

/** Renders `children(ticket)` for the result of useTicket, or the state that stands in for it. */
export default function TicketQueryState({ query, children }) {
  const navigation = useNavigation();

  return (
    <SignInRequired
      icon="ticket-outline"
      title="Sign in to see this ticket"
      message="Only the player who bought a ticket can open it."
    >
      {query.error?.status === 404 ? (
        <StateView
          icon="ticket-outline"
          badge="?"
          title="We couldn’t find that ticket"
          message="It may belong to another account."
          action={{ label: 'See my tickets', onPress: () => navigateToTab(navigation, 'Tickets') }}
        />
      ) : (
        <QueryState
          query={query}
          errorTitle="We couldn’t load this ticket"
          skeleton={
            <>
              <Skeleton height={170} radius={radii.hero} />
              <SkeletonTickets count={1} lineCount={4} />
            </>
          }
        >
          {children}
        </QueryState>
      )}
    </SignInRequired>
  );
}
