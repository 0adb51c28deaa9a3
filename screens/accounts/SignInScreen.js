import { StyleSheet } from 'react-native';

import AuthLayout from '../../components/accounts/AuthLayout';
import {
  buildNextKeyProps,
  buildSubmitKeyProps,
  CurrentPasswordField,
  EmailField,
} from '../../components/accounts/fields';
import SubmitButton from '../../components/accounts/SubmitButton';
import { Button, Notice } from '../../components/ui';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useCloseAuthentication, useSignIn } from '../../hooks/useAuthentication';
import { useSession } from '../../state/session';
import { spacing } from '../../styles/theme';

export default function SignInScreen({ navigation, route }) {
  const isExpired = useSession((session) => session.isExpired);
  const form = useAccountForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
    mutation: useSignIn(),
    onSuccess: useCloseAuthentication(),
  });

  return (
    <AuthLayout
      modal
      title="Welcome back"
      message="Sign in to play and see your tickets."
      alternative={{
        prompt: 'New to Fantail?',
        label: 'Create an account',
        onPress: () => navigation.replace('CreateAccount', { email: form.getValues('email') }),
      }}
    >
      {isExpired && (
        <Notice icon="lock-clock" message="Your session has ended. Sign in again to carry on." />
      )}
      <EmailField {...buildNextKeyProps(form, 'password')} />
      <CurrentPasswordField {...buildSubmitKeyProps(form)} />
      <Button
        variant="link"
        label="Forgot your password?"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        style={styles.resetLink}
      />
      <SubmitButton form={form} label="Sign in" />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
