import { useState } from 'react';

import CostCard from '../../components/play/CostCard';
import OrderCard from '../../components/play/OrderCard';
import SalesClosedDialog from '../../components/play/SalesClosedDialog';
import {
  Button,
  Notice,
  OfflineNotice,
  QueryFallback,
  Screen,
  showToast,
  SkeletonTickets,
  Text,
} from '../../components/ui';
import { useGame } from '../../hooks/useGames';
import { useTicketPurchase } from '../../hooks/useTicketPurchase';
import { useWallet } from '../../hooks/useWallet';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useIsSignedIn } from '../../state/session';
import { playHaptic } from '../../utils/haptics';
import { formatCents } from '../../utils/money';
import { calculateTicketCost } from '../../utils/ticketCost';

const TITLE = 'Confirm ticket';

/** `drawId` is the draw that the player chose. Only their confirmation moves it to a later one. */
export default function ConfirmScreen({ navigation, route }) {
  const { game, lines, withBonus, drawCount, drawId } = route.params;
  const rulesQuery = useGame(game);
  const { data: bonusRules } = useGame('bonus');
  const { data: wallet } = useWallet();
  const isSignedIn = useIsSignedIn();
  const [offeredDraw, setOfferedDraw] = useState(null);
  const purchase = useTicketPurchase(
    { game, lines, withBonus, drawCount },
    { onSuccess: handlePurchase, onRecovered: showTicket, onDrawClosed: setOfferedDraw },
  );
  const rules = rulesQuery.data;

  function handlePurchase(ticket) {
    playHaptic('success');
    showToast('Ticket bought. Good luck!');
    showTicket(ticket);
  }

  function showTicket(ticket) {
    // Buy and Confirm leave the stack, so that Back cannot lead to a second purchase.
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: 'TicketDetail', params: { ticketId: ticket.id } }],
    });
  }

  function buyOfferedDraw() {
    setOfferedDraw(null);
    navigation.setParams({ drawId: offeredDraw.id });
    purchase.buyForDraw(offeredDraw.id);
  }

  if (!rules) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={rulesQuery} skeleton={<SkeletonTickets count={1} />} />
      </Screen>
    );
  }

  const pricing = { rules, bonusRules, withBonus, lineCount: lines.length, drawCount };
  const costCents = calculateTicketCost(pricing);
  const drawIndex = rules.upcomingDraws.findIndex((draw) => draw.id === drawId);
  const hasDrawClosed = drawIndex === -1;
  const draws = rules.upcomingDraws.slice(Math.max(drawIndex, 0)).slice(0, drawCount);
  const buyTicket = () => (hasDrawClosed ? setOfferedDraw(draws[0]) : purchase.buyForDraw(drawId));

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {purchase.error && !offeredDraw && !hasDrawClosed && (
            <Notice tone="error" message={getErrorMessage(purchase.error)} />
          )}
          {isSignedIn ? (
            <Button
              variant="money"
              label={`Buy for ${formatCents(costCents)}`}
              busy={purchase.isPending}
              disabled={draws.length === 0}
              onPress={buyTicket}
            />
          ) : (
            <Button label="Sign in to buy" onPress={() => navigation.navigate('SignIn')} />
          )}
        </>
      }
    >
      <OfflineNotice message="Your numbers are kept here until you’re back online." />
      {hasDrawClosed && draws.length > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="Your draw has closed"
          message="This ticket now starts with the next draw. Check the date before you buy."
        />
      )}
      <OrderCard game={game} lines={lines} withBonus={withBonus} draws={draws} />
      <CostCard {...pricing} costCents={costCents} wallet={wallet} />
      <Text variant="caption" color="dim" align="center">
        A ticket can’t be changed or cancelled once it’s bought. You must be 18 or over and in New
        Zealand.
      </Text>
      <SalesClosedDialog
        nextDraw={offeredDraw}
        costCents={costCents}
        onConfirm={buyOfferedDraw}
        onCancel={() => setOfferedDraw(null)}
      />
    </Screen>
  );
}
