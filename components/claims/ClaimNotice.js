import { useState } from 'react';

import { formatCents } from '../../utils/money';
import { formatDate } from '../../utils/time';
import { Notice } from '../ui';
import ClaimStepsSheet from './ClaimStepsSheet';

/**
 * A prize above the automatic limit, with the steps to claim it.
 *
 * @param {object} props
 * @param {number} props.prizeCents
 * @param {string} props.claimBy
 * @param {string} props.reference What the operator looks the prize up by.
 * @param {boolean} [props.isPaperTicket]
 */
export default function ClaimNotice({ prizeCents, claimBy, reference, isPaperTicket = false }) {
  const [isShowingSteps, setIsShowingSteps] = useState(false);
  const reason = isPaperTicket
    ? 'It’s too large for a store to pay. Keep your ticket safe, and'
    : 'It’s too large to pay into your wallet, so';

  return (
    <>
      <Notice
        tone="warning"
        icon="card-account-details-outline"
        title={`Claim ${formatCents(prizeCents)} in person`}
        message={`${reason} book a time to collect it by ${formatDate(claimBy)}.`}
        action={{ label: 'How to claim', onPress: () => setIsShowingSteps(true) }}
      />
      <ClaimStepsSheet
        visible={isShowingSteps}
        claimBy={claimBy}
        reference={reference}
        isPaperTicket={isPaperTicket}
        onClose={() => setIsShowingSteps(false)}
      />
    </>
  );
}
