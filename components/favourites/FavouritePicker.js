import { useNavigation } from '@react-navigation/native';

import { useFavourites } from '../../hooks/useFavourites';
import { useIsSignedIn } from '../../state/session';
import { formatGameName } from '../../utils/games';
import { BottomSheet, Card, QueryState, SkeletonTickets, StateView } from '../ui';
import FavouriteSummary from './FavouriteSummary';

/**
 * A sheet of the player's favourites for `game`, or for every game without it. Choosing one calls
 * `onSelect(favourite)` and then `onClose`.
 */
export default function FavouritePicker({ visible, game, onSelect, onClose }) {
  return (
    <BottomSheet visible={visible} title="Choose a favourite" onClose={onClose}>
      <FavouriteChoices game={game} onSelect={onSelect} onClose={onClose} />
    </BottomSheet>
  );
}

function FavouriteChoices({ game, onSelect, onClose }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const query = useFavourites();
  const favourites = query.data?.filter((favourite) => !game || favourite.game === game);

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }

  function selectFavourite(favourite) {
    onSelect(favourite);
    onClose();
  }

  if (!isSignedIn) {
    return (
      <StateView
        icon="heart"
        badgeIcon="account"
        title="Play your saved numbers"
        message="Sign in to choose from your favourites."
        action={{ label: 'Sign in', onPress: openSignIn }}
      />
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonTickets count={2} />}
      errorTitle="We couldn’t load your favourites"
      isEmpty={() => favourites.length === 0}
      empty={{
        icon: 'heart-outline',
        title: game ? `No ${formatGameName(game)} favourites yet` : 'No favourites yet',
        message: 'Pick your numbers and save them as a favourite. They’ll be here next time.',
      }}
    >
      {() =>
        favourites.map((favourite) => (
          <Card key={favourite.id} onPress={() => selectFavourite(favourite)}>
            <FavouriteSummary favourite={favourite} />
          </Card>
        ))
      }
    </QueryState>
  );
}
