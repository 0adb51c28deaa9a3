import { useServerTime } from '../../hooks/useServerTime';
import { formatCount } from '../../utils/text';
import { SECOND_MS, splitDuration } from '../../utils/time';
import Text from './Text';

const padTwoDigits = (value) => String(value).padStart(2, '0');

function formatClock({ days, hours, minutes, seconds }) {
  if (days > 0) return `${days}d ${padTwoDigits(hours)}h ${padTwoDigits(minutes)}m`;
  if (hours > 0) return `${hours}h ${padTwoDigits(minutes)}m ${padTwoDigits(seconds)}s`;
  return `${minutes}m ${padTwoDigits(seconds)}s`;
}

// Seconds are omitted so that a screen reader is not interrupted on each tick.
function describeDuration({ days, hours, minutes }) {
  const parts = [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && formatCount(hours, 'hour'),
    formatCount(minutes, 'minute'),
  ];
  return `${parts.filter(Boolean).join(', ')} left`;
}

/** The time left before `until` by the server's clock. It holds the ticking state, so its parent does not re-render. */
export default function Countdown({ until, endedLabel = 'Closed', style, ...textProps }) {
  const remainingMs = new Date(until).getTime() - useServerTime(SECOND_MS);
  const duration = splitDuration(remainingMs);
  const hasEnded = remainingMs <= 0;

  return (
    <Text
      role="timer"
      aria-label={hasEnded ? endedLabel : describeDuration(duration)}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
      {...textProps}
    >
      {hasEnded ? endedLabel : formatClock(duration)}
    </Text>
  );
}
