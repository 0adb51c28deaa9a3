import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { GAMES } from '../../constants/games';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLineEditor } from '../../hooks/useLineEditor';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useCreateSubscription, useStartingDraws } from '../../hooks/useSubscriptions';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useIsSignedIn } from '../../state/session';
import { playHaptic } from '../../utils/haptics';
import { formatCents } from '../../utils/money';
import { findFirstDraw } from '../../utils/subscriptions';
import { calculateTicketCost } from '../../utils/ticketCost';
import { BonusSwitchRow, LineListEditor } from '../lines';
import {
  Button,
  ConfirmDialog,
  ListCard,
  Notice,
  OfflineNotice,
  QueryFallback,
  Screen,
  showToast,
  SkeletonTickets,
} from '../ui';
import FrequencyPicker from './FrequencyPicker';
import PlanSummary from './PlanSummary';

/** `selection` is the initial `{ game, lines?, withBonus? }`. */
export default function SubscriptionForm({ selection }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const editor = useLineEditor(selection);
  const { game, lines, withBonus, rules } = editor;
  const drawsQuery = useStartingDraws(game);
  const { permission, requestPermission } = usePushPermission();
  const [choices, setChoices] = useState({ frequency: 'everyDraw' });
  const [submittedPlanText, setSubmittedPlanText] = useState(null);
  const { dialogProps, allowExit } = useDiscardGuard(editor.isDirty);
  const creation = useCreateSubscription({ onSuccess: handleCreated });
  const title = `${GAMES[game].name} subscription`;

  function openSubscription(subscriptionId) {
    allowExit();
    // The chooser leaves the stack with the form, so that Back returns to where the player began.
    const routes = navigation.getState().routes.filter(({ name }) => name !== 'NewSubscription');
    navigation.reset({
      index: routes.length,
      routes: [...routes, { name: 'SubscriptionDetail', params: { subscriptionId } }],
    });
  }

  function handleCreated({ id }) {
    playHaptic('success');
    showToast('Subscription started');
    openSubscription(id);
    // A player learns of short funds by push, so this is the moment to ask.
    if (permission === 'undetermined') requestPermission();
  }

  if (!rules || !drawsQuery.data) {
    return (
      <Screen title={title}>
        <QueryFallback
          query={rules ? drawsQuery : editor.rulesQuery}
          skeleton={<SkeletonTickets count={2} />}
          errorTitle="We couldn’t load this game"
        />
      </Screen>
    );
  }

  const isWeekly = choices.frequency === 'weekly';
  const firstDraw = findFirstDraw(drawsQuery.data, choices);
  const schedule = isWeekly
    ? { frequency: 'weekly', weekday: firstDraw.weekday, closeTime: firstDraw.closeTime }
    : { frequency: 'everyDraw' };
  const costCents = calculateTicketCost({ ...editor, lineCount: lines.length });
  const price = lines.length > 0 ? ` for ${formatCents(costCents)} a draw` : '';
  const plan = { game, lines, withBonus, ...schedule };
  // A refusal is about the plan that was sent, so an edit clears it.
  const error = JSON.stringify(plan) === submittedPlanText ? creation.error : null;
  const existingId = error?.details?.subscriptionId;

  function submitPlan() {
    setSubmittedPlanText(JSON.stringify(plan));
    if (editor.isValid) creation.submit(plan);
  }

  const footer = (
    <>
      {submittedPlanText !== null && !editor.isValid && (
        <Notice tone="error" message={editor.validationMessage} />
      )}
      {error && editor.isValid && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={existingId && { label: 'See it', onPress: () => openSubscription(existingId) }}
        />
      )}
      <Button
        variant={isSignedIn ? 'money' : 'primary'}
        label={isSignedIn ? `Subscribe${price}` : 'Sign in to subscribe'}
        busy={creation.isPending}
        onPress={isSignedIn ? submitPlan : () => navigation.navigate('SignIn')}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <OfflineNotice message="Your numbers are kept here until you’re back online." />
      <LineListEditor editor={editor} />
      {game === 'main' && (
        <ListCard>
          <BonusSwitchRow editor={editor} />
        </ListCard>
      )}
      <FrequencyPicker
        rules={rules}
        schedule={schedule}
        onChange={(fields) => setChoices({ ...choices, ...schedule, ...fields })}
      />
      <PlanSummary
        game={game}
        firstDraw={firstDraw}
        costCents={costCents}
        weeklyCostCents={isWeekly ? costCents : costCents * drawsQuery.data.length}
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
