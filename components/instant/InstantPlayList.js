import { useNavigation } from '@react-navigation/native';

import { useInstantPlays } from '../../hooks/useInstantGames';
import { PagedList, SkeletonRows } from '../ui';
import InstantPlayRow from './InstantPlayRow';

export default function InstantPlayList() {
  const navigation = useNavigation();
  const query = useInstantPlays();

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <InstantPlayRow play={item} />}
      skeleton={<SkeletonRows count={5} />}
      errorTitle="We couldn’t load your instant games"
      empty={{
        icon: 'flash',
        title: 'No instant games yet',
        message: 'Games you play are kept here, along with any you haven’t finished.',
        action: { label: 'See instant games', onPress: () => navigation.navigate('InstantGames') },
      }}
    />
  );
}
