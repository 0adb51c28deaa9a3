import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/time';
import { Button, ButtonRow, HeroCard, Text } from '../ui';

export default function ExclusionCard({ selfExcludedUntil }) {
  const navigation = useNavigation();

  return (
    <HeroCard style={styles.card}>
      <Text variant="overline" color="muted">
        You’re taking a break
      </Text>
      <Text role="heading" variant="title">
        {`Self-excluded until\n${formatDate(selfExcludedUntil)}`}
      </Text>
      <Text variant="small" color="muted">
        Play, top-ups, subscriptions and reminders are off. You can still check results, scan
        tickets, receive prizes and withdraw.
      </Text>
      <ButtonRow style={styles.buttons}>
        <Button
          variant="translucent"
          label="Withdraw"
          onPress={() => navigation.navigate('Withdraw')}
        />
        <Button
          variant="translucent"
          label="Extend"
          onPress={() => navigation.navigate('SelfExclusion')}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  buttons: { marginTop: spacing.md },
});
