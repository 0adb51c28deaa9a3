import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBallSequence } from '../../hooks/useBallSequence';
import { useConcealedDraws } from '../../hooks/useConcealedDraws';
import { colors } from '../../styles/theme';
import { listDrawnBalls } from '../../utils/virtualDraw';
import { Button, ButtonRow, Screen } from '../ui';
import Glow from './Glow';
import ReplayOutcome from './ReplayOutcome';
import ReplayStage from './ReplayStage';

function getAdvanceLabel(shownCount, ballCount) {
  if (shownCount === 0) return 'First ball';
  return shownCount < ballCount ? 'Next ball' : 'See my result';
}

/** Replays the official result of `draw`. With reduced motion the player draws each ball. */
export default function VirtualDraw({ ticket, draw }) {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const { listConcealedDraws, revealDraws } = useConcealedDraws();
  const balls = listDrawnBalls(draw);
  const { shownCount, isFinished, advance, skip, restart } = useBallSequence({
    ballCount: balls.length,
    isAutomatic: !isMotionReduced,
  });

  const concealedDraws = listConcealedDraws(ticket);
  const isConcealed = concealedDraws.includes(draw);
  const nextDraw = concealedDraws.find(({ id }) => id !== draw.id);
  const title = `Draw ${draw.number}`;

  useEffect(() => {
    if (isFinished && isConcealed) revealDraws(ticket, [draw]);
  }, [isFinished, isConcealed, revealDraws, ticket, draw]);

  if (isFinished) {
    const footer = (
      <ButtonRow>
        <Button variant="secondary" icon="replay" label="Replay" onPress={restart} />
        {nextDraw ? (
          <Button
            label="Watch next draw"
            onPress={() => navigation.setParams({ drawId: nextDraw.id })}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </ButtonRow>
    );
    return (
      <Screen modal title={title} footer={footer}>
        <ReplayOutcome ticket={ticket} draw={draw} />
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Skip to my result" onPress={skip} />
      {isMotionReduced && (
        <Button label={getAdvanceLabel(shownCount, balls.length)} onPress={advance} />
      )}
    </ButtonRow>
  );
  const background = (
    <View style={styles.glow}>
      <Glow color={colors.primary} opacity={0.62} />
    </View>
  );
  return (
    <Screen modal scroll={false} title={title} background={background} footer={footer}>
      <ReplayStage
        ticket={ticket}
        draw={draw}
        balls={balls}
        shownCount={shownCount}
        canReorder={!isMotionReduced}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: '-12%', left: '-35%', width: '170%', height: '80%' },
});
