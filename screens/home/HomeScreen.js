import { useQueryClient } from '@tanstack/react-query';

import VerificationBanner from '../../components/accounts/VerificationBanner';
import GameRows from '../../components/home/GameRows';
import HomeSkeleton from '../../components/home/HomeSkeleton';
import JackpotCard from '../../components/home/JackpotCard';
import LatestNumbersCard from '../../components/home/LatestNumbersCard';
import ShortcutTiles from '../../components/home/ShortcutTiles';
import AppHeader from '../../components/navigation/AppHeader';
import { QueryFallback, Screen, StaleDataNotice } from '../../components/ui';
import { useGames } from '../../hooks/useGames';

const HERO_GAME_CODES = ['main', 'bonus'];

export default function HomeScreen({ navigation }) {
  const queryClient = useQueryClient();
  const gamesQuery = useGames();
  const games = gamesQuery.data;
  const [mainRules, bonusRules] = HERO_GAME_CODES.map((code) =>
    games?.find((rules) => rules.code === code),
  );

  return (
    <Screen header={<AppHeader />} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <StaleDataNotice query={gamesQuery} />
      <VerificationBanner />
      {games ? (
        <>
          <JackpotCard
            mainRules={mainRules}
            bonusRules={bonusRules}
            onPlay={() => navigation.navigate('Buy', { game: 'main', withBonus: true })}
          />
          <ShortcutTiles />
          <GameRows
            games={games.filter(({ code }) => !HERO_GAME_CODES.includes(code))}
            onSelect={(game) => navigation.navigate('Buy', { game })}
          />
          {mainRules.latestDraw && <LatestNumbersCard draw={mainRules.latestDraw} />}
        </>
      ) : (
        <>
          <QueryFallback
            query={gamesQuery}
            skeleton={<HomeSkeleton />}
            errorTitle="We couldn’t load the games"
          />
          {gamesQuery.isError && <ShortcutTiles />}
        </>
      )}
    </Screen>
  );
}
