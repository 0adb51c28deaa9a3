import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useBankAccounts } from '../../hooks/useBankAccounts';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWithdrawal } from '../../hooks/usePayments';
import { getErrorMessage } from '../../services/api/errorMessages';
import { playHaptic } from '../../utils/haptics';
import { formatCents, formatCentsCompact, parseCents } from '../../utils/money';
import { formatAmountInput, validateWithdrawalAmount } from '../../utils/paymentRules';
import {
  Button,
  ConfirmDialog,
  OfflineNotice,
  QueryFallback,
  Screen,
  showToast,
  SkeletonRows,
} from '../ui';
import AmountField from './AmountField';
import BalanceCard from './BalanceCard';
import BankAccountPicker from './BankAccountPicker';
import RemainderNotice from './RemainderNotice';

function describeRefusal(error) {
  if (error.code !== 'insufficient_funds') return getErrorMessage(error);
  return `You can withdraw up to ${formatCents(error.details.availableCents)}.`;
}

export default function WithdrawForm({ wallet }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const accountsQuery = useBankAccounts();
  const { control, handleSubmit, setValue, setError } = useForm({ defaultValues: { amount: '' } });
  const [chosenAccountId, setChosenAccountId] = useState(null);
  const [order, setOrder] = useState(null);
  const verifiedAccounts = accountsQuery.data?.filter(({ status }) => status === 'verified') ?? [];
  const account = verifiedAccounts.find(({ id }) => id === chosenAccountId) ?? verifiedAccounts[0];

  const withdrawal = useWithdrawal({
    onPrompt: () => setOrder(null),
    onError(error) {
      setOrder(null);
      setError('amount', { message: describeRefusal(error) });
    },
    onSuccess(transaction) {
      setOrder(null);
      playHaptic('success');
      showToast('Withdrawal requested');
      navigation.replace('TransactionDetail', { transactionId: transaction.id });
    },
  });

  const reviewOrder = handleSubmit(({ amount }) => {
    Keyboard.dismiss();
    setOrder({ amountCents: parseCents(amount), account });
  });

  function fillAvailableAmount() {
    setValue('amount', formatAmountInput(wallet.availableCents), { shouldValidate: true });
  }

  return (
    <Screen
      title="Withdraw"
      footer={
        <Button label="Review withdrawal" disabled={!isOnline || !account} onPress={reviewOrder} />
      }
    >
      <OfflineNotice message="You can withdraw when you’re back online." />
      <BalanceCard label="Available to withdraw" wallet={wallet} />
      <RemainderNotice wallet={wallet} />
      <AmountField
        control={control}
        validate={(text) => validateWithdrawalAmount(text, wallet)}
        hint={`At least ${formatCentsCompact(wallet.minWithdrawalCents)}`}
        right={
          <Button
            variant="link"
            label={isLargeText ? 'All' : 'Withdraw all'}
            aria-label="Withdraw all"
            onPress={fillAvailableAmount}
          />
        }
      />
      {accountsQuery.data ? (
        <BankAccountPicker
          accounts={accountsQuery.data}
          selectedId={account?.id}
          onSelect={setChosenAccountId}
        />
      ) : (
        <QueryFallback
          query={accountsQuery}
          skeleton={<SkeletonRows count={1} />}
          errorTitle="We couldn’t load your bank accounts"
        />
      )}
      {order && (
        <ConfirmDialog
          visible
          icon="bank-transfer-out"
          title={`Withdraw ${formatCents(order.amountCents)}?`}
          message={`We’ll set it aside now and pay it to your ${order.account.bankName} account ending ${order.account.accountEnding}.`}
          confirmLabel="Withdraw"
          busy={withdrawal.isPending}
          onConfirm={() =>
            withdrawal.submit({ amountCents: order.amountCents, bankAccountId: order.account.id })
          }
          onCancel={() => setOrder(null)}
        />
      )}
    </Screen>
  );
}
