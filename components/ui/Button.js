import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, colors, opacities, radii, sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.text },
  money: { backgroundColor: colors.money, color: colors.onBright },
  jackpot: { backgroundColor: colors.jackpot, color: colors.onBright },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  translucent: { backgroundColor: colors.translucent, color: colors.text },
  danger: { backgroundColor: applyOpacity(colors.error, 0.14), color: colors.error },
  link: { backgroundColor: 'transparent', color: colors.link },
};

export default function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  busy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = VARIANTS[variant];
  const isLink = variant === 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor },
        compact && styles.compact,
        isLink && styles.link,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={compact || isLink ? 'label' : 'subheading'}
        color={color}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
