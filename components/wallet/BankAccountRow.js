import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Icon, IconButton, Text, Touchable } from '../ui';

const UNVERIFIED_STATUSES = {
  pending: { icon: 'clock-outline', color: 'warning', label: 'We’re verifying this account' },
  rejected: {
    icon: 'alert-circle-outline',
    color: 'error',
    label: 'We couldn’t verify this account',
    advice: 'Add one that’s in your name.',
  },
};

export default function BankAccountRow({ account, selected, onSelect, onRemove }) {
  const status = UNVERIFIED_STATUSES[account.status];
  const radioIcon = selected ? 'radiobox-marked' : 'radiobox-blank';

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={selected}
        disabled={Boolean(status)}
        onPress={onSelect}
        style={styles.option}
      >
        <Icon
          name={status?.icon ?? radioIcon}
          color={status?.color ?? (selected ? 'link' : 'dim')}
        />
        <View style={styles.text}>
          <Text variant="subheading">{account.bankName}</Text>
          <Text variant="caption" color="dim">
            {`${account.accountName} · ending ${account.accountEnding}`}
          </Text>
          {status && (
            <Text variant="caption" weight="semibold" color={status.color}>
              {status.label}
            </Text>
          )}
          {status?.advice && (
            <Text variant="caption" color="dim">
              {status.advice}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Remove account ending ${account.accountEnding}`}
        size={22}
        color="dim"
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  remove: { marginRight: -spacing.sm },
});
