import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  HeroCard,
  IconTile,
  KeyValueRow,
  Notice,
  QueryState,
  Screen,
  SignInRequired,
  Text,
} from '../../components/ui';
import TransactionAmount from '../../components/wallet/TransactionAmount';
import WalletSkeleton from '../../components/wallet/WalletSkeleton';
import { useTransaction } from '../../hooks/useTransactions';
import { spacing } from '../../styles/theme';
import { formatDayWithYear, formatTime } from '../../utils/time';
import { describeTransaction, getTransactionGameName } from '../../utils/transactions';

const STATUS_BADGES = {
  done: { label: 'Complete', tone: 'success', icon: 'check' },
  pending: { label: 'Pending', tone: 'warning', icon: 'clock-outline' },
  failed: { label: 'Failed', tone: 'error', icon: 'close' },
};

const EXPLANATIONS = {
  topup: {
    pending:
      'We’re waiting to hear from your bank, and we’ll tell you when we do. You don’t need to pay again.',
    failed: 'This payment was declined, and your card wasn’t charged.',
  },
  withdraw: {
    pending:
      'This money is set aside and can’t be spent. We’ll tell you when we’ve sent it to your bank.',
    done: 'We’ve sent this to your bank. It can take a little while to show in your account.',
    failed: 'We couldn’t pay your bank account, so this money is back in your wallet.',
  },
};

function getSourceAction({ details, ref }, navigation) {
  if (details.source === 'ticket') {
    return {
      label: 'View ticket',
      onPress: () => navigation.navigate('TicketDetail', { ticketId: ref }),
    };
  }
  if (details.source === 'instant') {
    return {
      label: 'View game',
      onPress: () => navigation.navigate('InstantPlay', { playId: ref }),
    };
  }
  return null;
}

export default function TransactionDetailScreen({ navigation, route }) {
  const query = useTransaction(route.params.transactionId);
  const action = query.data && getSourceAction(query.data, navigation);

  return (
    <Screen title="Transaction" onRefresh={query.refetch} footer={action && <Button {...action} />}>
      <SignInRequired
        icon="receipt-text-outline"
        title="Sign in to see this transaction"
        message="Only the owner of a wallet can see its transactions."
      >
        <QueryState
          query={query}
          skeleton={<WalletSkeleton heroHeight={210} rowCount={2} />}
          errorTitle="We couldn’t load this transaction"
        >
          {(transaction) => <TransactionDetails transaction={transaction} />}
        </QueryState>
      </SignInRequired>
    </Screen>
  );
}

function TransactionDetails({ transaction }) {
  const { id, type, status, details, at } = transaction;
  const { icon, color, title } = describeTransaction(transaction);
  const explanation = EXPLANATIONS[type]?.[status];
  const rows = [
    ['Date', formatDayWithYear(at)],
    ['Time', formatTime(at)],
    ['Game', getTransactionGameName(details)],
    ['Lines', details.lineCount],
    ['Draw', details.drawNumber],
    ['Card', details.cardEnding && `Ending ${details.cardEnding}`],
    ['Bank account', details.accountEnding && `Ending ${details.accountEnding}`],
    ['Transaction number', id],
  ].filter(([, value]) => Boolean(value));

  return (
    <>
      <HeroCard variant="neutral" style={styles.hero}>
        <IconTile icon={icon} color={color} size={56} />
        <Text role="heading" variant="subheading" color="muted" align="center">
          {title}
        </Text>
        <TransactionAmount
          transaction={transaction}
          variant="amount"
          color={color === 'muted' ? 'text' : color}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        <Badge {...STATUS_BADGES[status]} />
      </HeroCard>
      {explanation && <Notice tone="neutral" message={explanation} />}
      <Card>
        {rows.map(([label, value]) => (
          <KeyValueRow key={label} label={label} value={String(value)} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
