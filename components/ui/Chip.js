import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A radio option when `selected` is a boolean, and a plain button when it is undefined. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  disabled = false,
  style,
  ...touchableProps
}) {
  const color = selected ? 'text' : 'muted';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="small" weight="semibold" color={color} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={selected ? 'text' : 'money'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: 14,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: opacities.disabled },
});
