import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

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
      </View>
      {Boolean(value) && (
        <Text variant="label" weight="bold" color={valueColor} align="right" style={styles.value}>
          {value}
        </Text>
      )}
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
  value: { maxWidth: '45%' },
  chevron: { marginHorizontal: -spacing.xs },
});
