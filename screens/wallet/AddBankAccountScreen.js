import { useNavigation } from '@react-navigation/native';

import {
  buildNextKeyProps,
  buildSubmitKeyProps,
  CurrentPasswordField,
  NameField,
} from '../../components/accounts/fields';
import SubmitButton from '../../components/accounts/SubmitButton';
import {
  ConfirmDialog,
  FormField,
  Notice,
  OfflineNotice,
  Screen,
  showToast,
} from '../../components/ui';
import WalletGate from '../../components/wallet/WalletGate';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useAddBankAccount } from '../../hooks/useBankAccounts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlayer } from '../../hooks/usePlayer';
import { FIELD_RULES } from '../../utils/accountFields';
import { formatBankAccountNumber, MAX_HOLDER_NAME_LENGTH } from '../../utils/paymentRules';

const TITLE = 'Add bank account';

export default function AddBankAccountScreen() {
  return <WalletGate title={TITLE}>{() => <BankAccountForm />}</WalletGate>;
}

function BankAccountForm() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: player } = usePlayer();
  const form = useAccountForm({
    defaultValues: { accountName: player?.name ?? '', accountNumber: '', password: '' },
    mutation: useAddBankAccount(),
    fieldsByCode: { wrong_password: 'password', bank_account_exists: 'accountNumber' },
    onSuccess: finishAdding,
  });
  const { dialogProps, allowExit } = useDiscardGuard(form.isDirty);

  function finishAdding() {
    allowExit();
    navigation.goBack();
    showToast('Account added. We’ll tell you when it’s verified.');
  }

  return (
    <Screen
      title={TITLE}
      footer={<SubmitButton form={form} label="Add account" disabled={!isOnline} />}
    >
      <OfflineNotice message="You can add an account when you’re back online." />
      <Notice
        tone="accent"
        icon="shield-check-outline"
        message="Use a New Zealand account in your name. We verify it before your first withdrawal."
      />
      <NameField
        name="accountName"
        label="Name on the account"
        hint={undefined}
        rules={FIELD_RULES.accountName}
        maxLength={MAX_HOLDER_NAME_LENGTH}
        {...buildNextKeyProps(form, 'accountNumber')}
      />
      <FormField
        name="accountNumber"
        label="Account number"
        icon="bank-outline"
        placeholder="00-0000-0000000-00"
        rules={FIELD_RULES.accountNumber}
        format={formatBankAccountNumber}
        inputMode="numeric"
        autoComplete="off"
        {...buildNextKeyProps(form, 'password')}
      />
      <CurrentPasswordField
        label="Fantail password"
        hint="So we know it’s you. Never enter your banking password."
        {...buildSubmitKeyProps(form)}
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
