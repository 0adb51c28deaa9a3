import { StyleSheet, View } from 'react-native';

import { IDENTITY_STATUSES } from '../../constants/identity';
import { spacing } from '../../styles/theme';
import { Badge, HeroCard, Icon, Text, Touchable } from '../ui';
import Avatar from './Avatar';

export default function ProfileCard({ player, onPress }) {
  const { label, tone, icon } = IDENTITY_STATUSES[player.identityStatus];
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress}>
      <HeroCard style={styles.card}>
        <Avatar name={player.name} />
        <View style={styles.details}>
          <Text variant="heading" numberOfLines={2}>
            {player.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {player.email}
          </Text>
          <View style={styles.badges}>
            <Badge label={label} tone={tone} icon={icon} />
            {player.status === 'selfExcluded' && <Badge label="Self-excluded" icon="pause" />}
          </View>
        </View>
        {onPress && <Icon name="chevron-right" color="muted" />}
      </HeroCard>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
});
