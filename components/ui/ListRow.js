import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

// Below this window width, divided by the font scale, a long word does not fit beside the icon.
const MIN_SCALED_WIDTH_FOR_ICON = 190;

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
  const { width, fontScale } = useWindowDimensions();
  const isIconShown = Boolean(icon) && width / fontScale >= MIN_SCALED_WIDTH_FOR_ICON;
  const isValueStacked = useIsLargeText();
  const valueText = Boolean(value) && (
    <Text variant="label" weight="bold" color={valueColor} style={!isValueStacked && styles.value}>
      {value}
    </Text>
  );

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...viewProps}>
      {isIconShown && <IconTile icon={icon} color={iconColor} />}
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
