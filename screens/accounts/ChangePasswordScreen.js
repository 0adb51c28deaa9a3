import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  buildNextKeyProps,
  buildSubmitKeyProps,
  CurrentPasswordField,
  NewPasswordField,
} from '../../components/accounts/fields';
import PlayerContent from '../../components/accounts/PlayerContent';
import SubmitButton from '../../components/accounts/SubmitButton';
import { ConfirmDialog, Screen, showToast, Text } from '../../components/ui';
import { useChangePassword } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../styles/theme';

export default function ChangePasswordScreen() {
  return (
    <Screen title="Change password" contentStyle={styles.content}>
      <PlayerContent
        icon="lock-outline"
        title="Change your password"
        message="Sign in to change it, or to reset one that you’ve forgotten."
      >
        {() => <PasswordForm />}
      </PlayerContent>
    </Screen>
  );
}

function PasswordForm() {
  const navigation = useNavigation();
  const form = useAccountForm({
    defaultValues: { password: '', newPassword: '' },
    mutation: useChangePassword(),
    fieldsByCode: { wrong_password: 'password' },
    onSuccess: finishChange,
  });
  const { dialogProps, allowExit } = useDiscardGuard(form.isDirty);

  function finishChange() {
    allowExit();
    navigation.goBack();
    showToast('Password changed. Other devices are signed out.');
  }

  return (
    <>
      <Text color="muted">You’ll stay signed in here, and every other device is signed out.</Text>
      <CurrentPasswordField label="Current password" {...buildNextKeyProps(form, 'newPassword')} />
      <NewPasswordField name="newPassword" label="New password" {...buildSubmitKeyProps(form)} />
      <SubmitButton form={form} label="Save password" />
      <Text variant="small" color="dim" align="center">
        Forgotten your current password? Sign out, then reset it from the sign-in screen.
      </Text>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
