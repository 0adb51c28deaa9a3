import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  useCancelSubscription,
  usePauseSubscription,
  useResumeSubscription,
} from '../../hooks/useSubscriptions';
import { getErrorMessage } from '../../services/api/errorMessages';
import { formatDrawDay } from '../../utils/subscriptions';
import { Button, ButtonRow, ConfirmDialog, showToast } from '../ui';

const showError = (error) => showToast(getErrorMessage(error), { tone: 'error' });

/** The footer of a subscription: pause or resume, and cancel. */
export default function SubscriptionActions({ subscription }) {
  const navigation = useNavigation();
  const { id, status, game, lines, withBonus } = subscription;
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const pausing = usePauseSubscription(id);
  const cancelling = useCancelSubscription(id);
  const resuming = useResumeSubscription(id, {
    onSuccess: ({ nextDraw }) => showToast(`Resumed from ${formatDrawDay(game, nextDraw)}`),
    onError: showError,
  });

  function pauseSubscription() {
    pausing.mutate(undefined, {
      onSuccess: () => showToast('Paused. Tickets you already have stay in their draws.'),
      onError: showError,
    });
  }

  function cancelSubscription() {
    cancelling.mutate(undefined, {
      onSuccess: () => showToast('Subscription cancelled'),
      onError: showError,
      onSettled: () => setIsConfirmingCancel(false),
    });
  }

  if (status === 'cancelled') {
    return (
      <Button
        label="Subscribe again"
        icon="autorenew"
        onPress={() => navigation.navigate('NewSubscription', { game, lines, withBonus })}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        {status === 'paused' ? (
          <Button
            icon="play"
            label="Resume"
            busy={resuming.isPending}
            onPress={() => resuming.submit()}
          />
        ) : (
          <Button
            variant="secondary"
            icon="pause"
            label="Pause"
            busy={pausing.isPending}
            onPress={pauseSubscription}
          />
        )}
        <Button
          variant="secondary"
          icon="close"
          label="Cancel"
          aria-label="Cancel subscription"
          onPress={() => setIsConfirmingCancel(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        destructive
        visible={isConfirmingCancel}
        icon="autorenew-off"
        title="Cancel this subscription?"
        message="We won’t buy any more tickets with it. Tickets you already have stay in their draws."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it"
        busy={cancelling.isPending}
        onConfirm={cancelSubscription}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
