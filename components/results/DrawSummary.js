import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { summariseDraw } from '../../utils/draws';
import { Icon, Text } from '../ui';

/** Whether the draw's jackpot was won, or its number of winning lines. */
export default function DrawSummary({ draw, right }) {
  const { text, isJackpotWon } = summariseDraw(draw);

  return (
    <View style={styles.row}>
      {isJackpotWon && <Icon name="trophy" size={18} color="jackpot" />}
      <Text
        variant="small"
        weight={isJackpotWon ? 'semibold' : 'regular'}
        color={isJackpotWon ? 'jackpot' : 'muted'}
        style={styles.text}
      >
        {text}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
