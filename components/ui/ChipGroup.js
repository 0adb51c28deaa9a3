import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import Chip from './Chip';

/** A single choice among `options` ({ value, label, icon? }). The chips wrap unless `scroll` is set. */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  scroll = false,
  disabled,
  style,
  chipStyle,
}) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scroll ? styles.scrollContent : styles.wrap, style]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={[styles.chip, chipStyle]}
        />
      ))}
    </View>
  );

  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  chip: { flexGrow: 1 },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
