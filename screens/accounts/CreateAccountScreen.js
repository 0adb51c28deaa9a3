import AuthLayout from '../../components/accounts/AuthLayout';
import BirthDateField from '../../components/accounts/BirthDateField';
import {
  buildNextKeyProps,
  EmailField,
  MobileField,
  NameField,
  NewPasswordField,
} from '../../components/accounts/fields';
import SubmitButton from '../../components/accounts/SubmitButton';
import TermsField from '../../components/accounts/TermsField';
import { ConfirmDialog, showToast } from '../../components/ui';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useCloseAuthentication, useRegister } from '../../hooks/useAuthentication';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

const EMPTY_VALUES = {
  name: '',
  mobile: '',
  password: '',
  dob: '',
  acceptedTerms: false,
};

export default function CreateAccountScreen({ navigation, route }) {
  const closeAuthentication = useCloseAuthentication();
  const form = useAccountForm({
    defaultValues: { ...EMPTY_VALUES, email: route.params?.email ?? '' },
    mode: 'onTouched',
    mutation: useRegister(),
    fieldsByCode: { under_age: 'dob', email_taken: 'email' },
    onSuccess: finishRegistration,
  });
  const { dialogProps, allowExit } = useDiscardGuard(form.isDirty);

  function finishRegistration() {
    allowExit();
    closeAuthentication();
    showToast('Welcome to Fantail');
  }

  // The date of birth is next to the button because its refusal cannot scroll by taking focus.
  return (
    <AuthLayout
      modal
      compact
      title="Create your account"
      message="For players aged 18 and over in New Zealand."
      alternative={{
        prompt: 'Already have an account?',
        label: 'Sign in',
        onPress: () => navigation.replace('SignIn', { email: form.getValues('email') }),
      }}
    >
      <NameField {...buildNextKeyProps(form, 'mobile')} />
      <MobileField {...buildNextKeyProps(form, 'email')} />
      <EmailField {...buildNextKeyProps(form, 'password')} />
      <NewPasswordField control={form.control} returnKeyType="done" />
      <BirthDateField control={form.control} />
      <TermsField control={form.control} />
      <SubmitButton form={form} label="Create account" />
      <ConfirmDialog {...dialogProps} />
    </AuthLayout>
  );
}
