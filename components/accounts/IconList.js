import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Icon, Text } from '../ui';

/** Each of `items` is `{ icon, text }`. */
export default function IconList({ items, color = 'link' }) {
  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon name={icon} size={22} color={color} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
