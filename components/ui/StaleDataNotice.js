import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDayAndTime } from '../../utils/time';
import Notice from './Notice';
import OfflineNotice from './OfflineNotice';

/** Says how old the cached data of `query` is, when the app is offline or a refetch failed. */
export default function StaleDataNotice({ query }) {
  const isOnline = useIsOnline();

  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineNotice updatedAt={query.dataUpdatedAt} />;
  if (!query.isRefetchError) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-alert"
      title="We couldn’t refresh this"
      message={`Last updated ${formatDayAndTime(query.dataUpdatedAt)}`}
      action={{ label: 'Try again', busy: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}
