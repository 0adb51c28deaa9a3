import { useState } from 'react';

import SubscriptionCard from '../../components/subscriptions/SubscriptionCard';
import WeeklyTotalCard from '../../components/subscriptions/WeeklyTotalCard';
import {
  Button,
  PagedList,
  Screen,
  SegmentedTabs,
  SignInRequired,
  SkeletonTickets,
} from '../../components/ui';
import { useSubscriptions } from '../../hooks/useSubscriptions';
import { useIsSignedIn } from '../../state/session';

const TABS = [
  { value: 'current', label: 'Current' },
  { value: 'cancelled', label: 'Cancelled' },
];

const EMPTY_STATES = {
  current: {
    icon: 'autorenew',
    badgeIcon: 'plus',
    title: 'No subscriptions yet',
    message:
      'Choose your numbers once and we’ll buy them for every draw, or once a week. Pause or cancel whenever you like.',
  },
  cancelled: {
    icon: 'autorenew-off',
    title: 'Nothing cancelled',
    message: 'A subscription you cancel stays here with the tickets it bought.',
  },
};

export default function SubscriptionsScreen({ navigation }) {
  const isSignedIn = useIsSignedIn();
  const [tab, setTab] = useState('current');
  const query = useSubscriptions({ cancelled: tab === 'cancelled' });

  const header = (
    <>
      <SegmentedTabs label="Subscriptions to show" options={TABS} value={tab} onChange={setTab} />
      <WeeklyTotalCard subscriptions={query.data ?? []} />
    </>
  );
  const newButton = (
    <Button
      icon="plus"
      label="New subscription"
      onPress={() => navigation.navigate('NewSubscription')}
    />
  );

  return (
    <Screen title="Subscriptions" scroll={!isSignedIn} footer={isSignedIn && newButton}>
      <SignInRequired
        icon="autorenew"
        title="Your numbers, bought for you"
        message="Sign in to play the same numbers every draw, or once a week. Pause or cancel whenever you like."
      >
        <PagedList
          query={query}
          header={header}
          renderItem={({ item }) => (
            <SubscriptionCard
              subscription={item}
              onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: item.id })}
            />
          )}
          skeleton={<SkeletonTickets count={3} />}
          errorTitle="We couldn’t load your subscriptions"
          empty={EMPTY_STATES[tab]}
        />
      </SignInRequired>
    </Screen>
  );
}
