import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Text from './Text';

export default function KeyValueRow({ label, value, valueColor, emphasis = false }) {
  return (
    <View accessible style={styles.row}>
      <Text
        variant={emphasis ? 'subheading' : 'body'}
        color={emphasis ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={emphasis ? 'heading' : 'label'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
