import { StyleSheet, View } from 'react-native';

import { announceMessage } from '../../utils/accessibility';
import { playHaptic } from '../../utils/haptics';
import IconButton from './IconButton';
import Text from './Text';

/** `label` is a plural noun: "draws" labels the buttons "Fewer draws" and "More draws". */
export default function Stepper({ label, value, min = 1, max, onChange }) {
  function changeValue(nextValue) {
    playHaptic('selection');
    announceMessage(`${label}: ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus-circle"
        label={`Fewer ${label}`}
        size={32}
        color={value > min ? 'link' : 'dim'}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus-circle"
        label={`More ${label}`}
        size={32}
        color={value < max ? 'link' : 'dim'}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon, not its touch target, with the row's edge.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  value: { minWidth: 28 },
});
