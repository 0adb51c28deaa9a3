import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { getDisplayedNumbers } from '../../utils/draws';
import { formatRelativeDay, formatTime } from '../../utils/time';
import { OfficialNumbers } from '../games';
import { Card, Icon, Text } from '../ui';
import DrawSummary from './DrawSummary';

function DrawListItem({ draw, now, onPress }) {
  const day = formatRelativeDay(draw.drawAt, now);
  const heading = (
    <View style={styles.heading}>
      <Text variant="subheading">
        {draw.game === 'keno' ? `${day}, ${formatTime(draw.drawAt)}` : day}
      </Text>
      <Text variant="caption" color="dim">
        Draw {draw.number}
      </Text>
    </View>
  );
  const summary = (
    <DrawSummary draw={draw} right={<Icon name="chevron-right" size={20} color="dim" />} />
  );

  if (draw.game === 'bonus') {
    return (
      <Card onPress={() => onPress(draw)} style={styles.singleBallCard}>
        <OfficialNumbers game="bonus" numbers={draw.result} size={48} />
        <View style={styles.text}>
          {heading}
          {summary}
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={() => onPress(draw)}>
      {heading}
      <OfficialNumbers
        game={draw.game}
        numbers={getDisplayedNumbers(draw.game, draw.result)}
        extraBall={draw.extraBall}
        bonusBall={draw.bonusBall}
      />
      {summary}
    </Card>
  );
}

export default memo(DrawListItem);

const styles = StyleSheet.create({
  singleBallCard: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
