import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../ui';

export default function DividendsRow({ draw }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="format-list-numbered"
      iconColor="info"
      title="Prizes and winners"
      subtitle={`Every division in draw ${draw.number}`}
      onPress={() => navigation.navigate('DrawDetail', { drawId: draw.id })}
    />
  );
}
