import { useState } from 'react';

import FavouriteFallback from '../../components/favourites/FavouriteFallback';
import FavouriteForm from '../../components/favourites/FavouriteForm';
import { Screen, SkeletonTickets } from '../../components/ui';
import { TICKET_GAME_CODES } from '../../constants/games';
import { useFavourite } from '../../hooks/useFavourites';

export default function EditFavouriteScreen({ route }) {
  const { favouriteId, game, lines, withBonus } = route.params ?? {};
  if (favouriteId) return <SavedFavouriteEditor key={favouriteId} favouriteId={favouriteId} />;

  const favourite = TICKET_GAME_CODES.includes(game)
    ? { game, lines, withBonus }
    : { game: 'main' };
  return <FavouriteForm key={favourite.game} favourite={favourite} />;
}

function SavedFavouriteEditor({ favouriteId }) {
  const query = useFavourite(favouriteId);
  // The form keeps the version that it opened with, so neither a refetch nor an expired session
  // discards what the player has typed.
  const [openedFavourite, setOpenedFavourite] = useState(null);
  if (!openedFavourite && query.data) setOpenedFavourite(query.data);

  if (openedFavourite) return <FavouriteForm favourite={openedFavourite} />;
  return (
    <Screen title="Edit favourite">
      <FavouriteFallback query={query} skeleton={<SkeletonTickets count={2} />} />
    </Screen>
  );
}
