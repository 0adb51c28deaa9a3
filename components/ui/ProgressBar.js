import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../styles/theme';

/** `progress` runs from 0 to 1; values outside that range are clamped. */
export default function ProgressBar({ label, progress, color = 'link' }) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] ?? color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.raised },
  fill: { height: '100%', borderRadius: radii.round },
});
