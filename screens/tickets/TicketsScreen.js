import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import InstantPlayList from '../../components/instant/InstantPlayList';
import AppHeader from '../../components/navigation/AppHeader';
import TicketList from '../../components/tickets/TicketList';
import { Button, Screen, SectionHeading, SegmentedTabs, SignInRequired } from '../../components/ui';
import { useIsSignedIn } from '../../state/session';
import { spacing } from '../../styles/theme';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'settled', label: 'Finished' },
  { value: 'instant', label: 'Instant' },
];

export default function TicketsScreen({ navigation }) {
  const isSignedIn = useIsSignedIn();
  const [filter, setFilter] = useState('all');

  const heading = (
    <SectionHeading
      variant="title"
      title="My tickets"
      right={
        <Button
          compact
          variant="secondary"
          icon="format-list-numbered"
          label="Results"
          onPress={() => navigation.navigate('Results')}
        />
      }
    />
  );

  if (!isSignedIn) {
    return (
      <Screen header={<AppHeader />}>
        {heading}
        <SignInRequired
          icon="ticket-outline"
          title="Your tickets, checked for you"
          message="Sign in to keep your tickets here, watch the draw and have prizes paid into your wallet."
        />
      </Screen>
    );
  }

  return (
    <Screen header={<AppHeader />} scroll={false}>
      <View style={styles.controls}>
        {heading}
        <SegmentedTabs label="Tickets" options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      {filter === 'instant' ? (
        <InstantPlayList />
      ) : (
        <TicketList key={filter} status={filter === 'all' ? undefined : filter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
