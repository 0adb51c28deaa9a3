import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, spacing } from '../../styles/theme';
import ScreenHeader from '../navigation/ScreenHeader';
import ActionBar from './ActionBar';

/**
 * The frame of every screen. `header` replaces the default ScreenHeader, `footer` fills the sticky
 * action bar and `background` is drawn behind everything. With `scroll={false}` the children get
 * the whole body without padding, for a list, camera or map. Keep `onRefresh` defined for the
 * screen's lifetime: Android remounts the content when it appears or disappears.
 */
export default function Screen({
  title,
  headerRight,
  modal,
  onBack,
  header = <ScreenHeader title={title} right={headerRight} modal={modal} onBack={onBack} />,
  footer,
  background,
  scroll = true,
  scrollRef,
  onRefresh,
  contentStyle,
  children,
}) {
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);
  // The keyboard covers the home bar, so the action bar's padding for it goes under the keyboard.
  const keyboardVerticalOffset = footer ? Math.min(spacing.md - bottomInset, 0) : 0;

  // Android is edge to edge and does not resize for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardVerticalOffset}
      style={styles.screen}
    >
      {background && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
          {background}
        </View>
      )}
      {header}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  background: { overflow: 'hidden', pointerEvents: 'none' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
