import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '../../hooks/useNotifications';
import { colors, radii, spacing } from '../../styles/theme';
import { IconButton, Text } from '../ui';

const MAX_SHOWN_COUNT = 9;

export default function InboxButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        filled
        icon="bell"
        size={22}
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text weight="bold" color="onBright" allowFontScaling={false} style={styles.count}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
  count: { fontSize: 11, lineHeight: 18 },
});
