import { getOpenStatus } from '../../utils/storeHours';
import { Text } from '../ui';

const STATUS_STYLES = {
  open: { label: 'Open', color: 'money' },
  closingSoon: { label: 'Closing soon', color: 'warning' },
  closed: { label: 'Closed', color: 'error' },
};

export default function OpenStatus({ store, nowMs, variant = 'caption' }) {
  const { status, detail } = getOpenStatus(store, nowMs);
  const { label, color } = STATUS_STYLES[status];

  return (
    <Text variant={variant} color="muted">
      <Text variant={variant} weight="semibold" color={color}>
        {label}
      </Text>
      {` · ${detail}`}
    </Text>
  );
}
