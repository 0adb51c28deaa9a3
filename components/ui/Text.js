import { Text as NativeText } from 'react-native';

import { colors } from '../../styles/theme';
import { fontFamilies, typography } from '../../styles/typography';

// Variants that are already large scale less, so that an amount still fits one line.
const MAX_FONT_SCALES = { display: 1.1, amount: 1.2, title: 1.5, heading: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `color` is a key of `colors` or a colour value; `weight` is a key of `fontFamilies`. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] ?? color },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
