import { useServerTime } from '../../hooks/useServerTime';
import { formatCloseTime } from '../../utils/drawTimes';
import { SECOND_MS } from '../../utils/time';
import Text from '../ui/Text';

const TICK_MS = 5 * SECOND_MS;

/** When sales of the next draw in `rules` close. It holds the ticking state, so its parent does not re-render. */
export default function CloseTime({ rules, variant = 'caption', color = 'dim' }) {
  const now = useServerTime(TICK_MS);
  const isOnSale = rules.nextDraw && !rules.salesSuspended;

  return (
    <Text variant={variant} color={color}>
      {isOnSale ? formatCloseTime(rules.nextDraw.closesAt, now) : 'Sales paused'}
    </Text>
  );
}
