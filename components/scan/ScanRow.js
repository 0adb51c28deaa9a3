import { SCAN_STATUSES } from '../../constants/scanStatuses';
import { getScanStatus } from '../../utils/scanStatus';
import { summariseScan } from '../../utils/scanText';
import { ListRow } from '../ui';

export default function ScanRow({ scan, ...listRowProps }) {
  const { icon, color } = SCAN_STATUSES[getScanStatus(scan)];

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      valueColor="money"
      chevron={false}
      {...summariseScan(scan)}
      {...listRowProps}
    />
  );
}
