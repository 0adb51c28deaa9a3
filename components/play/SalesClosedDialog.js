import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { formatDayAndTime } from '../../utils/time';
import { Dialog, KeyValueRow } from '../ui';

/** Offers `nextDraw` in place of a draw that has closed. It is hidden while `nextDraw` is null. */
export default function SalesClosedDialog({ nextDraw, costCents, onConfirm, onCancel }) {
  if (!nextDraw) return null;
  return (
    <Dialog
      visible
      icon="clock-alert-outline"
      iconColor="warning"
      title="Sales for that draw have closed"
      message="You haven’t been charged. You can play the same numbers in the next draw."
      actions={[
        { label: 'Buy for the next draw', variant: 'money', onPress: onConfirm },
        { label: 'Not now', onPress: onCancel },
      ]}
      onClose={onCancel}
    >
      <View style={styles.details}>
        <KeyValueRow label={`Draw ${nextDraw.number}`} value={formatDayAndTime(nextDraw.drawAt)} />
        <KeyValueRow label="Total" value={formatCents(costCents)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
