import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import BirthDateField from '../../components/accounts/BirthDateField';
import {
  buildNextKeyProps,
  buildSubmitKeyProps,
  MobileField,
  NameField,
} from '../../components/accounts/fields';
import PlayerContent from '../../components/accounts/PlayerContent';
import ProfileCard from '../../components/accounts/ProfileCard';
import SubmitButton from '../../components/accounts/SubmitButton';
import {
  Card,
  ConfirmDialog,
  KeyValueRow,
  ListCard,
  ListRow,
  Screen,
  showToast,
  Text,
} from '../../components/ui';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../styles/theme';
import { formatMobile } from '../../utils/accountFields';
import { formatDate } from '../../utils/time';

const LOCKED_IDENTITY_STATUSES = ['inReview', 'verified'];

export default function ProfileScreen() {
  return (
    <Screen title="Your profile" contentStyle={styles.content}>
      <PlayerContent
        icon="account-outline"
        title="Your profile"
        message="Sign in to see and change your details."
      >
        {(player) => <ProfileForm player={player} />}
      </PlayerContent>
    </Screen>
  );
}

function ProfileForm({ player }) {
  const navigation = useNavigation();
  const form = useAccountForm({
    values: { name: player.name, dob: player.dob, mobile: formatMobile(player.mobile) },
    resetOptions: { keepDirtyValues: true },
    mutation: useUpdateProfile(),
    fieldsByCode: { under_age: 'dob' },
    onSuccess: finishEditing,
  });
  const { dialogProps, allowExit } = useDiscardGuard(form.isDirty);

  function finishEditing() {
    allowExit();
    navigation.goBack();
    showToast('Profile saved');
  }

  return (
    <>
      <ProfileCard player={player} />
      {LOCKED_IDENTITY_STATUSES.includes(player.identityStatus) ? (
        <Card>
          <KeyValueRow label="Date of birth" value={formatDate(player.dob)} />
          <KeyValueRow label="Joined" value={formatDate(player.createdAt)} />
          <Text variant="caption" color="dim">
            Your name and date of birth are tied to your ID, so they can’t be changed here.
          </Text>
        </Card>
      ) : (
        <>
          <NameField {...buildNextKeyProps(form, 'mobile')} />
          <BirthDateField control={form.control} />
        </>
      )}
      <MobileField {...buildSubmitKeyProps(form)} />
      <SubmitButton form={form} label="Save changes" disabled={!form.isDirty} />
      <ListCard>
        <ListRow
          icon="email-outline"
          title="Change email"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
