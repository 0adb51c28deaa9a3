import { SCAN_STATUSES } from '../../constants/scanStatuses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radii } from '../../styles/theme';
import { getScanStatus } from '../../utils/scanStatus';
import { describeFailure } from '../../utils/scanText';
import { formatSerial } from '../../utils/serials';
import { OfflineNotice, Skeleton, SkeletonGroup, SkeletonTickets, StateView, Text } from '../ui';

/** The content of Scan result for a ticket that has no result to show. */
export default function ScanFallback({ scan }) {
  const isOnline = useIsOnline();
  const status = getScanStatus(scan);

  if (status === 'checking') {
    return (
      <SkeletonGroup>
        <Skeleton height={200} radius={radii.hero} />
        <SkeletonTickets count={1} lineCount={4} />
      </SkeletonGroup>
    );
  }

  const isUnchecked = status === 'unchecked';
  return (
    <>
      {isUnchecked && <OfflineNotice />}
      <StateView
        icon={isUnchecked ? 'ticket-confirmation-outline' : 'text-box-search-outline'}
        badge={isUnchecked ? '?' : '!'}
        title={SCAN_STATUSES[status].label}
        message={
          isUnchecked
            ? describeFailure(scan.failure.code, isOnline)
            : 'Check the number below for a typo. If it’s right, keep the ticket and ask at a store. Tickets bought online are in My tickets.'
        }
      >
        <Text variant="small" color="dim" align="center" selectable>
          {formatSerial(scan.serial)}
        </Text>
      </StateView>
    </>
  );
}
