import PlayReveal from '../../components/instant/PlayReveal';
import { QueryFallback, Screen, SignInRequired, Skeleton, StateView } from '../../components/ui';
import { useInstantGames, useInstantPlay } from '../../hooks/useInstantGames';
import { useIsSignedIn } from '../../state/session';
import { radii } from '../../styles/theme';
import { navigateToTab } from '../../utils/navigation';

export default function InstantPlayScreen({ navigation, route }) {
  const isSignedIn = useIsSignedIn();
  const playQuery = useInstantPlay(route.params.playId);
  const gamesQuery = useInstantGames();
  const play = playQuery.data;
  const game = gamesQuery.data?.find(({ id }) => id === play?.gameId);

  if (isSignedIn && game) return <PlayReveal key={play.id} game={game} play={play} />;

  return (
    <Screen title="Instant game">
      <SignInRequired
        icon="flash"
        title="Sign in to see this game"
        message="Its result is kept for you, and you can pick up where you left off."
      >
        {playQuery.error?.status === 404 ? (
          <StateView
            icon="flash"
            badge="?"
            title="We couldn’t find this game"
            message="It may belong to another account."
            action={{ label: 'My tickets', onPress: () => navigateToTab(navigation, 'Tickets') }}
          />
        ) : (
          <QueryFallback
            query={play ? gamesQuery : playQuery}
            skeleton={<Skeleton height={430} radius={radii.hero} />}
            errorTitle="We couldn’t load your game"
          />
        )}
      </SignInRequired>
    </Screen>
  );
}
