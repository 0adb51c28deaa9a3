import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useWallet } from '../../hooks/useWallet';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { Icon, Text, Touchable } from '../ui';

// From $1,000 the amount needs the icon's space on a small phone.
const MAX_CENTS_WITH_ICON = 99_999;

/** Shows the funds available to play. An unknown balance reads "Wallet", never zero. */
export default function BalanceButton() {
  const navigation = useNavigation();
  const { data: wallet } = useWallet();
  const amount = wallet && formatCents(wallet.availableCents);
  const hasIcon = !wallet || wallet.availableCents <= MAX_CENTS_WITH_ICON;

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
        maxFontSizeMultiplier={1.2}
        style={styles.amount}
      >
        {amount ?? 'Wallet'}
      </Text>
      {hasIcon && <Icon name="plus-circle" size={24} color="money" style={styles.icon} />}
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
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  icon: { marginRight: -spacing.xs },
  amount: { flexShrink: 1 },
});
