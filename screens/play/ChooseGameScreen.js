import GameCard from '../../components/play/GameCard';
import { QueryState, Screen, SkeletonTickets } from '../../components/ui';
import { TICKET_GAME_CODES } from '../../constants/games';
import { useGames } from '../../hooks/useGames';

export default function ChooseGameScreen({ navigation }) {
  const gamesQuery = useGames();
  const findRules = (code) => gamesQuery.data.find((rules) => rules.code === code);

  return (
    <Screen title="Choose a game" onRefresh={gamesQuery.refetch}>
      <QueryState
        query={gamesQuery}
        skeleton={<SkeletonTickets count={4} lineCount={1} />}
        errorTitle="We couldn’t load the games"
      >
        {() =>
          TICKET_GAME_CODES.map((game) => (
            <GameCard
              key={game}
              rules={findRules(game)}
              bonusRules={game === 'main' ? findRules('bonus') : undefined}
              onPress={() => navigation.navigate('Buy', { game })}
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
