import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useConcealedDraws } from '../../hooks/useConcealedDraws';
import { announceMessage } from '../../utils/accessibility';
import { formatCents } from '../../utils/money';
import { formatSerial } from '../../utils/serials';
import { formatCount } from '../../utils/text';
import { findInitialDraw, getSelection, hasVirtualDraw } from '../../utils/tickets';
import { formatDate, formatTime } from '../../utils/time';
import { Card, KeyValueRow, ListCard, ListRow } from '../ui';
import DividendsRow from './DividendsRow';
import DrawClaimNotices from './DrawClaimNotices';
import DrawResultCard from './DrawResultCard';
import DrawSelector from './DrawSelector';
import TicketHero from './TicketHero';

/** The content of Ticket detail. */
export default function TicketDetails({ ticket }) {
  const navigation = useNavigation();
  const { listConcealedDraws, revealDraws } = useConcealedDraws();
  const [selectedDrawId, setSelectedDrawId] = useState(null);

  const concealedDraws = listConcealedDraws(ticket);
  const revealedDraws = ticket.draws.filter((draw) => !concealedDraws.includes(draw));
  const draw =
    ticket.draws.find(({ id }) => id === selectedDrawId) ??
    concealedDraws[0] ??
    findInitialDraw(ticket);
  const isConcealed = concealedDraws.includes(draw);

  function watchDraw({ id: drawId }) {
    setSelectedDrawId(drawId);
    navigation.navigate('VirtualDraw', { ticketId: ticket.id, drawId });
  }

  function revealResults() {
    revealDraws(ticket, concealedDraws);
    announceMessage(
      ticket.prizeCents > 0 ? `This ticket won ${formatCents(ticket.prizeCents)}` : 'Result shown',
    );
  }

  return (
    <>
      <TicketHero
        ticket={ticket}
        concealedDraws={concealedDraws}
        onWatch={() => watchDraw(isConcealed ? draw : concealedDraws[0])}
        onReveal={revealResults}
      />
      <DrawClaimNotices serial={ticket.serial} draws={revealedDraws} />
      <DrawSelector
        ticket={ticket}
        selectedDraw={draw}
        concealedDraws={concealedDraws}
        onSelect={({ id }) => setSelectedDrawId(id)}
      />
      <DrawResultCard ticket={ticket} draw={draw} isConcealed={isConcealed} />
      <ListCard>
        {hasVirtualDraw(ticket, draw) && !isConcealed && (
          <ListRow
            icon="television-play"
            iconColor="jackpot"
            title={concealedDraws.length > 0 ? 'Replay this draw' : 'Watch virtual draw'}
            subtitle={`A replay of draw ${draw.number}`}
            onPress={() => watchDraw(draw)}
          />
        )}
        {draw.result !== null && !isConcealed && <DividendsRow draw={draw} />}
        <ListRow
          icon="autorenew"
          title="Subscribe"
          subtitle="Play these numbers automatically"
          onPress={() => navigation.navigate('NewSubscription', getSelection(ticket))}
        />
      </ListCard>
      <Card>
        <KeyValueRow
          label="Bought"
          value={`${formatDate(ticket.createdAt)}, ${formatTime(ticket.createdAt)}`}
        />
        <KeyValueRow
          label={`${formatCount(ticket.lines.length, 'line')}, ${formatCount(ticket.draws.length, 'draw')}`}
          value={formatCents(ticket.costCents)}
        />
        <KeyValueRow label="Ticket number" value={formatSerial(ticket.serial)} />
      </Card>
    </>
  );
}
