import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color,
  size = 24,
  filled = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.raised },
  disabled: { opacity: opacities.disabled },
});
