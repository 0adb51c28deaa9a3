import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Button from './Button';
import Text from './Text';

/** `variant` is a Text variant; `action` holds the props of a link Button. */
export default function SectionHeading({ title, variant = 'subheading', action, right, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'dim' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The link keeps its 44-point target without making the heading taller.
  action: { marginVertical: -10, maxWidth: '50%' },
});
