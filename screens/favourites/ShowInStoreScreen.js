import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import CounterPriceCard from '../../components/favourites/CounterPriceCard';
import FavouriteFallback from '../../components/favourites/FavouriteFallback';
import OwnershipNotice from '../../components/favourites/OwnershipNotice';
import StoreCodeCard from '../../components/favourites/StoreCodeCard';
import Tip from '../../components/favourites/Tip';
import {
  Button,
  IconButton,
  Screen,
  showToast,
  Skeleton,
  StaleDataNotice,
} from '../../components/ui';
import { useBrightScreen } from '../../hooks/useBrightScreen';
import { useFavourite } from '../../hooks/useFavourites';
import { useServices } from '../../hooks/useServices';
import { radii } from '../../styles/theme';

const TITLE = 'Show in store';

export default function ShowInStoreScreen({ route }) {
  const query = useFavourite(route.params.favouriteId);
  if (query.data) return <StoreCodeView query={query} />;

  const skeleton = (
    <>
      <Skeleton height={420} radius={radii.hero} />
      <Skeleton height={72} radius={radii.card} />
    </>
  );
  return (
    <Screen modal title={TITLE}>
      <FavouriteFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}

function StoreCodeView({ query }) {
  const favourite = query.data;
  const navigation = useNavigation();
  const { imageSharing } = useServices();
  const cardRef = useRef(null);
  const sharing = useMutation({
    mutationFn: () => imageSharing.shareView(cardRef, 'Fantail store code'),
    onError: () =>
      showToast('We couldn’t share the code. A screenshot works just as well.', { tone: 'error' }),
  });
  useBrightScreen();

  const shareButton = (
    <IconButton
      icon="share-variant"
      label="Share as an image"
      disabled={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
  const storesButton = (
    <Button
      variant="secondary"
      icon="map-marker"
      label="Find a store"
      onPress={() => navigation.navigate('Stores')}
    />
  );

  // Notices go below the code, which must fit a small phone without scrolling.
  return (
    <Screen modal title={TITLE} headerRight={shareButton} footer={storesButton}>
      <StoreCodeCard ref={cardRef} favourite={favourite} />
      <StaleDataNotice query={query} />
      <CounterPriceCard favourite={favourite} />
      <Tip icon="cellphone-screenshot">
        Hold this up to the store’s scanner. It works without a connection.
      </Tip>
      {Boolean(favourite.printName) && <OwnershipNotice />}
    </Screen>
  );
}
