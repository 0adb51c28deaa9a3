import { StyleSheet, View } from 'react-native';

import { getNotificationKind } from '../../constants/notifications';
import { colors, radii, spacing } from '../../styles/theme';
import { formatTime } from '../../utils/time';
import { Card, IconTile, Text } from '../ui';

export default function NotificationRow({ notification, onPress }) {
  const { kind, title, body, createdAt, readAt } = notification;
  const { icon, color } = getNotificationKind(kind);
  const isUnread = readAt === null;
  const time = formatTime(createdAt);

  return (
    <Card
      aria-label={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${time}`}
      onPress={onPress}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            variant="label"
            weight={isUnread ? 'bold' : 'medium'}
            color={isUnread ? 'text' : 'muted'}
            style={styles.title}
          >
            {title}
          </Text>
          {isUnread && <View style={styles.dot} />}
        </View>
        <Text variant="small" color="muted">
          {body}
        </Text>
        <Text variant="caption" color="dim">
          {time}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: 14 },
  unreadCard: { borderColor: colors.borderAccent },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.round,
    backgroundColor: colors.link,
  },
});
