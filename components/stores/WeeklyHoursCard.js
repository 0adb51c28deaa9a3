import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { listWeeklyHours } from '../../utils/storeHours';
import { ListCard, Text } from '../ui';

export default function WeeklyHoursCard({ store, nowMs }) {
  return (
    <ListCard>
      {listWeeklyHours(store, nowMs).map(({ dayName, isToday, periods }) => {
        const textProps = isToday ? { weight: 'semibold', color: 'link' } : { color: 'muted' };
        return (
          <View key={dayName} accessible style={styles.row}>
            <Text {...textProps}>{isToday ? 'Today' : dayName}</Text>
            <Text {...textProps} align="right" style={styles.hours}>
              {periods.join('\n') || 'Closed'}
            </Text>
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
  hours: { flexGrow: 1 },
});
