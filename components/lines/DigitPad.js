import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';
import { Icon, Text, Touchable } from '../ui';

const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 0];

export default function DigitPad({ onPick, onDelete }) {
  return (
    <View style={styles.pad}>
      {DIGITS.map((digit) => (
        <View key={digit} style={styles.cell}>
          <Touchable
            aria-label={`Digit ${digit}`}
            onPress={() => onPick(digit)}
            style={[styles.key, styles.digitKey]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {digit}
            </Text>
          </Touchable>
        </View>
      ))}
      <View style={styles.cell}>
        <Touchable aria-label="Delete last digit" onPress={onDelete} style={styles.key}>
          <Icon name="backspace-outline" size={26} color="muted" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row is right-aligned, which centres 0 as on a phone's keypad.
  pad: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  cell: { width: '33.33%', padding: spacing.xs },
  key: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  digitKey: { backgroundColor: colors.raised },
});
