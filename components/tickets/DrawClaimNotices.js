import { formatSerial } from '../../utils/serials';
import ClaimNotice from '../claims/ClaimNotice';

/** A notice for each of a ticket's `draws` whose prize must be claimed in person. */
export default function DrawClaimNotices({ serial, draws, isPaperTicket }) {
  return draws
    .filter((draw) => draw.prizeStatus === 'claim_in_person')
    .map((draw) => (
      <ClaimNotice
        key={draw.id}
        prizeCents={draw.prizeCents}
        claimBy={draw.claimBy}
        reference={formatSerial(serial)}
        isPaperTicket={isPaperTicket}
      />
    ));
}
