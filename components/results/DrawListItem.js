import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatRelativeDay, formatTime } from '../../utils/time';
import { OfficialNumbers } from '../games';
import { Card, Icon, Text } from '../ui';
import DrawSummary from './DrawSummary';

function DrawListItem({ draw, now, onPress }) {
  const day = formatRelativeDay(draw.drawAt, now);

  return (
    <Card onPress={() => onPress(draw)}>
      <View style={styles.heading}>
        <Text variant="subheading">
          {draw.game === 'keno' ? `${day}, ${formatTime(draw.drawAt)}` : day}
        </Text>
        <Text variant="caption" color="dim">
          Draw {draw.number}
        </Text>
      </View>
      <OfficialNumbers
        game={draw.game}
        numbers={draw.result}
        extraBall={draw.extraBall}
        bonusBall={draw.bonusBall}
      />
      <DrawSummary draw={draw} right={<Icon name="chevron-right" size={20} color="dim" />} />
    </Card>
  );
}

export default memo(DrawListItem);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
