import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import {
  Button,
  ConfirmDialog,
  FormField,
  Notice,
  OfflineNotice,
  Screen,
  showToast,
} from '../../components/ui';
import WalletGate from '../../components/wallet/WalletGate';
import { useAddBankAccount } from '../../hooks/useBankAccounts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlayer } from '../../hooks/usePlayer';
import { getErrorMessage } from '../../services/api/errorMessages';
import {
  formatBankAccountNumber,
  MAX_HOLDER_NAME_LENGTH,
  validateBankAccountNumber,
} from '../../utils/paymentRules';

const TITLE = 'Add bank account';

/** Returns the form field that `error` belongs to (`root` for none) and its message. */
function mapRefusal(error) {
  if (error.details?.fields?.accountNumber) {
    return ['accountNumber', 'That isn’t a valid account number. Check each digit.'];
  }
  const fieldsByCode = { wrong_password: 'password', bank_account_exists: 'accountNumber' };
  return [fieldsByCode[error.code] ?? 'root', getErrorMessage(error)];
}

export default function AddBankAccountScreen() {
  return <WalletGate title={TITLE}>{() => <BankAccountForm />}</WalletGate>;
}

function BankAccountForm() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: player } = usePlayer();
  const addition = useAddBankAccount();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { accountName: player?.name ?? '', accountNumber: '', password: '' },
  });
  const { dialogProps, allowExit } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((fields) =>
    addition.mutate(fields, {
      onSuccess() {
        allowExit();
        showToast('Account added. We’ll tell you when it’s verified.');
        navigation.goBack();
      },
      onError(error) {
        const [fieldName, message] = mapRefusal(error);
        setError(fieldName, { message }, { shouldFocus: true });
      },
    }),
  );

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {formState.errors.root && <Notice tone="error" message={formState.errors.root.message} />}
          <Button
            label="Add account"
            busy={addition.isPending}
            disabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <OfflineNotice message="You can add an account when you’re back online." />
      <Notice
        tone="accent"
        icon="shield-check-outline"
        message="Use a New Zealand account in your name. We verify it before your first withdrawal."
      />
      <FormField
        control={control}
        name="accountName"
        rules={{ validate: (text) => text.trim() !== '' || 'Enter the name on the account.' }}
        label="Name on the account"
        icon="account-outline"
        maxLength={MAX_HOLDER_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('accountNumber')}
      />
      <FormField
        control={control}
        name="accountNumber"
        rules={{ validate: validateBankAccountNumber }}
        format={formatBankAccountNumber}
        label="Account number"
        icon="bank-outline"
        placeholder="00-0000-0000000-00"
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        rules={{ required: 'Enter your Fantail password.' }}
        label="Fantail password"
        icon="lock-outline"
        hint="So we know it’s you. Never enter your banking password."
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
