import { StyleSheet, View } from 'react-native';

import { MECHANICS } from '../../constants/instantGames';
import { instantGradients } from '../../styles/instant';
import { spacing } from '../../styles/theme';
import { describeResult } from '../../utils/instantPlays';
import { formatCentsCompact } from '../../utils/money';
import { Confetti, HeroCard, Text } from '../ui';
import MatchBoard from './MatchBoard';
import ScratchBoard from './ScratchBoard';
import WheelBoard from './WheelBoard';

const BOARDS = { match: MatchBoard, scratch: ScratchBoard, wheel: WheelBoard };

/** The result replaces the heading, so that it is in view on a small phone without scrolling. */
export default function PlayCard({ game, play, reveal }) {
  const Board = BOARDS[game.mechanic];
  const { overline, title, isWin } = reveal.isComplete
    ? describeResult(play)
    : {
        overline: MECHANICS[game.mechanic].goal,
        title: `Top prize ${formatCentsCompact(game.topPrizeCents)}`,
      };

  return (
    <HeroCard gradient={instantGradients[game.mechanic]} style={styles.card}>
      {isWin && <Confetti />}
      <View accessible role="heading">
        <Text variant="overline" align="center">
          {overline}
        </Text>
        <Text
          variant="amount"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Board
        game={game}
        play={play}
        revealedSteps={reveal.revealedSteps}
        onReveal={reveal.revealSteps}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  title: { fontSize: 28, lineHeight: 40 },
});
