import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { IconTile, Text } from '../ui';

export default function Tip({ icon, children }) {
  return (
    <View style={styles.tip}>
      <IconTile icon={icon} />
      <Text variant="small" color="muted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
