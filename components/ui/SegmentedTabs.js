import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import Text from './Text';
import Touchable from './Touchable';

// More tabs than this take the width of their labels, so that they fit a small phone.
const MAX_EQUAL_WIDTH_COUNT = 3;

export default function SegmentedTabs({ label, options, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              options.length <= MAX_EQUAL_WIDTH_COUNT && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="small"
              weight="semibold"
              color={isSelected ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.primary },
});
