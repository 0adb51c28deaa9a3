import { StyleSheet, View } from 'react-native';

import { GAME_CODES, GAMES } from '../../constants/games';
import { applyOpacity, colors, radii, spacing } from '../../styles/theme';
import { Icon, Text, Touchable } from '../ui';

/** A tab for each of the five games. All of them fit a 320-point screen without scrolling. */
export default function GameTabs({ value, onChange }) {
  return (
    <View role="tablist" aria-label="Game" style={styles.tabs}>
      {GAME_CODES.map((code) => {
        const { name, icon, color } = GAMES[code];
        const isSelected = code === value;
        const selectedStyle = { borderColor: color, backgroundColor: applyOpacity(color, 0.14) };
        return (
          <Touchable
            key={code}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => onChange(code)}
            style={[styles.tab, isSelected && selectedStyle]}
          >
            <Icon name={icon} size={22} color={color} />
            <Text
              weight="semibold"
              color={isSelected ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { fontSize: 12, lineHeight: 16 },
});
