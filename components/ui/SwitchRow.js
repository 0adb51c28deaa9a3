import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, opacities, radii } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one large target and one screen-reader element. */
export default function SwitchRow({
  title,
  value,
  onChange,
  color = colors.money,
  disabled = false,
  ...rowProps
}) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      title={title}
      disabled={disabled}
      onPress={toggleValue}
      chevron={false}
      right={
        <View
          style={[styles.track, value && { backgroundColor: color }, disabled && styles.disabled]}
        >
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  thumb: { width: 20, height: 20, borderRadius: radii.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.card },
  disabled: { opacity: opacities.disabled },
});
