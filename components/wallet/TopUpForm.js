import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTopUpFlow } from '../../hooks/useTopUpFlow';
import { getErrorMessage } from '../../services/api/errorMessages';
import { playHaptic } from '../../utils/haptics';
import { formatCents, formatCentsCompact, parseCents } from '../../utils/money';
import { buildCard, formatAmountInput, validateTopUpAmount } from '../../utils/paymentRules';
import {
  Button,
  Card,
  ChipGroup,
  ConfirmDialog,
  Dialog,
  Divider,
  KeyValueRow,
  Notice,
  OfflineNotice,
  Screen,
  showToast,
} from '../ui';
import AmountField from './AmountField';
import PaymentSheet, { EMPTY_CARD } from './PaymentSheet';
import PendingTopUpNotice from './PendingTopUpNotice';
import WeeklySpendCard from './WeeklySpendCard';

const QUICK_AMOUNTS_CENTS = [1000, 2000, 5000, 10000];

function getInitialAmount(suggestedCents, { minTopUpCents, maxTopUpCents }) {
  if (!suggestedCents) return '';
  return formatAmountInput(Math.min(Math.max(suggestedCents, minTopUpCents), maxTopUpCents));
}

function listQuickAmounts({ minTopUpCents, maxTopUpCents }) {
  return QUICK_AMOUNTS_CENTS.filter(
    (cents) => cents >= minTopUpCents && cents <= maxTopUpCents,
  ).map((cents) => ({ value: cents, label: formatCentsCompact(cents) }));
}

export default function TopUpForm({ wallet, suggestedCents }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { amount: getInitialAmount(suggestedCents, wallet) },
  });
  const cardForm = useForm({ defaultValues: EMPTY_CARD });
  const { dialogProps, allowExit } = useDiscardGuard(cardForm.formState.isDirty);
  const flow = useTopUpFlow({ hasPendingTopUp: wallet.pendingTopUpCents > 0, onAccepted: finish });
  const amountText = useWatch({ control, name: 'amount' });
  const validateAmount = (text) => validateTopUpAmount(text, wallet);
  const amountCents = validateAmount(amountText) === true ? parseCents(amountText) : 0;
  const submitAmount = handleSubmit(flow.startPayment);

  function finish(transaction) {
    allowExit();
    if (transaction.status === 'pending') {
      navigation.replace('TransactionDetail', { transactionId: transaction.id });
      return;
    }
    playHaptic('success');
    showToast(`${formatCents(transaction.amountCents)} added to your wallet`);
    navigation.goBack();
  }

  return (
    <Screen
      title="Top up"
      footer={
        <>
          {flow.startError && <Notice tone="error" message={getErrorMessage(flow.startError)} />}
          <Button
            variant="money"
            label="Continue to payment"
            busy={flow.isStarting}
            disabled={!isOnline}
            onPress={submitAmount}
          />
        </>
      }
    >
      <OfflineNotice message="You can top up when you’re back online." />
      <PendingTopUpNotice wallet={wallet} />
      <AmountField
        control={control}
        validate={validateAmount}
        editable={!flow.isStarting}
        hint={`From ${formatCentsCompact(wallet.minTopUpCents)} to ${formatCentsCompact(wallet.maxTopUpCents)}`}
      />
      <ChipGroup
        label="Quick amounts"
        options={listQuickAmounts(wallet)}
        value={amountCents}
        onChange={(cents) => setValue('amount', formatAmountInput(cents), { shouldValidate: true })}
      />
      <Card>
        <KeyValueRow label="Available now" value={formatCents(wallet.availableCents)} />
        <KeyValueRow label="This top-up" value={formatCents(amountCents)} />
        <Divider />
        <KeyValueRow
          emphasis
          label="Available after"
          value={formatCents(wallet.availableCents + amountCents)}
          valueColor="money"
        />
      </Card>
      <WeeklySpendCard wallet={wallet} />

      <Dialog
        visible={flow.step === 'confirmRepeat'}
        icon="clock-alert-outline"
        iconColor="warning"
        title="You already have a top-up pending"
        message={`We’re still waiting on ${formatCents(wallet.pendingTopUpCents)}. If you top up again, you could be charged for both.`}
        actions={[
          { label: 'Wait for it', onPress: flow.cancelPayment },
          { label: 'Top up again anyway', onPress: flow.confirmRepeat },
        ]}
        onClose={flow.cancelPayment}
      />
      <PaymentSheet
        visible={flow.step === 'card'}
        form={cardForm}
        amountCents={amountCents}
        problem={flow.cardProblem}
        onEdit={flow.clearCardProblem}
        busy={flow.isPaying}
        onPay={(fields) => flow.submitPayment({ amountCents, card: buildCard(fields) })}
        onClose={flow.cancelPayment}
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
