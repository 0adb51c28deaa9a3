import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, spacing } from '../../styles/theme';
import ScreenHeader from '../navigation/ScreenHeader';
import ActionBar from './ActionBar';

/**
 * The frame of every screen. `header` replaces the default ScreenHeader, `footer` fills the sticky
 * action bar and `background` is drawn behind everything. With `scroll={false}` the children get
 * the whole body without padding, for a list, camera or map.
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

  // Android is edge to edge and does not resize for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
          {background}
        </View>
      )}
      {header}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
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
