import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../styles/theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

const SLIDE_DISTANCE = 120;

export default function BottomSheet({ visible, title, onClose, ...panelProps }) {
  const insets = useSafeAreaInsets();

  if (!visible) return null;
  return (
    <Overlay
      label={title}
      // The keyboard covers the home bar, so the padding for it goes under the keyboard.
      keyboardVerticalOffset={Math.min(spacing.lg - insets.bottom, 0)}
      onClose={onClose}
    >
      <SheetPanel title={title} onClose={onClose} {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 220 }));
  }, [offset]);

  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View style={[styles.sheet, slideStyle]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderAccent,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
