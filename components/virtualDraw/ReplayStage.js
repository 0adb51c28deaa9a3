import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { announceMessage } from '../../utils/accessibility';
import { playHaptic } from '../../utils/haptics';
import { getLineMatch } from '../../utils/tickets';
import { formatDay } from '../../utils/time';
import { countMatches, describeBall, restrictMatch } from '../../utils/virtualDraw';
import { Card, Text } from '../ui';
import BallDrum from './BallDrum';
import BallRack from './BallRack';
import ReplayLine from './ReplayLine';

const MAX_DRUM_SIZE = 260;
const MIN_DRUM_SIZE = 120;
// The height of everything but the drum, with room for four lines.
const RESERVED_HEIGHT = 600;
// A longer ticket scrolls, so its lines are sorted to keep the best of them in view.
const MAX_UNSORTED_LINE_COUNT = 4;

function listLineMatches(ticket, draw, shownBalls) {
  return ticket.lines.map((line, index) => {
    const match = getLineMatch('main', line, draw.lines[index], draw);
    return { line, index, match: restrictMatch(line, match, shownBalls) };
  });
}

function sortByMatchCount(lineMatches) {
  return [...lineMatches].sort(
    (first, second) =>
      countMatches(second.match) - countMatches(first.match) || first.index - second.index,
  );
}

/** The draw after `shownCount` of its `balls`: the drum, the rack and the player's lines. */
export default function ReplayStage({ ticket, draw, balls, shownCount, canReorder }) {
  const { height } = useWindowDimensions();
  const drumSize = Math.max(MIN_DRUM_SIZE, Math.min(MAX_DRUM_SIZE, height - RESERVED_HEIGHT));

  const shownBalls = balls.slice(0, shownCount);
  const ball = shownBalls.at(-1);
  const lineMatches = listLineMatches(ticket, draw, shownBalls);
  const matchedLineCount = listLineMatches(ticket, draw, ball ? [ball] : []).filter(
    ({ match }) => countMatches(match) > 0,
  ).length;
  const caption = ball ? describeBall(ticket, ball, matchedLineCount) : 'Ready for the first ball';
  const announcement = ball && `${ball.number}. ${caption}`;
  const isSorted = canReorder && lineMatches.length > MAX_UNSORTED_LINE_COUNT;

  useEffect(() => {
    if (!announcement) return;
    announceMessage(announcement);
    playHaptic(matchedLineCount > 0 ? 'impact' : 'selection');
  }, [announcement, matchedLineCount]);

  return (
    <>
      <View style={styles.stage}>
        <BallDrum ball={ball} size={drumSize} />
        <Text variant="heading" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </Text>
        <BallRack balls={balls} shownCount={shownCount} />
      </View>
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.lines}>
        <Card style={styles.card}>
          {(isSorted ? sortByMatchCount(lineMatches) : lineMatches).map((lineMatch) => (
            <ReplayLine key={lineMatch.index} {...lineMatch} />
          ))}
        </Card>
        <Text variant="caption" color="dim" align="center">
          A replay of the official result from {formatDay(draw.drawAt)}
        </Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  lines: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { gap: spacing.sm },
});
