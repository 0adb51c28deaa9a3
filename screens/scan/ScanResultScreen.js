import { useWindowDimensions } from 'react-native';

import ScanDetails from '../../components/scan/ScanDetails';
import ScanFallback from '../../components/scan/ScanFallback';
import { Button, ButtonRow, Screen } from '../../components/ui';
import { useScan } from '../../hooks/useScans';
import { NARROW_WINDOW_WIDTH } from '../../styles/breakpoints';
import { navigateToTab } from '../../utils/navigation';
import { getScanStatus } from '../../utils/scanStatus';
import { getSelection } from '../../utils/tickets';

export default function ScanResultScreen({ navigation, route }) {
  const { serial } = route.params;
  const { scan, isPending, check } = useScan(serial);
  const status = getScanStatus(scan);
  const hasResult = !['checking', 'unchecked', 'not_recognised'].includes(status);
  const isProblem = !hasResult && status !== 'checking';

  const isCompact = useWindowDimensions().width < NARROW_WINDOW_WIDTH && hasResult;

  const footer = (
    <ButtonRow>
      {hasResult && (
        <Button
          variant="secondary"
          compact={isCompact}
          icon={isCompact ? undefined : 'heart-outline'}
          label="Save as favourite"
          onPress={() => navigation.navigate('EditFavourite', getSelection(scan.result))}
        />
      )}
      <Button
        variant={isProblem ? 'secondary' : 'primary'}
        compact={isCompact}
        label="Scan another"
        onPress={() => navigateToTab(navigation, 'Scan')}
      />
      {status === 'unchecked' && (
        <Button icon="refresh" label="Try again" busy={isPending} onPress={check} />
      )}
      {status === 'not_recognised' && (
        <Button label="Edit number" onPress={() => navigation.replace('EnterSerial', { serial })} />
      )}
    </ButtonRow>
  );

  return (
    <Screen title="Your ticket" footer={footer} onRefresh={check}>
      {hasResult ? (
        <ScanDetails key={serial} scan={scan} isPending={isPending} onRetry={check} />
      ) : (
        <ScanFallback scan={scan} />
      )}
    </Screen>
  );
}
