import { formatCents } from '../../utils/money';
import { findClaimDeadline } from '../../utils/scanStatus';
import { formatDate } from '../../utils/time';
import { Card, KeyValueRow } from '../ui';

/** Splits a ticket's winnings by what became of them, unless the headline already says it all. */
export default function PrizeBreakdown({ result }) {
  const { outcome, draws, prizeCents, paidCents, claimableCents, claimInPersonCents } = result;
  const expiredCents = prizeCents - paidCents - claimableCents - claimInPersonCents;
  const parts = [
    { label: 'Already paid', cents: paidCents },
    { label: 'Expired', cents: expiredCents },
    { label: 'To claim at any store', cents: claimableCents, color: 'money' },
    { label: 'To claim in person', cents: claimInPersonCents, color: 'money' },
  ].filter(({ cents }) => cents > 0);
  if (parts.length < (outcome === 'in_progress' ? 1 : 2)) return null;

  const deadline = findClaimDeadline(result);
  const settledCount = draws.filter((draw) => draw.status === 'settled').length;
  return (
    <Card>
      <KeyValueRow
        label={`Total after ${settledCount} of ${draws.length} draws`}
        value={formatCents(prizeCents)}
      />
      {parts.map(({ label, cents, color }) => (
        <KeyValueRow key={label} label={label} value={formatCents(cents)} valueColor={color} />
      ))}
      {deadline && <KeyValueRow label="Claim by" value={formatDate(deadline)} />}
    </Card>
  );
}
