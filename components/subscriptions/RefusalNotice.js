import { useNavigation } from '@react-navigation/native';

import { usePlayer } from '../../hooks/usePlayer';
import { useWallet } from '../../hooks/useWallet';
import { formatCents } from '../../utils/money';
import { formatDay, formatTime } from '../../utils/time';
import { Notice } from '../ui';

/** Says why the latest purchase was refused, and what the player can do about it. */
export default function RefusalNotice({ subscription }) {
  const navigation = useNavigation();
  const { data: wallet } = useWallet();
  const { data: player } = usePlayer();
  const { refusal, costCents, nextDraw } = subscription;
  if (refusal === null) return null;

  const cost = formatCents(costCents);
  const deadline =
    nextDraw && `${formatTime(nextDraw.closesAt)} on ${formatDay(nextDraw.closesAt)}`;
  const shortfallCents = costCents - (wallet?.availableCents ?? 0);
  const buildAction = (label, ...route) => ({
    label,
    onPress: () => navigation.navigate(...route),
  });

  const notices = {
    insufficient_funds: {
      title: 'Your next ticket isn’t bought yet',
      message: `It costs ${cost}. If you top up before ${deadline}, we’ll buy it straight away.`,
      action: buildAction(
        'Top up',
        'TopUp',
        shortfallCents > 0 ? { amountCents: shortfallCents } : {},
      ),
    },
    weekly_limit_exceeded: {
      title: 'Your weekly limit stopped this ticket',
      message: `We’ll buy it only if its ${cost} fits within your limit before ${deadline}.`,
      action: buildAction('See Safer play', 'SaferPlay'),
    },
    self_excluded: {
      tone: 'info',
      title: 'Paused by your self-exclusion',
      message:
        player?.status === 'active'
          ? 'Your break has ended. This stays paused unless you resume it.'
          : 'No tickets are bought during your break, and this won’t restart by itself.',
    },
    unverified: {
      title: 'We need to verify your identity',
      message: 'Tickets are bought again once your ID is approved.',
      action: buildAction('Verify identity', 'VerifyIdentity'),
    },
    sales_suspended: {
      title: 'Sales are on hold',
      message: `We’ll buy your ticket if they start again before ${deadline}.`,
    },
  };
  return notices[refusal] ? <Notice tone="warning" {...notices[refusal]} /> : null;
}
