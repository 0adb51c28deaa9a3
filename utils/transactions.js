import { formatGameName } from './games';
import { formatCount } from './text';
import { formatIsoDate, formatTime } from './time';

/** @typedef {import('../services/api/schema').components['schemas']['Transaction']} Transaction */

const STATUS_PREFIXES = { pending: 'Pending', failed: 'Failed' };

/** Returns undefined for the `details` of a payment. */
export function getTransactionGameName({ source, game, gameName }) {
  return source === 'ticket' ? formatGameName(game) : gameName;
}

function describePurchase({ details, at }) {
  const gameName = getTransactionGameName(details);
  if (details.source === 'instant') {
    return {
      icon: 'lightning-bolt',
      title: gameName,
      subtitle: `Instant game · ${formatTime(at)}`,
    };
  }
  return {
    icon: 'ticket',
    title: `${gameName} ticket`,
    subtitle: `${formatCount(details.lineCount, 'line')} · ${formatTime(at)}`,
  };
}

function describeType(transaction) {
  const { type, details, at } = transaction;
  switch (type) {
    case 'topup':
      return {
        icon: 'credit-card',
        title: 'Top-up',
        subtitle: `Card ending ${details.cardEnding}`,
      };
    case 'withdraw':
      return {
        icon: 'bank-transfer-out',
        title: 'Withdrawal',
        subtitle: `Account ending ${details.accountEnding}`,
      };
    case 'purchase':
      return describePurchase(transaction);
    case 'prize': {
      const occasion = details.drawNumber ? `draw ${details.drawNumber}` : formatTime(at);
      return {
        icon: 'trophy',
        title: 'Prize',
        subtitle: `${getTransactionGameName(details)} · ${occasion}`,
      };
    }
    default:
      return { icon: 'cash-refund', title: 'Refund', subtitle: formatTime(at) };
  }
}

function getColor({ status, amountCents }) {
  if (status === 'pending') return 'warning';
  if (status === 'failed') return 'error';
  return amountCents > 0 ? 'money' : 'muted';
}

/**
 * @param {Transaction} transaction
 * @returns {{ icon: string, color: string, title: string, subtitle: string }}
 */
export function describeTransaction(transaction) {
  const description = { ...describeType(transaction), color: getColor(transaction) };
  const prefix = STATUS_PREFIXES[transaction.status];
  if (!prefix) return description;
  return { ...description, subtitle: `${prefix} · ${description.subtitle.toLowerCase()}` };
}

/** Groups newest-first `transactions` by New Zealand date. */
export function groupTransactionsByDay(transactions) {
  const days = new Map();
  for (const transaction of transactions) {
    const date = formatIsoDate(transaction.at);
    if (!days.has(date)) days.set(date, { id: date, at: transaction.at, transactions: [] });
    days.get(date).transactions.push(transaction);
  }
  return [...days.values()];
}
