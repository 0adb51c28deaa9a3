import { useState } from 'react';

import AuthLayout from '../../components/accounts/AuthLayout';
import {
  buildNextKeyProps,
  buildSubmitKeyProps,
  EmailField,
  NewPasswordField,
} from '../../components/accounts/fields';
import SubmitButton from '../../components/accounts/SubmitButton';
import { Button, FormField, showToast } from '../../components/ui';
import { useAccountForm } from '../../hooks/useAccountForm';
import {
  useCloseAuthentication,
  useRequestResetCode,
  useResetPassword,
} from '../../hooks/useAuthentication';
import { getErrorMessage } from '../../services/api/errorMessages';
import { FIELD_RULES, RESET_CODE_LENGTH } from '../../utils/accountFields';
import { removeNonDigits } from '../../utils/text';

const formatCode = (text) => removeNonDigits(text).slice(0, RESET_CODE_LENGTH);

export default function ResetPasswordScreen({ route }) {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(sentEmail) {
    setEmail(sentEmail.trim());
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return <EmailStep email={email} onSent={showCodeStep} />;
}

function EmailStep({ email, onSent }) {
  const form = useAccountForm({
    defaultValues: { email },
    mutation: useRequestResetCode(),
    onSuccess: (_response, values) => onSent(values.email),
  });

  return (
    <AuthLayout
      title="Reset your password"
      message="Enter your account’s email address and we’ll send you a code."
    >
      <EmailField {...buildSubmitKeyProps(form)} />
      <SubmitButton form={form} label="Send code" />
    </AuthLayout>
  );
}

function CodeStep({ email, onBack }) {
  const closeAuthentication = useCloseAuthentication();
  const codeRequest = useRequestResetCode();
  const form = useAccountForm({
    defaultValues: { email, code: '', newPassword: '' },
    mutation: useResetPassword(),
    fieldsByCode: { invalid_reset_code: 'code' },
    onSuccess() {
      closeAuthentication();
      showToast('Password changed. You’re signed in.');
    },
  });

  function resendCode() {
    codeRequest.mutate(
      { email },
      {
        onSuccess: () => showToast('New code requested. Use the latest email.'),
        onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
      },
    );
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`If ${email} has a Fantail account, a ${RESET_CODE_LENGTH}-digit code is on its way.`}
      onBack={onBack}
    >
      <FormField
        name="code"
        label="Code"
        icon="shield-key-outline"
        hint="Not there? Look in your junk folder."
        rules={FIELD_RULES.code}
        format={formatCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...buildNextKeyProps(form, 'newPassword')}
      />
      <NewPasswordField name="newPassword" label="New password" {...buildSubmitKeyProps(form)} />
      <SubmitButton form={form} label="Save and sign in" />
      <Button
        variant="link"
        label="Send a new code"
        busy={codeRequest.isPending}
        onPress={resendCode}
      />
    </AuthLayout>
  );
}
