import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '../../styles/theme';

const MAX_FRAME_SIZE = 232;
// A shadow that spreads past every edge of the screen dims all but the inside of the frame.
const MASK_SHADOW = `0 0 0 1000px ${applyOpacity(colors.background, 0.66)}`;

/** Centres the largest frame that fits in the free space above the camera's preview. */
export default function Viewfinder() {
  const [frameSize, setFrameSize] = useState(0);

  function handleLayout({ nativeEvent: { layout } }) {
    const availableSize = Math.min(layout.width, layout.height) - spacing.xl;
    setFrameSize(Math.max(0, Math.min(MAX_FRAME_SIZE, availableSize)));
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <View style={[styles.frame, { width: frameSize, height: frameSize }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderRadius: radii.hero,
    borderWidth: 4,
    borderColor: colors.money,
    boxShadow: MASK_SHADOW,
  },
});
