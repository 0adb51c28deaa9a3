import { StyleSheet, View } from 'react-native';

import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../styles/theme';
import { describeDeadline } from '../../utils/scanText';
import { Card, Divider, Icon, Text } from '../ui';
import ScanRow from './ScanRow';

export default function UnclaimedScanCard({ scan, onPress }) {
  const { text, isNear } = describeDeadline(scan.result, useServerTime());
  const color = isNear ? 'warning' : 'muted';

  return (
    <Card onPress={onPress} style={styles.card}>
      <ScanRow scan={scan} />
      <Divider />
      <View style={styles.deadline}>
        <Icon name="calendar-clock" size={18} color={color} />
        <Text variant="small" color={color} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-right" size={20} color="dim" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  deadline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  text: { flex: 1 },
});
