import { formatCents } from '../utils/money';
import { formatDate } from '../utils/time';
import { GAMES } from './games';

/**
 * @typedef {object} RefusalContent
 * @property {string} icon
 * @property {string} title
 * @property {string} message
 * @property {{ label: string, value: string }[]} [rows] The last row is emphasised.
 * @property {{ label: string, route: string, params?: object, variant?: string }} [link]
 */

/** @type {Record<string, (details: Record<string, any>) => RefusalContent>} */
export const SPEND_REFUSALS = {
  insufficient_funds: ({ costCents, availableCents, shortfallCents }) => ({
    icon: 'wallet-outline',
    title: 'Not enough funds',
    message: 'Top up and you’ll come straight back here. Nothing is bought until you confirm.',
    rows: [
      { label: 'Cost', value: formatCents(costCents) },
      { label: 'Available to play', value: formatCents(availableCents) },
      { label: 'Short by', value: formatCents(shortfallCents) },
    ],
    link: {
      label: 'Top up',
      route: 'TopUp',
      params: { amountCents: shortfallCents },
      variant: 'money',
    },
  }),

  weekly_limit_exceeded: ({ limitCents, spentCents, costCents }) => ({
    icon: 'speedometer',
    title: 'That’s over your weekly limit',
    message: `This costs ${formatCents(costCents)}. Your limit counts what you’ve spent in the last 7 days.`,
    rows: [
      { label: 'Weekly limit', value: formatCents(limitCents) },
      { label: 'Spent so far', value: formatCents(spentCents) },
      { label: 'Left to spend', value: formatCents(Math.max(0, limitCents - spentCents)) },
    ],
    link: { label: 'See Safer play', route: 'SaferPlay' },
  }),

  unverified: () => ({
    icon: 'card-account-details-outline',
    title: 'Verify your identity first',
    message:
      'We need to confirm that you’re 18 or older. You can carry on once your ID is approved.',
    link: { label: 'Verify identity', route: 'VerifyIdentity' },
  }),

  self_excluded: ({ selfExcludedUntil }) => ({
    icon: 'hand-back-right-outline',
    title: 'You’re taking a break',
    message: `You chose to stop playing${selfExcludedUntil ? ` until ${formatDate(selfExcludedUntil)}` : ''}. You can still check results, scan tickets and withdraw your money.`,
    link: { label: 'Get support', route: 'SaferPlay' },
  }),

  sales_suspended: ({ game }) => ({
    icon: 'pause-circle-outline',
    title: 'Sales are paused',
    message: `${GAMES[game]?.name ?? 'This game'} isn’t on sale right now. You haven’t been charged. Please try again later.`,
  }),

  offline: () => ({
    icon: 'wifi-off',
    title: 'You’re offline',
    message: 'Nothing was sent, and nothing will be sent later. Reconnect, then try again.',
  }),

  spend_void: () => ({
    icon: 'close-circle-outline',
    title: 'That didn’t go through',
    message: 'No money has moved, so it’s safe to try again.',
  }),

  outcome_unknown: () => ({
    icon: 'timer-sand',
    title: 'We’re checking what happened',
    message:
      'We haven’t heard whether your last request went through. There’s no need to repeat it: we’ll tell you as soon as we know.',
  }),
};
