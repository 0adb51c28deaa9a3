import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { announceMessage } from '../../utils/accessibility';
import Icon from './Icon';
import Text from './Text';

export default function FieldError({ message }) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" style={styles.icon} />
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  icon: { marginTop: 1 },
  message: { flex: 1 },
});
