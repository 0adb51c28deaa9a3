import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IDENTITY_STATUSES } from '../../constants/identity';
import { usePlayer } from '../../hooks/usePlayer';
import { useIsSignedIn } from '../../state/session';
import { applyOpacity, spacing, toneColors } from '../../styles/theme';
import { Card, Icon, IconTile, Text } from '../ui';

/** Leads an unverified player to the identity check. Renders nothing for anyone else. */
export default function VerificationBanner() {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { data: player } = usePlayer();

  if (!isSignedIn || !player || player.verified) return null;
  const { tone, icon, title, message } = IDENTITY_STATUSES[player.identityStatus];
  const color = toneColors[tone];

  return (
    <Card
      aria-label={`${title}. ${message}`}
      aria-live="polite"
      onPress={() => navigation.navigate('VerifyIdentity')}
      style={[
        styles.banner,
        { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.3) },
      ]}
    >
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </View>
      <Icon name="chevron-right" color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
});
