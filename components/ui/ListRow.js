import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

// With larger system text the value moves under the title, which it would otherwise squeeze.
const MAX_INLINE_VALUE_FONT_SCALE = 1.3;

export default function ListRow({
  icon,
  iconColor,
  title,
  titleColor,
  subtitle,
  value,
  valueColor = 'muted',
  right,
  onPress,
  chevron = Boolean(onPress),
  style,
  ...viewProps
}) {
  const Container = onPress ? Touchable : View;
  const isValueStacked = useWindowDimensions().fontScale > MAX_INLINE_VALUE_FONT_SCALE;
  const valueText = Boolean(value) && (
    <Text variant="label" weight="bold" color={valueColor} style={!isValueStacked && styles.value}>
      {value}
    </Text>
  );

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...viewProps}>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <Text variant="subheading" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="dim">
            {subtitle}
          </Text>
        )}
        {isValueStacked && valueText}
      </View>
      {!isValueStacked && valueText}
      {right}
      {chevron && <Icon name="chevron-right" color="dim" style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginHorizontal: -spacing.xs },
});
