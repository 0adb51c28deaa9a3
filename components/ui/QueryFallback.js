import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/errorMessages';
import { SkeletonGroup, SkeletonRows } from './Skeleton';
import StateView from './StateView';

/** The offline, error or loading state of a `query` that has no data. */
export default function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
  errorTitle = 'We couldn’t load this',
}) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <StateView
        icon="wifi-off"
        badge="!"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load as soon as you’re back online."
      />
    );
  }
  if (query.isError) {
    return (
      <StateView
        icon="cloud-alert-outline"
        badge="?"
        title={errorTitle}
        message={getErrorMessage(query.error)}
        action={{
          label: 'Try again',
          icon: 'refresh',
          busy: query.isFetching,
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
