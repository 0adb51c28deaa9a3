import { useNavigation } from '@react-navigation/native';

import { formatCents } from '../../utils/money';
import { formatDate } from '../../utils/time';
import { Notice } from '../ui';

/** Tells the player how to collect a prize above the automatic limit. Other draws render nothing. */
export default function ClaimNotice({ draw }) {
  const navigation = useNavigation();
  if (draw.prizeStatus !== 'claim_in_person') return null;

  return (
    <Notice
      tone="warning"
      icon="card-account-details-outline"
      title={`Claim ${formatCents(draw.prizeCents)} in person`}
      message={`This prize from draw ${draw.number} is too large to pay into your wallet. Bring photo ID and this ticket's number to our prize office by ${formatDate(draw.claimBy)}.`}
      action={{ label: 'How to claim', onPress: () => navigation.navigate('Help') }}
    />
  );
}
