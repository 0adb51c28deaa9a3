import { useState } from 'react';

import IdentityUpload from '../../components/accounts/IdentityUpload';
import PlayerContent from '../../components/accounts/PlayerContent';
import { Screen, StateView } from '../../components/ui';
import { IDENTITY_STATUSES } from '../../constants/identity';
import { usePlayer } from '../../hooks/usePlayer';
import { useIsSignedIn } from '../../state/session';

const TITLE = 'Identity check';

export default function VerifyIdentityScreen({ navigation }) {
  const isSignedIn = useIsSignedIn();
  const { data: player } = usePlayer();
  const [isReplacing, setIsReplacing] = useState(false);
  const doneAction = { label: 'Done', onPress: () => navigation.goBack() };

  const isUploadShown =
    isSignedIn &&
    player?.verified === false &&
    (player.identityStatus !== 'inReview' || isReplacing);
  if (isUploadShown) {
    return <IdentityUpload title={TITLE} player={player} onSent={() => setIsReplacing(false)} />;
  }

  return (
    <Screen title={TITLE}>
      <PlayerContent
        icon="card-account-details-outline"
        title="Verify your identity"
        message="Sign in to send your ID, so that you can top up and play."
      >
        {({ verified }) =>
          verified ? (
            <StateView
              icon="shield-account"
              color="money"
              badgeIcon="check-bold"
              title="You’re verified"
              message="We’ve confirmed who you are, and we don’t keep a photo of your ID."
              action={doneAction}
            />
          ) : (
            <StateView
              icon="card-account-details-outline"
              color="info"
              badgeIcon="clock-outline"
              title={IDENTITY_STATUSES.inReview.title}
              message="We’ll let you know as soon as it’s done. Until then you can check results, scan tickets and save favourites."
              action={doneAction}
              secondaryAction={{
                label: 'Send a different photo',
                onPress: () => setIsReplacing(true),
              }}
            />
          )
        }
      </PlayerContent>
    </Screen>
  );
}
