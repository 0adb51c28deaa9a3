import { useNavigation } from '@react-navigation/native';

import { IDENTITY_STATUSES, REJECTION_MESSAGES } from '../../constants/identity';
import { useSubmitIdentityDocument } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIdentityPhoto } from '../../hooks/useIdentityPhoto';
import { getErrorMessage } from '../../services/api/errorMessages';
import { formatDate } from '../../utils/time';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  KeyValueRow,
  Notice,
  OfflineNotice,
  Screen,
  SectionHeading,
  Text,
} from '../ui';
import IconList from './IconList';
import IdentityFrame from './IdentityFrame';

const REQUIREMENTS = [
  {
    icon: 'card-account-details-outline',
    text: 'A current driver licence, passport or Kiwi Access Card',
  },
  { icon: 'crop-free', text: 'All four corners in view, with no glare' },
  { icon: 'shield-lock-outline', text: 'Kept private, and deleted after review' },
];

function PhotoFailureNotice({ failure, openSettings }) {
  if (failure === 'unreadable') {
    return <Notice tone="error" message="We couldn’t open that photo. Try another." />;
  }
  return (
    <Notice
      tone="warning"
      message="Camera access is off. Allow it in Settings, or choose a photo you already have."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
}

export default function IdentityUpload({ title, player, onSent }) {
  const navigation = useNavigation();
  const { photo, failure, takePhoto, choosePhoto, clearPhoto, openSettings } = useIdentityPhoto();
  const upload = useSubmitIdentityDocument();
  const { dialogProps } = useDiscardGuard(photo !== null);

  function discardPhoto() {
    upload.reset();
    clearPhoto();
  }

  const footer = (
    <>
      {failure && <PhotoFailureNotice failure={failure} openSettings={openSettings} />}
      {upload.isError && <Notice tone="error" message={getErrorMessage(upload.error)} />}
      {photo ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label="Retake"
            disabled={upload.isPending}
            onPress={discardPhoto}
          />
          <Button
            label="Send for review"
            busy={upload.isPending}
            onPress={() => upload.mutate(photo.file, { onSuccess: onSent })}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button variant="secondary" label="Choose photo" onPress={choosePhoto} />
          <Button label="Take photo" onPress={takePhoto} />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <OfflineNotice message="Connect to the internet to send your ID." />
      {player.identityRejectionReason && !photo ? (
        <Notice
          tone="error"
          title={IDENTITY_STATUSES.rejected.title}
          message={REJECTION_MESSAGES[player.identityRejectionReason]}
        />
      ) : (
        <Text color="muted">
          {photo
            ? 'Check that your name, date of birth and face are easy to see.'
            : 'Send a photo of your ID so we can confirm that you’re 18 or older.'}
        </Text>
      )}
      <IdentityFrame photo={photo} />
      <Card>
        <IconList items={REQUIREMENTS} />
      </Card>
      <Card>
        <SectionHeading
          title="It must match"
          action={
            player.identityStatus === 'inReview'
              ? undefined
              : { label: 'Edit', onPress: () => navigation.navigate('Profile') }
          }
        />
        <KeyValueRow label="Name" value={player.name} />
        <KeyValueRow label="Date of birth" value={formatDate(player.dob)} />
      </Card>
      <ConfirmDialog
        {...dialogProps}
        title="Leave without sending?"
        message="Your photo hasn’t been sent for review."
        confirmLabel="Leave"
        cancelLabel="Stay"
      />
    </Screen>
  );
}
