import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NARROW_WINDOW_WIDTH } from '../../styles/breakpoints';
import { colors, radii, spacing } from '../../styles/theme';
import { Button, IconButton } from '../ui';

/** The torch, which needs `hasCamera`, and the two other ways to enter a ticket. */
export default function ScanControls({
  hasCamera,
  isTorchOn,
  isReadingPhoto,
  onToggleTorch,
  onChoosePhoto,
  onEnterSerial,
  style,
}) {
  return (
    <View style={[styles.controls, style]}>
      {hasCamera && <TorchSwitch isOn={isTorchOn} onPress={onToggleTorch} />}
      <Button
        compact
        variant="secondary"
        icon="image"
        label="Photo"
        busy={isReadingPhoto}
        onPress={onChoosePhoto}
      />
      <Button
        compact
        variant="secondary"
        icon="keyboard"
        label="Type it in"
        onPress={onEnterSerial}
      />
    </View>
  );
}

/** Omits its label where three labelled buttons do not fit one row. */
function TorchSwitch({ isOn, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const switchProps = {
    role: 'switch',
    'aria-checked': isOn,
    icon: 'flashlight',
    label: 'Torch',
    onPress,
  };

  if (width / fontScale >= NARROW_WINDOW_WIDTH) {
    return <Button compact variant={isOn ? 'jackpot' : 'secondary'} {...switchProps} />;
  }
  return (
    <IconButton
      filled
      size={20}
      color={isOn ? 'onBright' : 'text'}
      style={[styles.torch, isOn && styles.torchOn]}
      {...switchProps}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  torch: { borderRadius: radii.control },
  torchOn: { backgroundColor: colors.jackpot },
});
