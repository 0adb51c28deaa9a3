import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ScanRow from '../../components/scan/ScanRow';
import UnclaimedScanCard from '../../components/scan/UnclaimedScanCard';
import OutcomeHero from '../../components/tickets/OutcomeHero';
import {
  ConfirmDialog,
  IconButton,
  ListCard,
  OfflineNotice,
  Screen,
  SectionHeading,
  StateView,
} from '../../components/ui';
import { useRemoveScans, useScanRefresh } from '../../hooks/useScans';
import { useScanHistory } from '../../state/scanHistory';
import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { navigateToTab } from '../../utils/navigation';
import { groupScans, sumUnclaimedCents } from '../../utils/scanStatus';
import { formatCount } from '../../utils/text';

export default function ScanHistoryScreen({ navigation }) {
  const scans = useScanHistory((history) => history.scans);
  const { refetch } = useScanRefresh();
  const removeScans = useRemoveScans();
  const [isConfirming, setIsConfirming] = useState(false);
  const { unclaimed, undecided, unrecognised, final } = groupScans(scans);
  const unclaimedCents = sumUnclaimedCents(unclaimed);

  const openScan = (serial) => navigation.navigate('ScanResult', { serial });

  function clearHistory() {
    setIsConfirming(false);
    removeScans(scans);
  }

  const clearButton = scans.length > 0 && (
    <IconButton
      icon="trash-can-outline"
      label="Clear history"
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title="Scan history" headerRight={clearButton} onRefresh={refetch}>
      {scans.length === 0 ? (
        <StateView
          icon="history"
          badgeIcon="qrcode"
          title="No scanned tickets"
          message="Tickets you scan are kept here on this phone, and we update them after each draw."
          action={{ label: 'Scan a ticket', onPress: () => navigateToTab(navigation, 'Scan') }}
        />
      ) : (
        <OfflineNotice message="We’ll update these tickets when you’re back online." />
      )}
      {unclaimed.length > 0 && (
        <OutcomeHero
          variant="win"
          icon="trophy"
          iconColor="jackpot"
          title="Unclaimed winnings"
          amountCents={unclaimedCents}
          message={`On ${formatCount(unclaimed.length, 'ticket')}. You need the paper ticket to claim.`}
        />
      )}
      {unclaimed.map((scan) => (
        <UnclaimedScanCard key={scan.serial} scan={scan} onPress={() => openScan(scan.serial)} />
      ))}
      <ScanSection title="Waiting for a result" scans={undecided} onOpenScan={openScan} />
      <ScanSection title="Check these numbers" scans={unrecognised} onOpenScan={openScan} />
      <ScanSection title="Nothing to claim" scans={final} onOpenScan={openScan} />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon="trash-can-outline"
        title="Clear your scan history?"
        message={
          unclaimed.length > 0
            ? `You still have ${formatCents(unclaimedCents)} to claim, so keep your paper tickets. This only removes the list and its reminders from this phone.`
            : 'This removes the list and its reminders from this phone. Your paper tickets stay valid.'
        }
        confirmLabel="Clear"
        onConfirm={clearHistory}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function ScanSection({ title, scans, onOpenScan }) {
  if (scans.length === 0) return null;
  return (
    <>
      <SectionHeading variant="overline" title={title} style={styles.heading} />
      <ListCard>
        {scans.map((scan) => (
          <ScanRow key={scan.serial} scan={scan} onPress={() => onOpenScan(scan.serial)} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
