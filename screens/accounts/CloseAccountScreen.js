import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import ClosureChecklist from '../../components/accounts/ClosureChecklist';
import { CurrentPasswordField } from '../../components/accounts/fields';
import IconList from '../../components/accounts/IconList';
import SubmitButton from '../../components/accounts/SubmitButton';
import {
  Button,
  Card,
  QueryState,
  Screen,
  showToast,
  SignInRequired,
  SkeletonRows,
  Text,
} from '../../components/ui';
import RemainderNotice from '../../components/wallet/RemainderNotice';
import { useCloseAccount, useClosureBlockers } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useWallet } from '../../hooks/useWallet';
import { spacing } from '../../styles/theme';
import { navigateToTab } from '../../utils/navigation';

const CONSEQUENCES = [
  { icon: 'logout', text: 'You’re signed out on every device' },
  { icon: 'autorenew-off', text: 'Your subscriptions are cancelled' },
  { icon: 'heart-off-outline', text: 'You lose access to your favourites and history' },
];

export default function CloseAccountScreen({ navigation }) {
  const blockersQuery = useClosureBlockers();

  return (
    <Screen title="Close account" contentStyle={styles.content}>
      <SignInRequired
        icon="account-off-outline"
        title="Close your account"
        message="Sign in to the account that you want to close."
      >
        <QueryState
          query={blockersQuery}
          skeleton={<SkeletonRows count={4} />}
          errorTitle="We couldn’t check your account"
        >
          {(blockers) => (
            <>
              {blockers.canClose ? <ClosureForm /> : <ClosureBlockers blockers={blockers} />}
              <Button
                variant="link"
                label="Take a break instead"
                onPress={() => navigation.navigate('SaferPlay')}
              />
            </>
          )}
        </QueryState>
      </SignInRequired>
    </Screen>
  );
}

function ClosureBlockers({ blockers }) {
  const { data: wallet } = useWallet();

  return (
    <>
      <Text role="heading" variant="title">
        Before you go
      </Text>
      <Text color="muted">So that you lose nothing, these must be clear before you can close.</Text>
      {wallet && <RemainderNotice wallet={wallet} />}
      <ClosureChecklist blockers={blockers} wallet={wallet} />
    </>
  );
}

function ClosureForm() {
  const navigation = useNavigation();
  const form = useAccountForm({
    defaultValues: { password: '' },
    mutation: useCloseAccount(() => {
      navigateToTab(navigation, 'Home');
      showToast('Your account is closed');
    }),
    fieldsByCode: { wrong_password: 'password' },
  });

  return (
    <>
      <Text role="heading" variant="title">
        Closing can’t be undone
      </Text>
      <Card>
        <IconList items={CONSEQUENCES} color="error" />
      </Card>
      <CurrentPasswordField
        control={form.control}
        hint="To confirm it’s you"
        returnKeyType="done"
      />
      <SubmitButton form={form} variant="danger" label="Close my account for good" />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
