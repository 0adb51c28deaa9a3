import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, gameColors, spacing } from '../../styles/theme';
import { IconTile, Text, Touchable } from '../ui';

const SHORTCUTS = [
  { label: 'Buy', icon: 'ticket', color: gameColors.main, route: 'ChooseGame' },
  { label: 'Instant', icon: 'flash', color: gameColors.keno, route: 'InstantGames' },
  { label: 'Scan', icon: 'qrcode-scan', color: colors.link, route: 'Scan' },
  { label: 'Results', icon: 'trophy', color: colors.money, route: 'Results' },
  { label: 'Stores', icon: 'map-marker', color: colors.info, route: 'Stores' },
];
const NARROW_WINDOW_WIDTH = 360;

export default function ShortcutTiles() {
  const navigation = useNavigation();
  const tileSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 50 : 58;

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon, color, route }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} color={color} size={tileSize} />
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.25}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: 2 },
  shortcut: { alignItems: 'center', gap: spacing.xs },
});
