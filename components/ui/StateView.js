import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Ball from '../games/Ball';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const SHORT_WINDOW_HEIGHT = 640;

/**
 * An illustrated empty, error, offline or guest state. The ball on the illustration shows
 * `badge` (a character) or `badgeIcon`. `action` and `secondaryAction` hold Button props.
 */
export default function StateView({
  icon,
  color = 'link',
  badge,
  badgeIcon = 'star-four-points',
  title,
  message,
  action,
  secondaryAction,
  style,
  children,
}) {
  const { height } = useWindowDimensions();
  const discSize = height < SHORT_WINDOW_HEIGHT ? 92 : 132;

  return (
    <View style={[styles.state, style]}>
      <View aria-hidden style={[styles.disc, { width: discSize, height: discSize }]}>
        <Icon name={icon} size={discSize / 2} color={color} style={styles.icon} />
        <Ball
          number={badge}
          icon={badge ? undefined : badgeIcon}
          size={discSize * 0.32}
          style={styles.badge}
        />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="link" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  icon: { transform: [{ rotate: '-12deg' }] },
  badge: { position: 'absolute', right: -2, bottom: 2 },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, gap: spacing.xs, marginTop: spacing.md },
});
