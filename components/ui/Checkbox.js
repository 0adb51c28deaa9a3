import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../styles/theme';
import FieldError from './FieldError';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Checkbox({ label, value, onChange, error }) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, Boolean(error) && styles.invalid, value && styles.checked]}>
          {value && <Icon name="check-bold" size={16} />}
        </View>
        <Text variant="small" color="muted" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.dim,
  },
  invalid: { borderColor: colors.error },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
});
