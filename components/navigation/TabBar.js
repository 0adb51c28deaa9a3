import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '../../styles/theme';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const TAB_ICONS = {
  Home: 'home',
  Tickets: 'ticket-confirmation',
  Scan: 'qrcode-scan',
  Favourites: 'heart',
  Menu: 'dots-horizontal-circle-outline',
};
const RAISED_TAB = 'Scan';
// The inset of iOS is taller than its home bar. Android's navigation buttons fill theirs.
const INSET_OVERLAP = Platform.OS === 'ios' ? spacing.sm : 0;

export default function TabBar({ state, navigation, insets }) {
  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'dim';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            {route.name === RAISED_TAB ? (
              <View style={styles.raised}>
                <Icon name={TAB_ICONS[route.name]} size={26} />
              </View>
            ) : (
              <Icon name={TAB_ICONS[route.name]} size={25} color={color} />
            )}
            <Text
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {route.name}
            </Text>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  raised: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 18px ${applyOpacity(colors.primary, 0.5)}`,
  },
  label: { flexShrink: 0, fontSize: 11.5, lineHeight: 16 },
  underline: { width: 30, height: 3, marginTop: 2, borderRadius: radii.round },
  selectedUnderline: { backgroundColor: colors.text },
});
