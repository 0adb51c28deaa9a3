import { useState } from 'react';

import { useSetWeeklyLimit } from '../../hooks/useAccount';
import { getErrorMessage } from '../../services/api/errorMessages';
import { formatCentsCompact, parseCents } from '../../utils/money';
import { formatAmountInput } from '../../utils/paymentRules';
import { BottomSheet, Button, ChipGroup, Notice, showToast, TextField } from '../ui';

const QUICK_AMOUNTS = [20_00, 50_00, 100_00, 150_00].map((value) => ({
  value,
  label: formatCentsCompact(value),
}));

function describeChange(amountCents, { weeklySpendLimit, pendingWeeklySpendLimit }) {
  if (amountCents > weeklySpendLimit) {
    return `A higher limit starts after 24 hours. Until then it stays at ${formatCentsCompact(weeklySpendLimit)}.`;
  }
  if (pendingWeeklySpendLimit) return 'This starts straight away and cancels your increase.';
  if (amountCents === 0) return 'A $0 limit stops all play straight away.';
  return 'A lower limit starts straight away. Raising it takes 24 hours.';
}

export default function WeeklyLimitSheet({ player, onClose }) {
  const [text, setText] = useState(formatAmountInput(player.weeklySpendLimit));
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { mutate, isPending, error } = useSetWeeklyLimit();
  const amountCents = parseCents(text);
  const isValid = amountCents !== null && amountCents <= player.maxWeeklySpendLimit;
  const range = `$0 to ${formatCentsCompact(player.maxWeeklySpendLimit)}`;

  function finishChange({ pendingWeeklySpendLimit }) {
    onClose();
    const timing = pendingWeeklySpendLimit ? 'will be' : 'is now';
    showToast(`Your weekly limit ${timing} ${formatCentsCompact(amountCents)}`);
  }

  function saveLimit() {
    setIsErrorShown(true);
    if (isValid && !isPending) mutate(amountCents, { onSuccess: finishChange });
  }

  return (
    <BottomSheet
      visible
      title="Change weekly limit"
      onClose={onClose}
      footer={<Button label="Save limit" busy={isPending} onPress={saveLimit} />}
    >
      <TextField
        label="Weekly limit"
        prefix="$"
        hint={`From ${range}`}
        error={isErrorShown && !isValid ? `Enter an amount from ${range}.` : undefined}
        value={text}
        onChangeText={setText}
        inputMode="decimal"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveLimit}
      />
      <ChipGroup
        label="Common limits"
        options={QUICK_AMOUNTS.filter(({ value }) => value <= player.maxWeeklySpendLimit)}
        value={amountCents}
        onChange={(cents) => setText(formatAmountInput(cents))}
      />
      {error ? (
        <Notice tone="error" message={getErrorMessage(error)} />
      ) : (
        isValid && <Notice icon="clock-outline" message={describeChange(amountCents, player)} />
      )}
    </BottomSheet>
  );
}
