import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../styles/theme';
import Button from './Button';
import IconTile from './IconTile';
import Overlay from './Overlay';
import Text from './Text';

/** `actions` holds Button props; the first defaults to primary and the others to secondary. */
export default function Dialog({
  visible,
  icon,
  iconColor,
  title,
  message,
  actions = [],
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();

  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              {icon && <IconTile icon={icon} color={iconColor} size={56} />}
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {Boolean(message) && (
                <Text color="muted" align="center">
                  {message}
                </Text>
              )}
            </View>
            {children}
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <Button
                  key={action.label}
                  variant={index === 0 ? 'primary' : 'secondary'}
                  {...action}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, padding: 20, paddingTop: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.sm },
  actions: { gap: spacing.sm },
});
