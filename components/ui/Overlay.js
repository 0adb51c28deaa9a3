import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useModalQueue } from '../../hooks/useModalQueue';
import { colors } from '../../styles/theme';

// The Modal's own animation is off: iOS drops a presentation that starts during a dismissal.
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 160 };

/**
 * The modal and scrim under Dialog and BottomSheet. The scrim and Android's back button call
 * `onClose`. It waits for an earlier Overlay to close, and hides while another screen covers its
 * own, because a Modal is drawn above the whole navigator.
 */
export default function Overlay({ label, keyboardVerticalOffset, onClose, children }) {
  const isPresented = useModalQueue(useIsFocused());

  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={() => onClose?.()}
    >
      <Animated.View style={[styles.scrim, FADE_IN]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardVerticalOffset}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
