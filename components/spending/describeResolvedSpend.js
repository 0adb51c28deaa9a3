import { formatCents } from '../../utils/money';

const REQUEST_NAMES = {
  ticket: 'ticket purchase',
  instant: 'instant game',
  topup: 'top-up',
  withdrawal: 'withdrawal',
};

const SUCCESS = { icon: 'check-circle-outline', iconColor: 'money' };
const WALLET_LINK = { label: 'View wallet', route: 'Wallet' };

function describeFailure(kind) {
  return {
    icon: 'close-circle-outline',
    title: `Your ${REQUEST_NAMES[kind]} didn’t go through`,
    message: 'No money has moved, so it’s safe to try again.',
  };
}

function describeTopUp({ status, amountCents }) {
  if (status === 'pending') {
    return {
      icon: 'timer-sand',
      title: 'Your top-up is on its way',
      message: `Your bank is still confirming ${formatCents(amountCents)}. There’s no need to top up again.`,
      link: WALLET_LINK,
    };
  }
  return {
    ...SUCCESS,
    title: 'Your top-up went through',
    message: `${formatCents(amountCents)} was added to your wallet.`,
    link: WALLET_LINK,
  };
}

/**
 * Returns the dialog content for a spend whose outcome the player has not seen.
 *
 * @param {import('../../services/spending').ResolvedSpend} resolvedSpend
 */
export function describeResolvedSpend({ kind, outcome }) {
  if (outcome === null || outcome.status === 'failed') return describeFailure(kind);
  if (kind === 'topup') return describeTopUp(outcome);
  if (kind === 'ticket') {
    return {
      ...SUCCESS,
      title: 'Your ticket was bought',
      message: `Your purchase went through, and you were charged ${formatCents(outcome.costCents)} once. There’s no need to buy it again.`,
      link: { label: 'View ticket', route: 'TicketDetail', params: { ticketId: outcome.id } },
    };
  }
  if (kind === 'instant') {
    return {
      ...SUCCESS,
      title: 'Your instant game is ready',
      message: `You were charged ${formatCents(outcome.stakeCents)} once, and your game is waiting in My tickets.`,
      link: { label: 'Open game', route: 'InstantPlay', params: { playId: outcome.id } },
    };
  }
  return {
    ...SUCCESS,
    title: 'Your withdrawal was requested',
    message: `We received your request for ${formatCents(Math.abs(outcome.amountCents))}. There’s no need to send it again.`,
    link: WALLET_LINK,
  };
}
