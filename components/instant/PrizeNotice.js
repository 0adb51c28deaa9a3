import { formatCents } from '../../utils/money';
import { formatDate } from '../../utils/time';
import ClaimNotice from '../claims/ClaimNotice';
import { Notice } from '../ui';

/** Says where the prize of a revealed `play` is. A losing play renders nothing. */
export default function PrizeNotice({ play, isUnreported, onRetry }) {
  const prize = formatCents(play.prizeCents);

  if (play.prizeStatus === null) return null;
  if (play.prizeStatus === 'claim_in_person') {
    return (
      <ClaimNotice
        prizeCents={play.prizeCents}
        claimBy={play.claimBy}
        reference={`instant-${play.id}`}
      />
    );
  }
  if (play.prizeStatus === 'expired') {
    return (
      <Notice
        tone="neutral"
        title="This prize has expired"
        message={`The last day to claim it was ${formatDate(play.claimBy)}.`}
      />
    );
  }
  if (play.claimBy !== null) return <Notice tone="success" title={`${prize} was paid in person`} />;
  if (isUnreported) {
    return (
      <Notice
        icon="cloud-off-outline"
        title={`Your ${prize} is safe`}
        message="It will show in your wallet once we can connect. If you leave, open this game again from My tickets."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return <Notice tone="success" title={`${prize} was paid into your wallet`} />;
}
