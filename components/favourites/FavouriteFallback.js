import { useNavigation } from '@react-navigation/native';

import { navigateToTab } from '../../utils/navigation';
import { QueryFallback, SignInRequired, StateView } from '../ui';

/** The guest, loading, error, offline or deleted state of a `useFavourite` query with no favourite. */
export default function FavouriteFallback({ query, skeleton }) {
  const navigation = useNavigation();
  // The cached list may predate a favourite that was saved on another phone.
  const isMissing = query.data === null && !query.isFetching;

  return (
    <SignInRequired
      icon="heart"
      title="Sign in to open this favourite"
      message="Your favourites are kept with your account."
    >
      {isMissing ? (
        <StateView
          icon="heart-off-outline"
          badge="?"
          title="We couldn’t find that favourite"
          message="It may have been deleted."
          action={{
            label: 'See my favourites',
            onPress: () => navigateToTab(navigation, 'Favourites'),
          }}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={skeleton}
          errorTitle="We couldn’t load this favourite"
        />
      )}
    </SignInRequired>
  );
}
