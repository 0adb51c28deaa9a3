import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useWallet } from '../../hooks/useWallet';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { Icon, Text, Touchable } from '../ui';

/** Shows the funds available to play. An unknown balance reads "Wallet", never zero. */
export default function BalanceButton() {
  const navigation = useNavigation();
  const { data: wallet } = useWallet();
  const amount = wallet && formatCents(wallet.availableCents);

  return (
    <Touchable
      aria-label={amount ? `Wallet, ${amount}` : 'Wallet'}
      onPress={() => navigation.navigate('Wallet')}
      style={styles.button}
    >
      <Text
        variant="label"
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.amount}
      >
        {amount ?? 'Wallet'}
      </Text>
      <Icon name="plus-circle" size={24} color="money" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  amount: { flexShrink: 1 },
});
