import DrawDetails from '../../components/results/DrawDetails';
import {
  QueryState,
  Screen,
  SegmentedTabs,
  Skeleton,
  SkeletonRows,
  StateView,
} from '../../components/ui';
import { GAMES } from '../../constants/games';
import { useDraw } from '../../hooks/useDraws';
import { radii } from '../../styles/theme';
import { DRAW_NIGHT_GAMES, formatDrawId, parseDrawId } from '../../utils/draws';

const GAME_OPTIONS = DRAW_NIGHT_GAMES.map((code) => ({ value: code, label: GAMES[code].name }));

export default function DrawDetailScreen({ navigation, route }) {
  const { game, number } = parseDrawId(route.params.drawId);
  const query = useDraw(route.params.drawId);

  if (query.error?.status === 404) {
    return (
      <Screen title="Results">
        <StateView
          icon="calendar-search"
          badge="?"
          title="We couldn’t find that draw"
          message="Check the draw number, or look through the latest results."
          action={{ label: 'See all results', onPress: () => navigation.popTo('Results') }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={number ? `Draw ${number}` : 'Results'} onRefresh={query.refetch}>
      {DRAW_NIGHT_GAMES.includes(game) && (
        <SegmentedTabs
          label="Game"
          options={GAME_OPTIONS}
          value={game}
          onChange={(code) => navigation.setParams({ drawId: formatDrawId(code, number) })}
        />
      )}
      <QueryState
        query={query}
        errorTitle="We couldn’t load this draw"
        skeleton={
          <>
            <Skeleton height={190} radius={radii.hero} />
            <SkeletonRows count={5} />
          </>
        }
      >
        {(draw) => <DrawDetails draw={draw} />}
      </QueryState>
    </Screen>
  );
}
