import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, PagedList, Screen, SkeletonRows } from '../../components/ui';
import BalanceCard from '../../components/wallet/BalanceCard';
import PendingTopUpNotice from '../../components/wallet/PendingTopUpNotice';
import TransactionDay from '../../components/wallet/TransactionDay';
import WalletGate from '../../components/wallet/WalletGate';
import WeeklySpendCard from '../../components/wallet/WeeklySpendCard';
import { useServerTime } from '../../hooks/useServerTime';
import { useTransactions } from '../../hooks/useTransactions';
import { useWallet } from '../../hooks/useWallet';
import { spacing } from '../../styles/theme';
import { groupTransactionsByDay } from '../../utils/transactions';

const EMPTY_STATE = {
  icon: 'receipt-text-outline',
  title: 'No transactions yet',
  message: 'Your top-ups, tickets, prizes and withdrawals will be listed here.',
};

export default function WalletScreen() {
  return <WalletGate title="Wallet">{(wallet) => <WalletActivity wallet={wallet} />}</WalletGate>;
}

function WalletActivity({ wallet }) {
  const walletQuery = useWallet();
  const query = useTransactions();
  const nowMs = useServerTime();
  const days = useMemo(() => groupTransactionsByDay(query.data ?? []), [query.data]);

  return (
    <Screen title="Wallet" scroll={false}>
      <PagedList
        query={{
          ...query,
          isRefetchError: query.isRefetchError || walletQuery.isRefetchError,
          refetch: () => Promise.all([query.refetch(), walletQuery.refetch()]),
        }}
        items={days}
        extraData={nowMs}
        renderItem={({ item }) => <TransactionDay day={item} nowMs={nowMs} />}
        gap={spacing.lg}
        header={<WalletSummary wallet={wallet} />}
        skeleton={<SkeletonRows />}
        empty={EMPTY_STATE}
        errorTitle="We couldn’t load your transactions"
      />
    </Screen>
  );
}

function WalletSummary({ wallet }) {
  const navigation = useNavigation();

  return (
    <>
      <BalanceCard label="Available to play" wallet={wallet}>
        <ButtonRow style={styles.actions}>
          <Button
            variant="money"
            icon="plus"
            label="Top up"
            onPress={() => navigation.navigate('TopUp')}
          />
          <Button
            variant="translucent"
            label="Withdraw"
            onPress={() => navigation.navigate('Withdraw')}
          />
        </ButtonRow>
      </BalanceCard>
      <PendingTopUpNotice wallet={wallet} />
      <WeeklySpendCard wallet={wallet} onPress={() => navigation.navigate('SaferPlay')} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
});
