import { useNavigation } from '@react-navigation/native';

import { formatFavouriteTitle } from '../../utils/favourites';
import { getSelection } from '../../utils/tickets';
import { BottomSheet, ListCard, ListRow } from '../ui';
import { useFavouriteActions } from './useFavouriteActions';

/** Visible while `favourite` is not null. */
export default function FavouriteOptionsSheet({ favourite, onClose }) {
  const navigation = useNavigation();
  const { duplicateFavourite, deleteFavourite } = useFavouriteActions();
  if (!favourite) return null;

  const options = [
    {
      icon: 'pencil',
      title: 'Edit',
      onSelect: () => navigation.navigate('EditFavourite', { favouriteId: favourite.id }),
    },
    { icon: 'content-copy', title: 'Duplicate', onSelect: () => duplicateFavourite(favourite) },
    {
      icon: 'autorenew',
      title: 'Subscribe with these numbers',
      onSelect: () => navigation.navigate('NewSubscription', getSelection(favourite)),
    },
    {
      icon: 'trash-can-outline',
      title: 'Delete',
      color: 'error',
      onSelect: () => deleteFavourite(favourite),
    },
  ];

  return (
    <BottomSheet visible title={formatFavouriteTitle(favourite)} onClose={onClose}>
      <ListCard>
        {options.map(({ icon, title, color, onSelect }) => (
          <ListRow
            key={title}
            aria-label={title}
            icon={icon}
            iconColor={color}
            title={title}
            titleColor={color}
            chevron={false}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
