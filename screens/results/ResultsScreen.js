import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import DrawListItem from '../../components/results/DrawListItem';
import GameTabs from '../../components/results/GameTabs';
import NextDrawCard from '../../components/results/NextDrawCard';
import { PagedList, Screen, SkeletonTickets } from '../../components/ui';
import { GAME_CODES, GAMES } from '../../constants/games';
import { useDraws } from '../../hooks/useDraws';
import { useGame } from '../../hooks/useGames';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../styles/theme';

export default function ResultsScreen({ navigation, route }) {
  const game = GAME_CODES.includes(route.params?.game) ? route.params.game : 'main';
  const query = useDraws(game);
  const { data: rules } = useGame(game);
  const now = useServerTime();
  const openDraw = useCallback(
    (draw) => navigation.navigate('DrawDetail', { drawId: draw.id }),
    [navigation],
  );

  return (
    <Screen title="Results" scroll={false}>
      <View style={styles.tabs}>
        <GameTabs value={game} onChange={(code) => navigation.setParams({ game: code })} />
      </View>
      <PagedList
        key={game}
        query={query}
        header={rules?.nextDraw && <NextDrawCard rules={rules} />}
        renderItem={({ item }) => <DrawListItem draw={item} now={now} onPress={openDraw} />}
        skeleton={<SkeletonTickets count={4} lineCount={1} />}
        errorTitle="We couldn’t load the results"
        empty={{
          icon: GAMES[game].icon,
          badgeIcon: 'clock-outline',
          title: 'No results yet',
          message: `${GAMES[game].name} results show here as soon as each draw is confirmed.`,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
