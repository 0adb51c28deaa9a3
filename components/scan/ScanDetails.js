import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { isFinal } from '../../utils/scanStatus';
import { formatSerial } from '../../utils/serials';
import { findInitialDraw, getSelection } from '../../utils/tickets';
import { formatDayAndTime } from '../../utils/time';
import DividendsRow from '../tickets/DividendsRow';
import DrawClaimNotices from '../tickets/DrawClaimNotices';
import DrawResultCard from '../tickets/DrawResultCard';
import DrawSelector from '../tickets/DrawSelector';
import { Button, ListCard, ListRow, Notice, Text } from '../ui';
import PrizeBreakdown from './PrizeBreakdown';
import ReminderCard from './ReminderCard';
import ScanHero from './ScanHero';

/** The content of Scan result for a ticket that has a result. */
export default function ScanDetails({ scan, isPending, onRetry }) {
  const navigation = useNavigation();
  const [selectedDrawId, setSelectedDrawId] = useState(null);
  const { result } = scan;
  const draw = result.draws.find(({ id }) => id === selectedDrawId) ?? findInitialDraw(result);

  return (
    <>
      {scan.failure !== null && !isFinal(scan) && (
        <StaleResultNotice checkedAt={scan.checkedAt} isPending={isPending} onRetry={onRetry} />
      )}
      <ScanHero scan={scan} />
      <DrawClaimNotices isPaperTicket serial={scan.serial} draws={result.draws} />
      <PrizeBreakdown result={result} />
      <ReminderCard scan={scan} />
      <DrawSelector
        ticket={result}
        selectedDraw={draw}
        onSelect={({ id }) => setSelectedDrawId(id)}
      />
      <DrawResultCard ticket={result} draw={draw}>
        <Text variant="caption" color="dim" align="center" selectable>
          {formatSerial(scan.serial)}
        </Text>
      </DrawResultCard>
      {result.claimableCents > 0 && (
        <Button
          variant="link"
          icon="map-marker"
          label="Find a store to claim"
          onPress={() => navigation.navigate('Stores')}
        />
      )}
      <ListCard>
        <ListRow
          icon="replay"
          title="Play again"
          subtitle="Buy these numbers online"
          onPress={() => navigation.navigate('Buy', getSelection(result))}
        />
        {draw.result !== null && <DividendsRow draw={draw} />}
      </ListCard>
    </>
  );
}

function StaleResultNotice({ checkedAt, isPending, onRetry }) {
  const isOnline = useIsOnline();

  return (
    <Notice
      tone="warning"
      icon={isOnline ? 'cloud-alert' : 'wifi-off'}
      title={isOnline ? 'We couldn’t update this ticket' : 'You’re offline'}
      message={`Last checked ${formatDayAndTime(checkedAt)}`}
      action={isOnline ? { label: 'Try again', busy: isPending, onPress: onRetry } : undefined}
    />
  );
}
