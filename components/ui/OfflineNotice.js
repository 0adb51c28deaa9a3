import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDayAndTime } from '../../utils/time';
import Notice from './Notice';

/** Renders only while offline. `updatedAt` is the time at which the data on screen was fetched. */
export default function OfflineNotice({ updatedAt, message, style }) {
  const isOnline = useIsOnline();

  if (isOnline) return null;
  const timestamp = updatedAt ? `Last updated ${formatDayAndTime(updatedAt)}` : undefined;
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      title="You’re offline"
      message={message ?? timestamp}
      style={style}
    />
  );
}
