import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { Button, ButtonRow, HeroCard, Text } from '../ui';

export default function GuestCard() {
  const navigation = useNavigation();

  return (
    <HeroCard style={styles.card}>
      <Text role="heading" variant="heading">
        Kia ora
      </Text>
      <Text color="muted" style={styles.message}>
        With an account you can play online, keep your favourite numbers and have prizes paid into
        your wallet.
      </Text>
      <ButtonRow>
        <Button label="Create account" onPress={() => navigation.navigate('CreateAccount')} />
        <Button
          variant="translucent"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  message: { marginBottom: spacing.md },
});
