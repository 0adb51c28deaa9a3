import { useState } from 'react';

import GameSheet from '../../components/instant/GameSheet';
import InstantGameCard from '../../components/instant/InstantGameCard';
import UnfinishedPlays from '../../components/instant/UnfinishedPlays';
import { Button, QueryState, Screen, Skeleton, Text } from '../../components/ui';
import { useInstantGames, useUnfinishedPlays } from '../../hooks/useInstantGames';
import { radii } from '../../styles/theme';

const SKELETON = [0, 1, 2].map((index) => (
  <Skeleton key={index} height={186} radius={radii.hero} />
));

export default function InstantGamesScreen({ navigation }) {
  const query = useInstantGames();
  const unfinishedPlays = useUnfinishedPlays();
  const [selectedGame, setSelectedGame] = useState(null);

  return (
    <Screen title="Instant games" onRefresh={query.refetch}>
      <QueryState query={query} skeleton={SKELETON} errorTitle="We couldn’t load the games">
        {(games) => (
          <>
            <UnfinishedPlays plays={unfinishedPlays} />
            {games.map((game) => (
              <InstantGameCard key={game.id} game={game} onPress={() => setSelectedGame(game)} />
            ))}
            <Text variant="caption" color="dim" align="center">
              Instant games count towards your weekly limit.
            </Text>
            <Button
              variant="link"
              label="Safer play"
              onPress={() => navigation.navigate('SaferPlay')}
            />
          </>
        )}
      </QueryState>
      <GameSheet game={selectedGame} onClose={() => setSelectedGame(null)} />
    </Screen>
  );
}
