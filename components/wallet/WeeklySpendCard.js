import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCentsCompact } from '../../utils/money';
import { Card, ProgressBar, Text } from '../ui';

export default function WeeklySpendCard({ wallet, onPress }) {
  const { weeklySpendCents, weeklyLimitCents } = wallet;
  const isAtLimit = weeklySpendCents >= weeklyLimitCents;

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <Text variant="label">Spent in the last 7 days</Text>
        <Text variant="small" color={isAtLimit ? 'warning' : 'muted'}>
          {`${formatCentsCompact(weeklySpendCents)} of ${formatCentsCompact(weeklyLimitCents)}`}
        </Text>
      </View>
      <ProgressBar
        label="Share of your weekly limit"
        progress={isAtLimit ? 1 : weeklySpendCents / weeklyLimitCents}
        color={isAtLimit ? 'warning' : 'link'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
