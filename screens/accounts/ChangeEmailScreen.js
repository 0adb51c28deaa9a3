import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  buildNextKeyProps,
  buildSubmitKeyProps,
  CurrentPasswordField,
  EmailField,
} from '../../components/accounts/fields';
import PlayerContent from '../../components/accounts/PlayerContent';
import SubmitButton from '../../components/accounts/SubmitButton';
import { ConfirmDialog, Screen, showToast, Text } from '../../components/ui';
import { useChangeEmail } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../styles/theme';

export default function ChangeEmailScreen() {
  return (
    <Screen title="Change email" contentStyle={styles.content}>
      <PlayerContent
        icon="email-outline"
        title="Change your email"
        message="Sign in to change the address on your account."
      >
        {(player) => <EmailForm currentEmail={player.email} />}
      </PlayerContent>
    </Screen>
  );
}

function EmailForm({ currentEmail }) {
  const navigation = useNavigation();
  const form = useAccountForm({
    defaultValues: { email: '', password: '' },
    mutation: useChangeEmail(),
    fieldsByCode: { email_taken: 'email', wrong_password: 'password' },
    onSuccess: finishChange,
  });
  const { dialogProps, allowExit } = useDiscardGuard(form.isDirty);

  function finishChange({ email }) {
    allowExit();
    navigation.goBack();
    showToast(`You now sign in as ${email}`);
  }

  return (
    <>
      <Text color="muted">
        You sign in as <Text weight="semibold">{currentEmail}</Text>. Password reset codes go there
        too, so check the new address carefully.
      </Text>
      <EmailField label="New email" {...buildNextKeyProps(form, 'password')} />
      <CurrentPasswordField {...buildSubmitKeyProps(form)} />
      <SubmitButton form={form} label="Save email" />
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
