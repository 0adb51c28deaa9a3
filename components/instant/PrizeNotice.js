import { useNavigation } from '@react-navigation/native';

import { formatCents } from '../../utils/money';
import { formatDate } from '../../utils/time';
import { Notice } from '../ui';

/** Says where the prize of a revealed `play` is. A losing play renders nothing. */
export default function PrizeNotice({ play, isUnreported, onRetry }) {
  const navigation = useNavigation();
  const prize = formatCents(play.prizeCents);

  if (play.prizeStatus === null) return null;
  if (play.prizeStatus === 'claim_in_person') {
    return (
      <Notice
        tone="warning"
        icon="card-account-details-outline"
        title={`Claim ${prize} in person`}
        message={`This prize is too large to pay into your wallet. Bring photo ID and the reference instant-${play.id} to our prize office by ${formatDate(play.claimBy)}.`}
        action={{ label: 'How to claim', onPress: () => navigation.navigate('Help') }}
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
