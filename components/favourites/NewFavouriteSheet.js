import { useNavigation } from '@react-navigation/native';

import { GAMES, TICKET_GAME_CODES } from '../../constants/games';
import { canPrintName } from '../../utils/favourites';
import { BottomSheet, ListCard, ListRow } from '../ui';

export default function NewFavouriteSheet({ visible, onClose }) {
  const navigation = useNavigation();

  function openEditor(game) {
    onClose();
    navigation.navigate('EditFavourite', { game });
  }

  return (
    <BottomSheet visible={visible} title="Which game?" onClose={onClose}>
      <ListCard>
        {TICKET_GAME_CODES.map((game) => (
          <ListRow
            key={game}
            icon={GAMES[game].icon}
            iconColor={GAMES[game].color}
            title={GAMES[game].name}
            subtitle={canPrintName(game) ? 'Numbers and a name' : 'Numbers only'}
            onPress={() => openEditor(game)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
