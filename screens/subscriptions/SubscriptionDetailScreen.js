import BoughtTickets from '../../components/subscriptions/BoughtTickets';
import SubscriptionActions from '../../components/subscriptions/SubscriptionActions';
import SubscriptionSummary from '../../components/subscriptions/SubscriptionSummary';
import {
  QueryState,
  Screen,
  SignInRequired,
  Skeleton,
  SkeletonTickets,
  StateView,
} from '../../components/ui';
import { useRefreshSubscriptions, useSubscription } from '../../hooks/useSubscriptions';
import { useIsSignedIn } from '../../state/session';
import { radii } from '../../styles/theme';

const SKELETON = (
  <>
    <Skeleton height={124} radius={radii.hero} />
    <SkeletonTickets count={1} lineCount={4} />
  </>
);

export default function SubscriptionDetailScreen({ navigation, route }) {
  const isSignedIn = useIsSignedIn();
  const query = useSubscription(route.params.subscriptionId);
  const refreshSubscriptions = useRefreshSubscriptions();
  const isLoaded = isSignedIn && query.data !== undefined;

  return (
    <Screen
      title="Subscription"
      onRefresh={refreshSubscriptions}
      footer={isLoaded && <SubscriptionActions subscription={query.data} />}
    >
      <SignInRequired
        icon="autorenew"
        title="Sign in to see this subscription"
        message="Only the player who started a subscription can open it."
      >
        {query.error?.status === 404 ? (
          <StateView
            icon="autorenew"
            badge="?"
            title="We couldn’t find that subscription"
            message="It may belong to another account."
            action={{
              label: 'See my subscriptions',
              onPress: () => navigation.popTo('Subscriptions'),
            }}
          />
        ) : (
          <QueryState
            query={query}
            skeleton={SKELETON}
            errorTitle="We couldn’t load this subscription"
          >
            {(subscription) => (
              <>
                <SubscriptionSummary subscription={subscription} />
                <BoughtTickets subscription={subscription} />
              </>
            )}
          </QueryState>
        )}
      </SignInRequired>
    </Screen>
  );
}
