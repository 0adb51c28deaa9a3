import { StyleSheet, View } from 'react-native';

import NotificationRow from '../../components/notifications/NotificationRow';
import {
  IconButton,
  PagedList,
  Screen,
  SectionHeading,
  showToast,
  SignInRequired,
  SkeletonRows,
} from '../../components/ui';
import { useMarkAllRead, useNotifications, useUnreadCount } from '../../hooks/useNotifications';
import { useOpenNotification } from '../../hooks/useNotificationTaps';
import { useServerTime } from '../../hooks/useServerTime';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useIsSignedIn } from '../../state/session';
import { spacing } from '../../styles/theme';
import { formatRelativeDay, MINUTE_MS } from '../../utils/time';

export default function InboxScreen({ navigation }) {
  const isSignedIn = useIsSignedIn();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const now = useServerTime(MINUTE_MS);
  const notifications = query.data ?? [];

  function handleMarkAllRead() {
    markAllRead.mutate(notifications[0].id, {
      onSuccess: () => showToast('All marked as read'),
      onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
    });
  }

  function renderNotification({ item, index }) {
    const day = formatRelativeDay(item.createdAt, now);
    const previous = notifications[index - 1];
    const isFirstOfDay = !previous || formatRelativeDay(previous.createdAt, now) !== day;
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionHeading variant="overline" title={day} />}
        <NotificationRow notification={item} onPress={() => openNotification(item)} />
      </View>
    );
  }

  const canMarkAllRead = unreadCount > 0 && notifications.length > 0;
  return (
    <Screen
      title="Inbox"
      scroll={!isSignedIn}
      headerRight={
        canMarkAllRead && (
          <IconButton icon="check-all" label="Mark all as read" onPress={handleMarkAllRead} />
        )
      }
    >
      <SignInRequired
        icon="bell-outline"
        title="Your messages live here"
        message="Sign in to hear when your results are ready, and to turn on jackpot reminders."
      >
        <PagedList
          query={query}
          gap={spacing.sm}
          renderItem={renderNotification}
          skeleton={<SkeletonRows count={6} />}
          errorTitle="We couldn’t load your inbox"
          empty={{
            icon: 'bell-outline',
            title: 'No messages yet',
            message:
              'We’ll write here when your results are ready or your account needs attention. Jackpot reminders are up to you.',
            secondaryAction: {
              label: 'Reminder settings',
              onPress: () => navigation.navigate('Settings'),
            },
          }}
        />
      </SignInRequired>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
});
