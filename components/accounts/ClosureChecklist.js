import { useNavigation } from '@react-navigation/native';

import { formatCents } from '../../utils/money';
import { navigateToTab } from '../../utils/navigation';
import { hasRemainder } from '../../utils/paymentRules';
import { formatCount } from '../../utils/text';
import { ListCard, ListRow } from '../ui';

const openWallet = (navigation) => navigation.navigate('Wallet');
const openTickets = (navigation) => navigateToTab(navigation, 'Tickets');

const CONDITIONS = [
  {
    field: 'balanceCents',
    metTitle: 'No money in your wallet',
    formatTitle: (cents) => `${formatCents(cents)} in your wallet`,
    openScreen: (navigation) => navigation.navigate('Withdraw'),
  },
  {
    field: 'activeTicketCount',
    metTitle: 'No active tickets',
    formatTitle: (count) => formatCount(count, 'active ticket'),
    advice: 'Wait for the last draw',
    openScreen: openTickets,
  },
  {
    field: 'unfinishedPlayCount',
    metTitle: 'No unfinished instant games',
    formatTitle: (count) => formatCount(count, 'unfinished instant game'),
    advice: 'Finish playing first',
    openScreen: openTickets,
  },
  {
    field: 'pendingTransactionCount',
    metTitle: 'No pending payments',
    formatTitle: (count) => formatCount(count, 'pending payment'),
    advice: 'Wait for processing to finish',
    openScreen: openWallet,
  },
  {
    field: 'unclaimedPrizeCount',
    metTitle: 'No unclaimed prizes',
    formatTitle: (count) => formatCount(count, 'unclaimed prize'),
    advice: 'Claim in person first',
    openScreen: openTickets,
  },
];

function getBalanceAdvice(wallet) {
  if (wallet?.availableCents === 0) return 'Wait for your withdrawal to be paid';
  return wallet && hasRemainder(wallet) ? 'Ask us to pay it out' : 'Withdraw it first';
}

/** `blockers` is the response of GET /me/closure. `wallet` is undefined until it loads. */
export default function ClosureChecklist({ blockers, wallet }) {
  const navigation = useNavigation();

  return (
    <ListCard>
      {CONDITIONS.map(({ field, metTitle, formatTitle, advice, openScreen }) =>
        blockers[field] > 0 ? (
          <ListRow
            key={field}
            icon="alert-circle-outline"
            iconColor="warning"
            title={formatTitle(blockers[field])}
            subtitle={field === 'balanceCents' ? getBalanceAdvice(wallet) : advice}
            onPress={() => openScreen(navigation)}
          />
        ) : (
          <ListRow key={field} icon="check" iconColor="money" title={metTitle} titleColor="muted" />
        ),
      )}
    </ListCard>
  );
}
