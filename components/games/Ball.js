import { Image, StyleSheet, View } from 'react-native';

import { colors, gameColors, radii } from '../../styles/theme';
import { NATURAL_LINE_HEIGHT } from '../../styles/typography';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

// One shared bitmap is much cheaper than an SVG gradient for each of a ticket's 140 balls.
const GLOSS_IMAGE = require('../../assets/ball-gloss.png');

/**
 * `size` is the largest diameter: in a row that is too narrow, the balls shrink together.
 *
 * @param {{ game?: keyof typeof gameColors, variant?: 'filled' | 'plain' | 'empty' }} props
 *   `filled` is a picked, drawn or matched number, `plain` an unmatched one and `empty` an open slot.
 */
export default function Ball({
  number,
  icon,
  game = 'main',
  variant = 'filled',
  size = 32,
  style,
}) {
  const isFilled = variant === 'filled';
  const variantStyles = {
    filled: { backgroundColor: gameColors[game] },
    plain: styles.plain,
    empty: [styles.empty, game === 'bonus' && { borderColor: gameColors.bonus }],
  };
  const fontSize = size * (variant === 'empty' ? 0.3 : 0.44);
  const textColor = { filled: 'onBright', plain: 'muted', empty: 'dim' }[variant];

  return (
    <View style={[styles.ball, { width: size }, variantStyles[variant], style]}>
      {isFilled && <Image aria-hidden source={GLOSS_IMAGE} fadeDuration={0} style={styles.gloss} />}
      {icon ? (
        <Icon name={icon} size={size * 0.5} color={textColor} />
      ) : (
        <Text
          weight="bold"
          color={textColor}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * NATURAL_LINE_HEIGHT }}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ball: {
    aspectRatio: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  plain: { backgroundColor: colors.raised },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.dim },
  gloss: { position: 'absolute', width: '100%', height: '100%' },
});
