import { useState } from 'react';

import FavouriteCard from '../../components/favourites/FavouriteCard';
import FavouriteOptionsSheet from '../../components/favourites/FavouriteOptionsSheet';
import NewFavouriteSheet from '../../components/favourites/NewFavouriteSheet';
import AppHeader from '../../components/navigation/AppHeader';
import {
  Button,
  PagedList,
  Screen,
  SectionHeading,
  SignInRequired,
  SkeletonTickets,
} from '../../components/ui';
import { useFavourites } from '../../hooks/useFavourites';
import { useIsSignedIn } from '../../state/session';

export default function FavouritesScreen() {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen header={<AppHeader />} scroll={!isSignedIn}>
      {!isSignedIn && <SectionHeading variant="title" title="Favourites" />}
      <SignInRequired
        icon="heart"
        title="Keep the numbers you love"
        message="Save them once and play them online, or show them in a store and get a ticket with your own name on it."
      >
        <FavouriteList />
      </SignInRequired>
    </Screen>
  );
}

function FavouriteList() {
  const query = useFavourites();
  const [isChoosingGame, setIsChoosingGame] = useState(false);
  const [selectedFavourite, setSelectedFavourite] = useState(null);
  const chooseGame = () => setIsChoosingGame(true);

  const newButton = (
    <Button
      compact
      variant="secondary"
      icon="plus"
      label="New"
      aria-label="New favourite"
      onPress={chooseGame}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        items={query.data}
        header={<SectionHeading variant="title" title="Favourites" right={newButton} />}
        renderItem={({ item }) => (
          <FavouriteCard favourite={item} onOpenOptions={() => setSelectedFavourite(item)} />
        )}
        skeleton={<SkeletonTickets count={3} />}
        errorTitle="We couldn’t load your favourites"
        empty={{
          icon: 'heart-outline',
          badgeIcon: 'plus',
          title: 'No favourites yet',
          message:
            'Save the numbers you always play. Give them a name and the store prints it on your ticket.',
          action: { label: 'Create a favourite', onPress: chooseGame },
        }}
      />
      <NewFavouriteSheet visible={isChoosingGame} onClose={() => setIsChoosingGame(false)} />
      <FavouriteOptionsSheet
        favourite={selectedFavourite}
        onClose={() => setSelectedFavourite(null)}
      />
    </>
  );
}
