import { useEffect } from 'react';

import { SCAN_STATUSES } from '../../constants/scanStatuses';
import { useServerTime } from '../../hooks/useServerTime';
import { announceMessage } from '../../utils/accessibility';
import { formatCents } from '../../utils/money';
import { getScanStatus, getUnclaimedCents, isFinal } from '../../utils/scanStatus';
import { describeOutcome } from '../../utils/scanText';
import { shouldCelebratePrize } from '../../utils/tickets';
import OutcomeHero from '../tickets/OutcomeHero';

function getVariant(scan) {
  if (getUnclaimedCents(scan) > 0) return 'win';
  return isFinal(scan) ? 'neutral' : 'hero';
}

export default function ScanHero({ scan }) {
  const { icon, color } = SCAN_STATUSES[getScanStatus(scan)];
  const { title, amountCents, message } = describeOutcome(scan.result, useServerTime());
  const variant = getVariant(scan);
  const announcement = `${title}${amountCents ? ` ${formatCents(amountCents)}` : ''}. ${message}`;

  useEffect(() => {
    announceMessage(announcement);
  }, [announcement]);

  return (
    <OutcomeHero
      variant={variant}
      icon={icon}
      iconColor={variant === 'win' ? 'jackpot' : color}
      title={title}
      amountCents={amountCents}
      message={message}
      hasConfetti={shouldCelebratePrize(getUnclaimedCents(scan), scan.result.costCents)}
    />
  );
}
